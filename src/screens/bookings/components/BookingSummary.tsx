import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { BookingDetail } from '../../../api';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import type { Booking } from '../../../services/bookingCache';
import { formatVenueDateTime } from '../../../utils/venueTime';
import { formatTickets } from '../describeBooking';
import { BookingStatusPill } from './BookingStatusPill';

interface BookingSummaryProps {
  booking: Booking;
  onPress?: () => void;
}

interface TicketSummaryProps {
  /** A booking or a waitlist entry. */
  tickets: Pick<BookingDetail, 'activity' | 'startsAt' | 'qty' | 'totalCents' | 'currency'>;
  badge: ReactNode;
  onPress?: () => void;
}

/** Below this width, the large photo would truncate the status pill. */
const MIN_LARGE_LAYOUT_WIDTH = 360;

export function BookingSummary({ booking, onPress }: BookingSummaryProps) {
  return (
    <TicketSummary
      tickets={booking}
      badge={<BookingStatusPill booking={booking} />}
      onPress={onPress}
    />
  );
}

export function TicketSummary({ tickets, badge, onPress }: TicketSummaryProps) {
  const { width, fontScale } = useWindowDimensions();

  return (
    <ActivityRow
      large={width / fontScale >= MIN_LARGE_LAYOUT_WIDTH}
      title={tickets.activity.title}
      photoUrl={tickets.activity.photoUrl}
      subtitle={formatVenueDateTime(tickets.startsAt)}
      caption={formatTickets(tickets)}
      badge={badge}
      onPress={onPress}
    />
  );
}
