import { useNavigation } from '@react-navigation/native';

import { ApiError } from '../../../services/httpClient';
import { getErrorMessage } from '../../../utils/errorMessages';

const BOOKED_SEAT_CODES = ['activity_has_bookings', 'session_has_bookings'];

/**
 * When `error` is a refusal that booked seats caused, returns the ConfirmDialog props that offer
 * the activity's sessions in place of a retry. Returns undefined for any other `error`.
 */
export function useBookedSeatsRefusal(activityId: string, error: unknown, onNavigate: () => void) {
  const navigation = useNavigation();

  if (!(error instanceof ApiError && BOOKED_SEAT_CODES.includes(error.code))) {
    return undefined;
  }
  return {
    title: 'It still has bookings',
    message: getErrorMessage(error),
    confirmLabel: 'See who has booked',
    cancelLabel: 'Not now',
    destructive: false,
    error: undefined,
    onConfirm() {
      onNavigate();
      navigation.navigate('OwnSessions', { activityId });
    },
  };
}
