import type { MessageDetail } from '../api';

/** Joins the lists, oldest first. Of two messages with one id, the later list's is kept. */
export function mergeMessages(...lists: MessageDetail[][]): MessageDetail[] {
  const messagesById = new Map(lists.flat().map((message) => [message.id, message]));
  return [...messagesById.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

/** The highest sequence number that sorted `messages` reach from `start` without a gap. */
export function findContiguousEnd(start: number, messages: MessageDetail[]): number {
  return messages.reduce(
    (end, { sequenceNumber }) => (sequenceNumber === end + 1 ? sequenceNumber : end),
    start,
  );
}
