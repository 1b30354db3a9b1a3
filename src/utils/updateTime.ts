import { differenceInCalendarDays, format } from 'date-fns';

/** "Last updated today at 2:30 PM." for epoch milliseconds, in the phone's time zone. */
export function formatUpdateTime(updatedAt: number, now = Date.now()): string {
  const dayCount = differenceInCalendarDays(now, updatedAt);
  const day = ['today', 'yesterday'][dayCount] ?? format(updatedAt, 'MMM d');
  return `Last updated ${day} at ${format(updatedAt, 'h:mm a')}.`;
}
