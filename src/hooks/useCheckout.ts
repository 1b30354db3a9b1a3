import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { captureBooking, createBooking, type NewBooking } from '../api';
import { getBookingQuoteOptions } from '../api/@tanstack/react-query.gen';
import { useShowToast } from '../components/Toast';
import {
  applyBookingChange,
  type Booking,
  getCachedBooking,
  invalidateBookingQueries,
} from '../services/bookingCache';
import { ApiError } from '../services/httpClient';
import { getRefetchInterval, POLL_INTERVAL_MS } from '../utils/bookingProgress';
import { getErrorMessage, isNotFoundError } from '../utils/errorMessages';
import { createOverviewOptions } from './useBookings';
import { useRequestId } from './useRequestId';

function getPaymentResultKey(bookingId: string): string[] {
  return ['paymentResult', bookingId];
}

/** Takes the payment if it is approved, and returns where it stands. Safe to repeat. */
async function capturePayment(queryClient: QueryClient, bookingId: string): Promise<Booking> {
  const { data } = await captureBooking({ path: { booking_id: bookingId }, throwOnError: true });
  return applyBookingChange(queryClient, data);
}

export function useBookingQuote(sessionId: string) {
  return useQuery({
    ...getBookingQuoteOptions({ path: { session_id: sessionId } }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** An equal request reuses its `clientRequestId`, so that a double tap or a retry books once. */
export function useCreateBooking() {
  const queryClient = useQueryClient();
  const getRequestId = useRequestId();

  return useMutation({
    mutationFn: async (request: Omit<NewBooking, 'clientRequestId'>) => {
      const body = { ...request, clientRequestId: getRequestId(request) };
      const { data } = await createBooking({ body, throwOnError: true });
      return applyBookingChange(queryClient, data);
    },
    onError: (error) => {
      // Without a response the seats on screen must stay, so that a retry is the same request.
      if (error instanceof ApiError && error.status) {
        invalidateBookingQueries(queryClient);
      }
    },
  });
}

/** Captures on mount, on each return to the app, and until the payment's outcome is known. */
export function usePaymentResult(bookingId: string) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getPaymentResultKey(bookingId),
    queryFn: () => capturePayment(queryClient, bookingId),
    initialData: () => {
      const cachedBooking = getCachedBooking(queryClient, bookingId);
      return cachedBooking?.paymentProgress === 'notRequired' ? cachedBooking : undefined;
    },
    gcTime: 0,
    staleTime: 0,
    retry: false,
    refetchInterval: ({ state: { data, error } }) =>
      error ? !isNotFoundError(error) && POLL_INTERVAL_MS : getRefetchInterval(data ? [data] : []),
  });
  // An earlier "not charged" may be false by now, so a pending result must be the latest answer.
  const isLatestAnswer = query.isFetchedAfterMount && !query.isError && !query.isPaused;
  const booking = isLatestAnswer || query.data?.status !== 'pending' ? query.data : undefined;

  return { booking, query };
}

/** Opens the approval again, after a capture: the payer may have approved already. */
export function useFinishPaying(bookingId: string) {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: () => capturePayment(queryClient, bookingId),
    onSuccess: (booking) => {
      queryClient.setQueryData(getPaymentResultKey(bookingId), booking);
      navigation.navigate('Payment', { bookingId, approvalUrl: booking.approvalUrl });
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}

/**
 * On mount, opens the newest unfinished payment and captures the others in the background.
 * `pendingBookings` omits open offers, which only the family may accept.
 */
export function useResumePayments(): void {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { mutate: resumePayments } = useMutation({
    mutationFn: async () => {
      const options = { ...createOverviewOptions(queryClient), staleTime: 0 };
      const { pendingBookings } = await queryClient.query(options);
      const [newestBooking, ...olderBookings] = pendingBookings.filter(
        ({ paymentProgress }) => paymentProgress !== 'underReview',
      );
      if (newestBooking) {
        navigation.navigate('Payment', { bookingId: newestBooking.id });
      }
      await Promise.all(olderBookings.map(({ id }) => capturePayment(queryClient, id)));
    },
  });

  useEffect(() => resumePayments(), [resumePayments]);
}
