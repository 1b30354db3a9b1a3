import { useIsFocused } from '@react-navigation/native';
import {
  type QueryClient,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type BookingPeriod,
  cancelBooking,
  getBooking,
  getBookingOverview,
  listBookings,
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
} from '../services/bookingCache';
import { getRefetchInterval } from '../utils/bookingProgress';
import { getPagedItems } from '../utils/paging';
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
      return { ...data, nextBooking };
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
    refetchInterval: ({ state }) => getRefetchInterval(state.data?.pendingBookings ?? []),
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

export function useCancelBooking(bookingId: string) {
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: () => cancelBooking({ path: { booking_id: bookingId }, throwOnError: true }),
    onSuccess: ({ data }) => {
      applyBookingChange(queryClient, data);
      showToast('Your booking is canceled.');
    },
  });
}
