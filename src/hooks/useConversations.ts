import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { listConversations, startConversation } from '../api';
import {
  getConversationOptions,
  getConversationQueryKey,
  getUnreadTotalOptions,
  getUnreadTotalQueryKey,
  listConversationsInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useAuth } from '../contexts/AuthContext';
import { refetchQuery } from '../services/refetchQuery';
import { usePagedQuery } from './usePagedQuery';

export function useConversations() {
  return usePagedQuery({
    queryKey: listConversationsInfiniteQueryKey(),
    fetchPage: (cursor, signal) =>
      listConversations({ query: { cursor }, signal, throwOnError: true }),
  });
}

export function useUnreadTotal(): number {
  const { isSignedIn } = useAuth();
  const { data } = useQuery({ ...getUnreadTotalOptions(), enabled: isSignedIn });

  return isSignedIn && data ? data.unreadCount : 0;
}

/** Refetches the conversation list and the unread total. */
export async function refreshInbox(queryClient: QueryClient): Promise<void> {
  const queryKeys = [listConversationsInfiniteQueryKey(), getUnreadTotalQueryKey()];
  await Promise.all(queryKeys.map((queryKey) => refetchQuery(queryClient, queryKey)));
}

export function useConversation(conversationId: string) {
  return useQuery(getConversationOptions({ path: { conversation_id: conversationId } }));
}

async function fetchConversationId(queryClient: QueryClient, userId: string): Promise<string> {
  const { data } = await startConversation({ body: { userId }, throwOnError: true });
  queryClient.setQueryData(getConversationQueryKey({ path: { conversation_id: data.id } }), data);
  return data.id;
}

/** A query although it is a POST: the server returns the same conversation each time. */
export function useConversationIdWithUser(userId: string) {
  return useQuery({
    queryKey: ['conversationIdWithUser', userId],
    queryFn: ({ client }) => fetchConversationId(client, userId),
    staleTime: Infinity,
  });
}

export function useStartConversation() {
  const queryClient = useQueryClient();

  return useMutation({ mutationFn: (userId: string) => fetchConversationId(queryClient, userId) });
}
