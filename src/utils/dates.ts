import { differenceInCalendarDays, format, parseISO } from 'date-fns';

// A date-only value ("2027-07-02") has no time zone. parseISO reads it as local midnight, so it
// keeps its day on every phone; `new Date(value)` would read it as UTC.

/** The phone's calendar date of `date`, as "2027-07-02". */
export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats a date-only value with a date-fns pattern; by default "Fri, Jul 2". */
export function formatDate(isoDate: string, pattern = 'EEE, MMM d'): string {
  return format(parseISO(isoDate), pattern);
}

/** "Today", "Tomorrow" or "Fri, Jul 2". */
export function formatRelativeDate(isoDate: string, todayIsoDate = toIsoDate(new Date())): string {
  const dayCount = differenceInCalendarDays(parseISO(isoDate), parseISO(todayIsoDate));
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Tomorrow' : formatDate(isoDate);
}

/** "14:30" or "14:30:00" as "2:30 PM". */
export function formatTimeOfDay(isoTime: string): string {
  const hour = Number(isoTime.slice(0, 2)) % 24;
  return `${hour % 12 || 12}:${isoTime.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "45 min", "90 min", "2 hr", "2 hr 30 min". */
export function formatDuration(minuteCount: number): string {
  if (minuteCount < 120) {
    return `${minuteCount} min`;
  }
  const hours = `${Math.floor(minuteCount / 60)} hr`;
  return minuteCount % 60 === 0 ? hours : `${hours} ${minuteCount % 60} min`;
}

export function getGreeting(now = new Date()): string {
  if (now.getHours() < 12) {
    return 'Good morning';
  }
  return now.getHours() < 18 ? 'Good afternoon' : 'Good evening';
}
