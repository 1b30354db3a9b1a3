import type { BookingDetail, CancellationReason, FailureReason } from '../../api';
import { isExpiredOffer } from './describeBooking';

interface Outcome {
  title: string;
  message: string;
}

export const CHECKING_OUTCOME: Outcome = {
  title: 'Checking your payment',
  message: 'This usually takes a few seconds. There’s no need to pay again.',
};

const NOT_CHARGED_MESSAGE = 'You were not charged.';

const failureMessages: Record<FailureReason, string> = {
  holdExpired: 'The time to pay ran out, so the seats were released.',
  replaced: 'You started a newer booking for this session.',
  paymentRefused: 'PayPal couldn’t take this payment.',
  paymentMismatch: 'The payment didn’t match this booking.',
  paymentTooLate: 'PayPal completed the payment after the session had ended.',
};

const cancellationMessages: Record<CancellationReason, string> = {
  family: 'You canceled this booking.',
  provider: 'The provider canceled this session.',
  accountDeletion: 'The provider is no longer on Puddlehop.',
  paymentReversed: 'The payment was reversed at PayPal.',
};

function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Says "not charged" only on the server's word. */
function describeCharge({ paymentProgress, refundStatus }: BookingDetail): string | false {
  if (refundStatus) {
    return refundStatus !== 'completed' && 'Your payment will be refunded in full.';
  }
  if (paymentProgress === 'checking' || paymentProgress === 'underReview') {
    return 'If PayPal took your payment, we’ll refund it in full.';
  }
  return paymentProgress === 'notCharged' && NOT_CHARGED_MESSAGE;
}

function describePendingOutcome({ paymentProgress }: BookingDetail): Outcome {
  switch (paymentProgress) {
    case 'awaitingApproval':
      return {
        title: 'Payment failed',
        message: `It wasn’t approved at PayPal. ${NOT_CHARGED_MESSAGE} You can try again while we hold your seats.`,
      };
    case 'declined':
      return {
        title: 'Payment declined',
        message: `${NOT_CHARGED_MESSAGE} Try again and choose another way to pay at PayPal.`,
      };
    case 'underReview':
      return {
        title: 'PayPal is reviewing your payment',
        message: 'This can take a few days. Your seats stay held, and we’ll let you know.',
      };
    case 'notCharged':
      return {
        title: 'Booking failed',
        message: `${failureMessages.holdExpired} ${NOT_CHARGED_MESSAGE}`,
      };
    default:
      return CHECKING_OUTCOME;
  }
}

export function describeOutcome(booking: BookingDetail): Outcome {
  const { status, failureReason, cancellationReason, cancellationMessage } = booking;
  if (isExpiredOffer(booking)) {
    return {
      title: 'This offer has ended',
      message: joinSentences('Time ran out, so the seats were released.', describeCharge(booking)),
    };
  }
  switch (status) {
    case 'pending':
      return describePendingOutcome(booking);
    case 'confirmed':
      return {
        title: 'You’re booked!',
        message: 'Your booking is saved on this phone, so you can show it without a connection.',
      };
    case 'failed':
      return {
        title: 'Booking failed',
        message: joinSentences(
          failureReason && failureMessages[failureReason],
          describeCharge(booking),
        ),
      };
    case 'cancelled':
    case 'refunded':
      return {
        title: 'Booking canceled',
        message: joinSentences(
          cancellationReason && cancellationMessages[cancellationReason],
          cancellationMessage && `“${cancellationMessage}”`,
          describeCharge(booking),
        ),
      };
  }
}
