import type { Booking } from '../../../services/bookingCache';
import { CancelButton } from './CancelButton';
import { CancellationTerms } from './CancellationTerms';

interface CancellationSectionProps {
  booking: Booking;
}

export function CancellationSection({ booking }: CancellationSectionProps) {
  if (!booking.cancellableUntil) {
    return null;
  }
  return (
    <>
      <CancellationTerms
        cancellableUntil={booking.cancellableUntil}
        isFree={booking.totalCents === 0}
      />
      <CancelButton booking={booking} label="Cancel booking" variant="danger" />
    </>
  );
}
