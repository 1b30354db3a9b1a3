import { useFinishPaying } from '../../../hooks/useCheckout';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Booking } from '../../../services/bookingCache';
import { PendingActions } from './PendingActions';

interface HoldActionsProps {
  booking: Booking;
  compact?: boolean;
}

export function HoldActions({ booking, compact }: HoldActionsProps) {
  const isOnline = useIsOnline();
  const finishPaying = useFinishPaying(booking.id);

  return (
    <PendingActions
      booking={booking}
      label="Finish paying"
      compact={compact}
      loading={finishPaying.isPending}
      disabled={!isOnline}
      onPress={() => finishPaying.mutate()}
    />
  );
}
