import { useIsFocused } from '@react-navigation/native';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { listMessages, listMissedMessages, type MessageDetail } from '../api';
import {
  listMessagesInfiniteQueryKey,
  markConversationReadMutation,
} from '../api/@tanstack/react-query.gen';
import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { useOnSocketConnect } from '../contexts/SocketContext';
import type { Coordinate } from '../services/map/types';
import { shouldRetry } from '../services/queryClient';
import { findContiguousEnd, mergeMessages } from '../utils/messages';
import { getPagedItems } from '../utils/paging';
import { refreshInbox } from './useConversations';
import { useIsForeground } from './useIsForeground';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

function getNewerMessagesKey(conversationId: string): string[] {
  return ['newerMessages', conversationId];
}

function getNewerMessages(queryClient: QueryClient, conversationId: string): MessageDetail[] {
  return queryClient.getQueryData(getNewerMessagesKey(conversationId)) ?? [];
}

export function addLiveMessage(queryClient: QueryClient, message: MessageDetail): void {
  queryClient.setQueryData<MessageDetail[]>(
    getNewerMessagesKey(message.conversationId),
    (messages = []) => mergeMessages(messages, [message]),
  );
}

async function fetchMissedMessages(
  conversationId: string,
  after: number,
  origin: Partial<Coordinate>,
): Promise<MessageDetail[]> {
  const { data } = await listMissedMessages({
    path: { conversation_id: conversationId },
    query: { ...origin, after },
    throwOnError: true,
  });
  const lastMessage = data.items.at(-1);
  if (!data.hasMore || !lastMessage) {
    return data.items;
  }
  const rest = await fetchMissedMessages(conversationId, lastMessage.sequenceNumber, origin);
  return [...data.items, ...rest];
}

/**
 * A thread has two parts. The history is paged backwards from the first load and never refetched.
 * The newer messages come from the socket, and from a catch-up on each mount and each connection.
 */
export function useMessageThread(conversationId: string) {
  const { location } = useOptionalSearchLocation();
  const origin = { lat: location?.lat, lng: location?.lng };
  const path = { conversation_id: conversationId };

  const historyQuery = usePagedQuery({
    queryKey: listMessagesInfiniteQueryKey({ path }),
    fetchPage: (cursor, signal) =>
      listMessages({ path, query: { ...origin, cursor }, signal, throwOnError: true }),
    staleTime: Infinity,
  });
  const history = useMemo(() => getPagedItems(historyQuery.data), [historyQuery.data]);
  const historyEnd = history[0]?.sequenceNumber ?? 0;
  const hasHistory = historyQuery.data !== undefined;

  const catchUpQuery = useQuery({
    queryKey: getNewerMessagesKey(conversationId),
    queryFn: async ({ client }) => {
      const after = findContiguousEnd(historyEnd, getNewerMessages(client, conversationId));
      const missedMessages = await fetchMissedMessages(conversationId, after, origin);
      // Read again, to keep the frames that arrived during the request.
      return mergeMessages(getNewerMessages(client, conversationId), missedMessages);
    },
    initialData: [],
    staleTime: 0,
    enabled: hasHistory,
  });
  useOnSocketConnect(() => hasHistory && void catchUpQuery.refetch());

  const messages = useMemo(() => {
    const newerMessages = catchUpQuery.data.filter(
      ({ sequenceNumber }) => sequenceNumber > historyEnd,
    );
    return hasHistory ? mergeMessages(history, newerMessages) : [];
  }, [hasHistory, history, historyEnd, catchUpQuery.data]);
  useMarkRead(conversationId, findContiguousEnd(historyEnd, messages));

  return { messages, historyQuery, catchUpQuery };
}

/** Marks the messages up to `sequenceNumber` as read while the user can see the thread. */
function useMarkRead(conversationId: string, sequenceNumber: number): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    ...markConversationReadMutation(),
    retry: shouldRetry,
    onSuccess: () => refreshInbox(queryClient),
  });

  useEffect(() => {
    if (sequenceNumber > 0 && isFocused && isForeground && isOnline) {
      markRead({ path: { conversation_id: conversationId }, body: { sequenceNumber } });
    }
  }, [conversationId, sequenceNumber, isFocused, isForeground, isOnline, markRead]);
}
