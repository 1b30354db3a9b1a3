import { format, formatDistanceStrict, min } from 'date-fns';

/** "12 minutes ago". A timestamp ahead of the phone's clock counts as now. */
export function formatElapsedTime(timestamp: string, now = new Date()): string {
  return `${formatDistanceStrict(min([timestamp, now]), now)} ago`;
}

/** "Jul 2, 2027 at 2:30 PM", in the phone's time zone. */
export function formatTimestamp(timestamp: string): string {
  return format(timestamp, "MMM d, yyyy 'at' h:mm a");
}
