import { useState } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useCancelBooking } from '../../../hooks/useBookings';
import { useIsOnline } from '../../../hooks/useIsOnline';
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

export function CancelButton({ booking, ...buttonProps }: CancelButtonProps) {
  const isOnline = useIsOnline();
  const cancelMutation = useCancelBooking(booking.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    cancelMutation.reset();
  }

  return (
    <>
      <Button disabled={!isOnline} onPress={() => setIsConfirming(true)} {...buttonProps} />
      <ConfirmDialog
        visible={isConfirming}
        title="Cancel this booking?"
        message={describeConsequences(booking)}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep booking"
        destructive
        loading={cancelMutation.isPending}
        error={cancelMutation.error}
        onConfirm={() => cancelMutation.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
