import { useEffect } from 'react';

import type { ConversationSummary, MessageDetail } from '../../../api';
import { useOutbox } from '../../../contexts/messaging/OutboxContext';
import { buildThreadRows, type ThreadRow } from './threadRows';

/** The stored `messages` and the conversation's part of the outbox. */
export function useThreadRows(
  conversation: ConversationSummary,
  messages: MessageDetail[],
): ThreadRow[] {
  const { pendingMessages, removeMessage } = useOutbox();
  const storedIds = new Set(messages.map(({ clientMessageId }) => clientMessageId));
  const unsentMessages = pendingMessages.filter(
    ({ conversationId, clientMessageId }) =>
      conversationId === conversation.id && !storedIds.has(clientMessageId),
  );

  // A catch-up can return a message whose acknowledgement was lost.
  const storedMessage = pendingMessages.find(({ clientMessageId }) =>
    storedIds.has(clientMessageId),
  );
  useEffect(() => {
    if (storedMessage) {
      removeMessage(storedMessage.clientMessageId);
    }
  }, [storedMessage, removeMessage]);

  // The cache may still hold the messages of an account that has since been deleted.
  const memberMessages = messages.filter(({ senderId }) =>
    conversation.memberIds.includes(senderId),
  );

  return buildThreadRows(memberMessages, unsentMessages, conversation.otherUser?.id);
}
