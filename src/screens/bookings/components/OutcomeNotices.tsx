import type { ComponentProps } from 'react';

import type { BookingDetail, RefundStatus } from '../../../api';
import { Notice } from '../../../components/Notice';
import { isPayable } from '../../../utils/bookingProgress';
import { describeOutcome } from '../describeOutcome';

interface OutcomeNoticesProps {
  booking: BookingDetail;
}

const refundNotices: Record<RefundStatus, ComponentProps<typeof Notice>> = {
  pending: {
    tone: 'info',
    icon: 'progress-clock',
    title: 'Refund in progress',
    message: 'We’ve asked PayPal to return your payment, and will let you know when it has.',
  },
  completed: {
    tone: 'success',
    title: 'Refunded in full',
    message: 'PayPal has sent it back the way you paid. A card can take a few days to show it.',
  },
  failed: {
    tone: 'warning',
    title: 'Your refund is delayed',
    message: 'PayPal couldn’t complete it. Our team has been told and will follow it up.',
  },
};

/** Why a booking is not confirmed, and how far its refund is. */
export function OutcomeNotices({ booking }: OutcomeNoticesProps) {
  if (booking.status === 'confirmed') {
    return null;
  }
  if (isPayable(booking)) {
    // A cached booking may be older than an approval, so this makes no claim about a charge.
    return (
      <Notice
        tone="warning"
        icon="timer-outline"
        message="Finish paying before the hold ends to keep your seats."
      />
    );
  }
  return (
    <>
      <Notice
        tone={booking.status === 'pending' ? 'info' : 'neutral'}
        {...describeOutcome(booking)}
      />
      {booking.refundStatus && <Notice {...refundNotices[booking.refundStatus]} />}
    </>
  );
}
