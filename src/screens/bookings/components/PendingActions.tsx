import { Button, type ButtonProps } from '../../../components/Button';
import type { Booking } from '../../../services/bookingCache';
import { ButtonRow } from './ButtonRow';
import { CancelButton } from './CancelButton';

interface PendingActionsProps extends ButtonProps {
  booking: Booking;
}

/** The button that gives up a pending booking, beside the one that continues with it. */
export function PendingActions({ booking, ...buttonProps }: PendingActionsProps) {
  return (
    <ButtonRow>
      <CancelButton
        booking={booking}
        label={booking.isOpenOffer ? 'Decline' : 'Cancel'}
        variant="secondary"
        compact={buttonProps.compact}
      />
      <Button {...buttonProps} />
    </ButtonRow>
  );
}
