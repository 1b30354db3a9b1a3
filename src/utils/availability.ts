import type { Availability } from '../api';
import { formatVenueDateTime, formatVenueTime } from './venueTime';

/** When a family can next go: "Today 10:30 AM", "Open until 5:00 PM", "Fully booked". */
export function formatAvailability(
  { kind, startsAt, endsAt }: Availability,
  now = new Date(),
): string {
  if (kind === 'session' && startsAt) {
    return formatVenueDateTime(startsAt, now);
  }
  if (kind === 'openNow' && endsAt) {
    return `Open until ${formatVenueTime(endsAt)}`;
  }
  if (kind === 'opensLater') {
    return startsAt
      ? `Opens ${formatVenueDateTime(startsAt, now).replace(/^To/, 'to')}`
      : 'Drop in';
  }
  return kind === 'fullyBooked' ? 'Fully booked' : 'No upcoming dates';
}
