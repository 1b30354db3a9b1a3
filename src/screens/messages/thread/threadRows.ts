import { differenceInMinutes, isSameDay } from 'date-fns';

import type { ActivityCard, MessageDetail } from '../../../api';
import type { PendingMessage } from '../../../contexts/messaging/OutboxContext';

export interface ThreadRow {
  /** The same before and after the server's acknowledgement. */
  key: string;
  isOwn: boolean;
  text: string;
  activity: ActivityCard | null;
  /** The message had an activity, which has since been unpublished. */
  isActivityRemoved: boolean;
  sentAt: string;
  hasSeparator: boolean;
  /** Exactly one of `message` and `pendingMessage` is set. */
  message?: MessageDetail;
  pendingMessage?: PendingMessage;
}

type RowContent = Omit<ThreadRow, 'hasSeparator'>;

const SEPARATOR_INTERVAL_MINUTES = 60;

function isNewPeriod(sentAt: string, previousSentAt: string | undefined): boolean {
  return (
    !previousSentAt ||
    !isSameDay(sentAt, previousSentAt) ||
    differenceInMinutes(sentAt, previousSentAt) >= SEPARATOR_INTERVAL_MINUTES
  );
}

function convertMessage(message: MessageDetail, otherUserId: string | undefined): RowContent {
  const { text, activity, sentAt } = message;
  const isOwn = message.senderId !== otherUserId;
  const isActivityRemoved = message.activityId !== null && !activity;
  const key = isOwn ? message.clientMessageId : message.id;
  return { key, isOwn, text, activity, isActivityRemoved, sentAt, message };
}

function convertPendingMessage(pendingMessage: PendingMessage): RowContent {
  const { clientMessageId: key, text, activity, createdAt: sentAt } = pendingMessage;
  return { key, isOwn: true, text, activity, isActivityRemoved: false, sentAt, pendingMessage };
}

/** The rows of an inverted list, newest first. Both inputs are oldest first. */
export function buildThreadRows(
  messages: MessageDetail[],
  pendingMessages: PendingMessage[],
  otherUserId: string | undefined,
): ThreadRow[] {
  const rows = [
    ...messages.map((message) => convertMessage(message, otherUserId)),
    ...pendingMessages.map(convertPendingMessage),
  ];
  return rows
    .map((row, index) => ({
      ...row,
      hasSeparator: isNewPeriod(row.sentAt, rows[index - 1]?.sentAt),
    }))
    .reverse();
}
