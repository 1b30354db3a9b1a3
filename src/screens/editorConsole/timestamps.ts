import { differenceInMinutes, format, formatDistanceStrict } from 'date-fns';

/** "12 minutes ago", or "just now" under a minute and for a timestamp ahead of the phone's clock. */
export function formatElapsedTime(timestamp: string, now = new Date()): string {
  return differenceInMinutes(now, timestamp) < 1
    ? 'just now'
    : `${formatDistanceStrict(timestamp, now)} ago`;
}

/** "Jul 2, 2027 at 2:30 PM", in the phone's time zone. */
export function formatTimestamp(timestamp: string): string {
  return format(timestamp, "MMM d, yyyy 'at' h:mm a");
}
