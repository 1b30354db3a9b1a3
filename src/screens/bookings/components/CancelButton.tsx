import type { ButtonProps } from '../../../components/Button';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { useCancelBooking } from '../../../hooks/useBookings';
import type { Booking } from '../../../services/bookingCache';
import { formatCount } from '../../../utils/text';
import { formatTotal } from '../describeBooking';

interface CancelButtonProps extends Omit<ButtonProps, 'onPress'> {
  booking: Booking;
}

function describeConsequences(booking: Booking): string {
  const release = `You’ll give up ${formatCount(booking.qty, 'seat')} at ${booking.activity.title}.`;
  if (booking.totalCents === 0) {
    return release;
  }
  return booking.paymentProgress === 'paid'
    ? `${release} We’ll refund ${formatTotal(booking)} through PayPal.`
    : `${release} Anything PayPal has taken will be refunded.`;
}

function describeDialog(booking: Booking) {
  if (booking.isOpenOffer) {
    return {
      title: 'Decline this offer?',
      message: `You’ll give up your turn for ${booking.activity.title}, and the next family gets it.`,
      confirmLabel: 'Yes, decline',
      cancelLabel: 'Keep offer',
    };
  }
  return {
    title: 'Cancel this booking?',
    message: describeConsequences(booking),
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep booking',
  };
}

export function CancelButton({ booking, ...buttonProps }: CancelButtonProps) {
  const cancelMutation = useCancelBooking(booking);

  return (
    <ConfirmButton {...buttonProps} dialog={describeDialog(booking)} mutation={cancelMutation} />
  );
}
