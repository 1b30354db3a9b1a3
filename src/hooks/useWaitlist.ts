import { useIsFocused } from '@react-navigation/native';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acceptWaitlistOffer,
  type AttendeeDetails,
  joinWaitlist,
  leaveWaitlist,
  listWaitlistEntries,
  type WaitlistEntryDetail,
} from '../api';
import { listWaitlistEntriesQueryKey } from '../api/@tanstack/react-query.gen';
import { useShowToast } from '../components/Toast';
import { useOfferNotifications } from '../contexts/NotificationOfferContext';
import { applyBookingChange, invalidateBookingQueries } from '../services/bookingCache';
import { useBookingOverview } from './useBookings';

const ENTRY_POLL_INTERVAL_MS = 15_000;

async function fetchEntries(queryClient: QueryClient, signal: AbortSignal) {
  const { items } = (await listWaitlistEntries({ signal, throwOnError: true })).data;
  const previousEntries =
    queryClient.getQueryData<WaitlistEntryDetail[]>(listWaitlistEntriesQueryKey()) ?? [];
  // The server deletes an entry when it becomes an offer, which is a new booking.
  if (previousEntries.some((previous) => !items.some(({ id }) => id === previous.id))) {
    invalidateBookingQueries(queryClient);
  }
  return items;
}

function invalidateEntries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listWaitlistEntriesQueryKey() });
}

/** The signed-in user's entries, polled while there are any and the screen is focused. */
export function useWaitlistEntries() {
  const queryClient = useQueryClient();
  const openOffers = useBookingOverview().data?.openOffers ?? [];

  return useQuery({
    queryKey: listWaitlistEntriesQueryKey(),
    queryFn: ({ signal }) => fetchEntries(queryClient, signal),
    // A cached entry can be older than the offer that replaced it.
    select: (entries) =>
      entries.filter((entry) => !openOffers.some(({ sessionId }) => sessionId === entry.sessionId)),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => Boolean(state.data?.length) && ENTRY_POLL_INTERVAL_MS,
  });
}

export function useJoinWaitlist(sessionId: string) {
  const queryClient = useQueryClient();
  const offerNotifications = useOfferNotifications();

  return useMutation({
    mutationFn: (qty: number) =>
      joinWaitlist({ path: { session_id: sessionId }, body: { qty }, throwOnError: true }),
    onSuccess: () => void offerNotifications('waitlist'),
    onError: () => invalidateBookingQueries(queryClient),
    onSettled: () => invalidateEntries(queryClient),
  });
}

export function useLeaveWaitlist(sessionId: string) {
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: () => leaveWaitlist({ path: { session_id: sessionId }, throwOnError: true }),
    onSuccess: () => {
      void invalidateEntries(queryClient);
      showToast('You’ve left the waitlist.');
    },
  });
}

export function useAcceptOffer(bookingId: string) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (body: AttendeeDetails) => {
      const path = { booking_id: bookingId };
      const { data } = await acceptWaitlistOffer({ path, body, throwOnError: true });
      return applyBookingChange(queryClient, data);
    },
  });
}
