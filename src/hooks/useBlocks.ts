import { useMutation, useQueryClient } from '@tanstack/react-query';

import { blockUser, listBlockedUsers, unblockUser } from '../api';
import { listBlockedUsersInfiniteQueryKey } from '../api/@tanstack/react-query.gen';
import { usePagedQuery } from './usePagedQuery';

export function useBlockedUsers() {
  return usePagedQuery({
    queryKey: listBlockedUsersInfiniteQueryKey(),
    fetchPage: (cursor, signal) =>
      listBlockedUsers({ query: { cursor }, signal, throwOnError: true }),
  });
}

export function useSetUserBlocked() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async ({ userId, isBlocked }: { userId: string; isBlocked: boolean }) => {
      await (isBlocked
        ? blockUser({ body: { userId }, throwOnError: true })
        : unblockUser({ path: { user_id: userId }, throwOnError: true }));
    },
    // A block also changes reviews, ideas and plans.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
