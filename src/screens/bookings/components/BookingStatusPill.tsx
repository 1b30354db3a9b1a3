import { StatusPill } from '../../../components/StatusPill';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import type { Booking } from '../../../services/bookingCache';
import { describeStatus, EXPIRED_STATUS, formatCountdown } from '../describeBooking';

interface BookingStatusPillProps {
  booking: Booking;
}

export function BookingStatusPill({ booking }: BookingStatusPillProps) {
  const status = describeStatus(booking);

  return status ? (
    <StatusPill {...status} />
  ) : (
    <HoldCountdown
      label={booking.isOpenOffer ? 'Offer ends in' : 'Seats held'}
      deadlineMs={booking.holdDeadlineMs ?? 0}
    />
  );
}

function HoldCountdown({ label, deadlineMs }: { label: string; deadlineMs: number }) {
  const secondsLeft = useSecondsUntil(deadlineMs);

  return secondsLeft > 0 ? (
    <StatusPill
      tone="warning"
      icon="timer-outline"
      label={`${label} ${formatCountdown(secondsLeft)}`}
    />
  ) : (
    <StatusPill {...EXPIRED_STATUS} />
  );
}
