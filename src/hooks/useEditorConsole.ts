import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteBestOfList,
  deleteCampaign,
  ensureOperatorProviders,
  keepReportedItem,
  listAuditEntries,
  listFailedRefunds,
  listModerationQueue,
  listSuspendedUsers,
  listUnverifiedProviders,
  removeReportedItem,
  restoreUser,
  retryRefund,
  settleRefund,
  suspendUser,
  verifyProvider,
} from '../api';
import {
  getEditorOverviewOptions,
  listAuditEntriesInfiniteQueryKey,
  listFailedRefundsInfiniteQueryKey,
  listModerationQueueInfiniteQueryKey,
  listSuspendedUsersInfiniteQueryKey,
  listUnverifiedProvidersInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useCurrentUser } from './useCurrentUser';
import { usePagedQuery } from './usePagedQuery';

const throwOnError = true;

const commandRequests = {
  keepItem: (id: string) => keepReportedItem({ path: { case_id: id }, throwOnError }),
  removeItem: (id: string) => removeReportedItem({ path: { case_id: id }, throwOnError }),
  suspendUser: (id: string) => suspendUser({ path: { user_id: id }, throwOnError }),
  restoreUser: (id: string) => restoreUser({ path: { user_id: id }, throwOnError }),
  verifyProvider: (id: string) => verifyProvider({ path: { provider_id: id }, throwOnError }),
  retryRefund: (id: string) => retryRefund({ path: { booking_id: id }, throwOnError }),
  settleRefund: (id: string) => settleRefund({ path: { booking_id: id }, throwOnError }),
  deleteList: (id: string) => deleteBestOfList({ path: { list_id: id }, throwOnError }),
  deleteCampaign: (id: string) => deleteCampaign({ path: { campaign_id: id }, throwOnError }),
};

export type EditorCommand = keyof typeof commandRequests;

/** Decides only what the app shows; the server enforces the role. */
export function useIsEditor(): boolean {
  return useCurrentUser().data?.role === 'editor';
}

export function useEditorOverview() {
  return useQuery({ ...getEditorOverviewOptions(), subscribed: useIsFocused() });
}

export function useModerationQueue() {
  return usePagedQuery({
    queryKey: listModerationQueueInfiniteQueryKey(),
    refetchOnMount: 'always',
    fetchPage: (cursor, signal) => listModerationQueue({ query: { cursor }, signal, throwOnError }),
  });
}

export function useUnverifiedProviders() {
  return usePagedQuery({
    queryKey: listUnverifiedProvidersInfiniteQueryKey(),
    fetchPage: (cursor, signal) =>
      listUnverifiedProviders({ query: { cursor }, signal, throwOnError }),
  });
}

export function useSuspendedUsers() {
  return usePagedQuery({
    queryKey: listSuspendedUsersInfiniteQueryKey(),
    fetchPage: (cursor, signal) => listSuspendedUsers({ query: { cursor }, signal, throwOnError }),
  });
}

/** Each item gains the string `id` that PagedList uses as its key. */
export function useFailedRefunds() {
  return usePagedQuery({
    queryKey: listFailedRefundsInfiniteQueryKey(),
    fetchPage: async (cursor, signal) => {
      const { data } = await listFailedRefunds({ query: { cursor }, signal, throwOnError });
      const items = data.items.map((refund) => ({ ...refund, id: refund.bookingId }));
      return { data: { ...data, items } };
    },
  });
}

/** Each item's `id` becomes the string that PagedList uses as its key. */
export function useAuditLog() {
  return usePagedQuery({
    queryKey: listAuditEntriesInfiniteQueryKey(),
    fetchPage: async (cursor, signal) => {
      const { data } = await listAuditEntries({ query: { cursor }, signal, throwOnError });
      const items = data.items.map((entry) => ({ ...entry, id: String(entry.id) }));
      return { data: { ...data, items } };
    },
  });
}

/** The request is an idempotent PUT, which creates the first provider of a new installation. */
export function useOperatorProviders() {
  return useQuery({
    queryKey: ['operatorProviders'],
    queryFn: async ({ signal }) =>
      (await ensureOperatorProviders({ signal, throwOnError })).data.items,
  });
}

/** Stays pending until the lists have refetched, so that a decided item cannot be pressed again. */
export function useEditorCommand(command: EditorCommand, targetId: string, onSuccess: () => void) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => {
      await commandRequests[command](targetId);
    },
    onSuccess,
    // A refusal can mean that another editor was first.
    onSettled: () => queryClient.invalidateQueries(),
  });
}
