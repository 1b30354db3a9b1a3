import { formatRelativeDate, formatTimeOfDay } from './dates';

// A session's timestamp carries the venue's offset, so its digits are the venue's wall clock.
// These functions read the digits and never convert to the phone's time zone.

/** The venue's calendar date, as "2027-03-23". */
export function getVenueDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

function getVenueToday(timestamp: string, now: Date): string {
  const offsetMs = Date.parse(`${timestamp.slice(0, 19)}Z`) - Date.parse(timestamp);
  return getVenueDate(new Date(now.getTime() + offsetMs).toISOString());
}

/** "10:30 AM". */
export function formatVenueTime(timestamp: string): string {
  return formatTimeOfDay(timestamp.slice(11, 16));
}

/** "Today", "Tomorrow" or "Sat, Jan 16". */
export function formatVenueDay(timestamp: string, now = new Date()): string {
  return formatRelativeDate(getVenueDate(timestamp), getVenueToday(timestamp, now));
}

/** "Today 10:30 AM" or "Sat, Jan 16 · 10:30 AM". */
export function formatVenueDateTime(timestamp: string, now = new Date()): string {
  const day = formatVenueDay(timestamp, now);
  const separator = day.includes(',') ? ' · ' : ' ';
  return day + separator + formatVenueTime(timestamp);
}

/** "10:30–11:30 AM" or "11:30 AM–1:00 PM". */
export function formatVenueTimeRange(startsAt: string, endsAt: string): string {
  const startTime = formatVenueTime(startsAt);
  const endTime = formatVenueTime(endsAt);
  return `${startTime.replace(endTime.slice(-3), '')}–${endTime}`;
}
