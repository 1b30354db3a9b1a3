import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { refreshInbox } from '../../hooks/useConversations';
import { addLiveMessage } from '../../hooks/useMessageThread';
import { useAuth } from '../AuthContext';
import { useOnSocketConnect, useSocket, useSocketEvent } from '../SocketContext';
import { DraftsProvider } from './DraftsContext';
import { OutboxProvider } from './OutboxContext';

/** Receives messages on every screen, and holds the drafts and the outbox. */
export function MessagingProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const socket = useSocket();
  const { userId } = useAuth();

  useOnSocketConnect(() => void refreshInbox(queryClient));
  useSocketEvent('message.new', ({ message }) => {
    addLiveMessage(queryClient, message);
    void refreshInbox(queryClient);
    if (message.senderId !== userId) {
      socket.send({ type: 'message.received', messageId: message.id });
    }
  });

  return (
    <OutboxProvider>
      <DraftsProvider>{children}</DraftsProvider>
    </OutboxProvider>
  );
}
