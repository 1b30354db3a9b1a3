import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type BookingDetail,
  type BookingPeriod,
  cancelBooking,
  getBooking,
  getBookingOverview,
  listBookings,
  moveBooking,
} from '../api';
import {
  getBookingOverviewQueryKey,
  listBookingsInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useShowToast } from '../components/Toast';
import { useAuth } from '../contexts/AuthContext';
import {
  addHoldDeadline,
  applyBookingChange,
  cacheBooking,
  getBookingKey,
  invalidateBookingQueries,
} from '../services/bookingCache';
import { getRefetchInterval } from '../utils/bookingProgress';
import { getPagedItems } from '../utils/paging';
import { formatVenueDateTime } from '../utils/venueTime';
import { usePagedQuery } from './usePagedQuery';

function createListOptions(queryClient: QueryClient, period: BookingPeriod) {
  return {
    queryKey: listBookingsInfiniteQueryKey({ query: { period } }),
    fetchPage: async (cursor: string | undefined, signal: AbortSignal) => {
      const query = { period, cursor };
      const { data } = await listBookings({ query, signal, throwOnError: true });
      const items = data.items.map((detail) => cacheBooking(queryClient, detail));
      return { data: { ...data, items } };
    },
  };
}

export function createOverviewOptions(queryClient: QueryClient) {
  return queryOptions({
    queryKey: getBookingOverviewQueryKey(),
    queryFn: async () => {
      const { data } = await getBookingOverview({ throwOnError: true });
      const nextBooking = data.nextBooking && cacheBooking(queryClient, data.nextBooking);
      const openOffers = data.openOffers.map((offer) => cacheBooking(queryClient, offer));
      return { ...data, nextBooking, openOffers };
    },
  });
}

export function useBookings(period: BookingPeriod) {
  return usePagedQuery({
    ...createListOptions(useQueryClient(), period),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => getRefetchInterval(getPagedItems(state.data)),
  });
}

/** For a guest the query is disabled and has no data. */
export function useBookingOverview() {
  const { isSignedIn } = useAuth();

  return useQuery({
    ...createOverviewOptions(useQueryClient()),
    enabled: isSignedIn,
    refetchInterval: ({ state: { data } }) =>
      getRefetchInterval(data ? [...data.pendingBookings, ...data.openOffers] : []),
  });
}

/** Keeps upcoming bookings in the offline cache even if their tab is never opened. */
export function usePrefetchUpcomingBookings(): void {
  const { data: overview, isFetching } = useBookingOverview();

  usePagedQuery({
    ...createListOptions(useQueryClient(), 'upcoming'),
    // After the overview, so that it adds no parallel request to Home's.
    enabled: Boolean(overview?.upcomingCount) && !isFetching,
  });
}

export function useBooking(bookingId: string) {
  const path = { booking_id: bookingId };

  return useQuery({
    queryKey: getBookingKey(bookingId),
    queryFn: async ({ signal }) =>
      addHoldDeadline((await getBooking({ path, signal, throwOnError: true })).data),
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => getRefetchInterval(state.data ? [state.data] : []),
  });
}

export function useCancelBooking({ id: bookingId, isOpenOffer }: BookingDetail) {
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: () => cancelBooking({ path: { booking_id: bookingId }, throwOnError: true }),
    onSuccess: ({ data }) => {
      applyBookingChange(queryClient, data);
      showToast(isOpenOffer ? 'You’ve declined the offer.' : 'Your booking is canceled.');
    },
  });
}

export function useMoveBooking(bookingId: string) {
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (sessionId: string) =>
      moveBooking({ path: { booking_id: bookingId }, body: { sessionId }, throwOnError: true }),
    onSuccess: ({ data }) => {
      applyBookingChange(queryClient, data);
      showToast(`Moved to ${formatVenueDateTime(data.startsAt)}.`);
    },
    onError: () => invalidateBookingQueries(queryClient),
  });
}
