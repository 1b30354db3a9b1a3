import { useWindowDimensions } from 'react-native';

import { ActivityRow } from '../../../components/activity/ActivityRow';
import type { Booking } from '../../../services/bookingCache';
import { formatVenueDateTime } from '../../../utils/venueTime';
import { formatTickets } from '../describeBooking';
import { BookingStatusPill } from './BookingStatusPill';

interface BookingSummaryProps {
  booking: Booking;
  onPress?: () => void;
}

/** Below this width, the large photo would truncate the status pill. */
const MIN_LARGE_LAYOUT_WIDTH = 360;

export function BookingSummary({ booking, onPress }: BookingSummaryProps) {
  const { width, fontScale } = useWindowDimensions();

  return (
    <ActivityRow
      large={width / fontScale >= MIN_LARGE_LAYOUT_WIDTH}
      title={booking.activity.title}
      photoUrl={booking.activity.photoUrl}
      subtitle={formatVenueDateTime(booking.startsAt)}
      caption={formatTickets(booking)}
      badge={<BookingStatusPill booking={booking} />}
      onPress={onPress}
    />
  );
}
