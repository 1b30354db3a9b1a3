import type { BookingDetail } from '../api';

export const POLL_INTERVAL_MS = 3000;

/** True while the family can still approve the payment. An offer must be accepted first. */
export function isPayable({ status, paymentProgress, isOpenOffer }: BookingDetail): boolean {
  return (
    status === 'pending' &&
    !isOpenOffer &&
    ['awaitingApproval', 'declined'].includes(paymentProgress)
  );
}

function getTimeUntilChangeMs(booking: BookingDetail): number {
  if (isPayable(booking) || booking.isOpenOffer) {
    return Math.max((booking.holdSecondsLeft ?? 0) * 1000, POLL_INTERVAL_MS);
  }
  const isSettling = booking.status === 'pending' && booking.paymentProgress !== 'underReview';
  return isSettling || booking.refundStatus === 'pending' ? POLL_INTERVAL_MS : Infinity;
}

/** The `refetchInterval` until the server next changes one of `bookings` without the user. */
export function getRefetchInterval(bookings: BookingDetail[]): number | false {
  const intervalMs = Math.min(...bookings.map(getTimeUntilChangeMs));
  return Number.isFinite(intervalMs) && intervalMs;
}
