import { randomUUID } from 'expo-crypto';
import { createContext, type PropsWithChildren, use, useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import type { MessageSendFrame } from '../../api';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePrivateState } from '../../hooks/usePrivateState';
import { useOnSocketConnect, useSocket, useSocketEvent } from '../SocketContext';
import { draftSchema, type MessageDraft } from './DraftsContext';

export const SEND_TIMEOUT_MS = 15_000;

const pendingMessageSchema = draftSchema.extend({
  clientMessageId: z.string(),
  conversationId: z.string(),
  createdAt: z.string(),
  /** Null while the message is being sent. */
  errorCode: z.string().nullable(),
});
const outboxSchema = z.array(pendingMessageSchema);

export type PendingMessage = z.infer<typeof pendingMessageSchema>;

interface Outbox {
  /** The messages that the server has not acknowledged, oldest first. */
  pendingMessages: PendingMessage[];
  sendMessage: (conversationId: string, draft: MessageDraft) => void;
  retryMessage: (message: PendingMessage) => void;
  removeMessage: (clientMessageId: string) => void;
}

const NO_MESSAGES: PendingMessage[] = [];

const OutboxContext = createContext<Outbox | null>(null);

function buildSendFrame(message: PendingMessage): MessageSendFrame {
  const { conversationId, clientMessageId, text, activity } = message;
  return { type: 'message.send', conversationId, clientMessageId, text, activityId: activity?.id };
}

/** Stores each outgoing message until the server acknowledges it or the user deletes it. */
export function OutboxProvider({ children }: PropsWithChildren) {
  const socket = useSocket();
  const [pendingMessages, setMessages] = usePrivateState('outbox', outboxSchema, NO_MESSAGES);

  function removeMessage(clientMessageId: string) {
    setMessages((messages) => messages.filter((item) => item.clientMessageId !== clientMessageId));
  }

  function failMessage(clientMessageId: string | null, errorCode: string) {
    setMessages((messages) =>
      messages.map((item) =>
        item.clientMessageId === clientMessageId ? { ...item, errorCode } : item,
      ),
    );
  }

  function submitMessage(message: PendingMessage) {
    removeMessage(message.clientMessageId);
    setMessages((messages) => [...messages, message]);
    socket.send(buildSendFrame(message));
  }

  useSocketEvent('message.new', ({ message }) => removeMessage(message.clientMessageId));
  useSocketEvent('error', ({ clientMessageId, code }) => failMessage(clientMessageId, code));
  const unansweredMessages = pendingMessages.filter(({ errorCode }) => errorCode === null);
  useOnSocketConnect(() =>
    unansweredMessages.map(buildSendFrame).forEach((frame) => socket.send(frame)),
  );
  useSendTimeout(unansweredMessages[0]?.clientMessageId, (clientMessageId) => {
    failMessage(clientMessageId, 'timeout');
    // A socket that lost its network path still looks connected.
    socket.reconnect();
  });

  const outbox: Outbox = {
    pendingMessages,
    sendMessage: (conversationId, draft) =>
      submitMessage({
        ...draft,
        conversationId,
        clientMessageId: randomUUID(),
        createdAt: new Date().toISOString(),
        errorCode: null,
      }),
    retryMessage: (message) => submitMessage({ ...message, errorCode: null }),
    removeMessage,
  };
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

/** Calls `onTimeout` once `clientMessageId` has stayed the same for SEND_TIMEOUT_MS on screen. */
function useSendTimeout(
  clientMessageId: string | undefined,
  onTimeout: (clientMessageId: string) => void,
): void {
  const isForeground = useIsForeground();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!clientMessageId || !isForeground) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(clientMessageId), SEND_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [clientMessageId, isForeground]);
}

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) {
    throw new Error('useOutbox requires an OutboxProvider ancestor');
  }
  return outbox;
}
