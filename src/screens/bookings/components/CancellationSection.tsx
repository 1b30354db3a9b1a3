import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Booking } from '../../../services/bookingCache';
import { CancelButton } from './CancelButton';
import { CancellationTerms } from './CancellationTerms';

interface CancellationSectionProps {
  booking: Booking;
}

export function CancellationSection({ booking }: CancellationSectionProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (!booking.cancellableUntil) {
    return null;
  }
  return (
    <>
      <CancellationTerms
        cancellableUntil={booking.cancellableUntil}
        isFree={booking.totalCents === 0}
      />
      {booking.isMovable && (
        <Button
          label="Change session"
          icon="calendar-arrow-right"
          variant="secondary"
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate('MoveBooking', {
              bookingId: booking.id,
              activityId: booking.activity.id,
            })
          }
        />
      )}
      <CancelButton booking={booking} label="Cancel booking" variant="danger" />
    </>
  );
}
