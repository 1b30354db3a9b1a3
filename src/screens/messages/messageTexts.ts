import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

import type { ConversationSummary, MessageDetail } from '../../api';

const DAYS_PER_WEEK = 7;

export function formatClockTime(timestamp: string): string {
  return format(timestamp, 'h:mm a');
}

/** "Today", "Yesterday", "Friday", "Jan 3" or "Dec 3, 2025", in the phone's time zone. */
function formatDay(timestamp: string, now: Date): string {
  const dayCount = Math.max(0, differenceInCalendarDays(now, timestamp));
  if (dayCount < DAYS_PER_WEEK) {
    return ['Today', 'Yesterday'][dayCount] ?? format(timestamp, 'EEEE');
  }
  return format(timestamp, isSameYear(now, timestamp) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDayAndTime(timestamp: string, now = new Date()): string {
  return `${formatDay(timestamp, now)} ${formatClockTime(timestamp)}`;
}

/** The time for today, and the day otherwise. */
export function formatTimeOrDay(timestamp: string, now = new Date()): string {
  return differenceInCalendarDays(now, timestamp) > 0
    ? formatDay(timestamp, now)
    : formatClockTime(timestamp);
}

export function formatPreview({
  text,
  activity,
}: Pick<MessageDetail, 'text' | 'activity'>): string {
  return text.replace(/\s+/g, ' ').trim() || activity?.title || 'An activity';
}

/** How the user knows the other person: by their business, or from a plan. */
export function describeRelation({
  providerName,
  sharedPlanTitle,
}: ConversationSummary): string | undefined {
  return providerName ?? (sharedPlanTitle ? `In ${sharedPlanTitle}` : undefined);
}

export function getOtherUserName({ otherUser }: ConversationSummary): string {
  return otherUser?.displayName ?? 'Former member';
}
