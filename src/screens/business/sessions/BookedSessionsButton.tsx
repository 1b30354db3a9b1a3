import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { ApiError } from '../../../services/httpClient';

interface BookedSessionsButtonProps {
  activityId: string;
  /** The button appears only for a refusal that booked seats caused. */
  error: unknown;
  onLeave: () => void;
}

const BOOKED_SEAT_CODES = ['activity_has_bookings', 'session_has_bookings'];

/** Opens the activity's sessions, each of which opens its roster. */
export function BookedSessionsButton({ activityId, error, onLeave }: BookedSessionsButtonProps) {
  const navigation = useNavigation();

  function openSessions() {
    onLeave();
    navigation.navigate('OwnSessions', { activityId });
  }

  return error instanceof ApiError && BOOKED_SEAT_CODES.includes(error.code) ? (
    <Button label="See who has booked" variant="tinted" compact onPress={openSessions} />
  ) : null;
}
