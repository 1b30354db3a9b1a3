import { enUS } from 'date-fns/locale/en-US';

import type { BookingDetail, PaymentProgress } from '../../api';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme';
import { formatAmount } from '../../utils/price';
import { formatCount, joinDetails } from '../../utils/text';

interface StatusDescription {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const EXPIRED_STATUS: StatusDescription = {
  label: 'Hold ended',
  tone: 'neutral',
  icon: 'timer-off-outline',
};

const pendingStatuses: Partial<Record<PaymentProgress, StatusDescription>> = {
  checking: { label: 'Checking payment', tone: 'info', icon: 'progress-clock' },
  underReview: { label: 'Payment in review', tone: 'info', icon: 'progress-clock' },
  notCharged: EXPIRED_STATUS,
};

/** "$24.00" or "Free". */
export function formatTotal({
  totalCents,
  currency,
}: Pick<BookingDetail, 'totalCents' | 'currency'>): string {
  return totalCents === 0 ? 'Free' : formatAmount(totalCents, currency);
}

/** "2 tickets · $24.00". */
export function formatTickets(
  booking: Pick<BookingDetail, 'qty' | 'totalCents' | 'currency'>,
): string {
  return joinDetails(formatCount(booking.qty, 'ticket'), formatTotal(booking));
}

/** 761 as "12:41", and 7199 as "1:59:59". */
export function formatCountdown(secondCount: number): string {
  const hours = Math.floor(secondCount / 3600);
  const minutes = String(Math.floor(secondCount / 60) % 60);
  const seconds = String(secondCount % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** 2 as "2nd in line". */
export function formatPosition(position: number): string {
  return `${enUS.localize.ordinalNumber(position)} in line`;
}

export function isExpiredOffer({ isWaitlistOffer, failureReason }: BookingDetail): boolean {
  return isWaitlistOffer && failureReason === 'holdExpired';
}

/** Undefined for a running hold, which shows a countdown instead. */
export function describeStatus(booking: BookingDetail): StatusDescription | undefined {
  switch (booking.status) {
    case 'pending':
      return pendingStatuses[booking.paymentProgress];
    case 'confirmed':
      return {
        label: booking.checkedInAt ? 'Checked in' : 'Confirmed',
        tone: 'success',
        icon: 'check',
      };
    case 'failed':
      return isExpiredOffer(booking)
        ? { ...EXPIRED_STATUS, label: 'Offer ended' }
        : { label: 'Failed', tone: 'error', icon: 'alert-circle-outline' };
    case 'cancelled':
      return booking.refundStatus === 'pending'
        ? { label: 'Refund on its way', tone: 'info', icon: 'undo-variant' }
        : { label: 'Canceled', tone: 'neutral', icon: 'close' };
    case 'refunded':
      return { label: 'Refunded', tone: 'neutral', icon: 'undo-variant' };
  }
}
