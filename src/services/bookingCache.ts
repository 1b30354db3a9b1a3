import type { QueryClient } from '@tanstack/react-query';

import type { BookingDetail } from '../api';
import { getBookingQueryKey } from '../api/@tanstack/react-query.gen';
import { getOperationKey } from './offlineQueries';

export interface Booking extends BookingDetail {
  /** The end of the hold on the phone's own clock, which may differ from the server's. */
  holdDeadlineMs: number | null;
}

const DEPENDENT_OPERATION_IDS = [
  'listBookings',
  'getBookingOverview',
  'getBookingQuote',
  'listActivitySessions',
  'listSessionAlternatives',
  'listBookingAlternatives',
  'getActivity',
  'searchActivities',
] as const;

const WATCHED_FIELDS = ['status', 'paymentProgress', 'sessionId', 'isOpenOffer'] as const;

export function getBookingKey(bookingId: string) {
  return getBookingQueryKey({ path: { booking_id: bookingId } });
}

export function getCachedBooking(queryClient: QueryClient, bookingId: string) {
  return queryClient.getQueryData<Booking>(getBookingKey(bookingId));
}

/** Call on receipt of `detail`, since `holdSecondsLeft` counts from that moment. */
export function addHoldDeadline(detail: BookingDetail): Booking {
  const { holdSecondsLeft } = detail;
  const holdDeadlineMs = holdSecondsLeft === null ? null : Date.now() + holdSecondsLeft * 1000;
  return { ...detail, holdDeadlineMs };
}

/** Caches a booking from any response, so that its detail screen opens at once, and offline. */
export function cacheBooking(queryClient: QueryClient, detail: BookingDetail): Booking {
  const booking = addHoldDeadline(detail);
  queryClient.setQueryData(getBookingKey(booking.id), booking);
  return booking;
}

/** Refetches the booking lists and every query that shows seats. */
export function invalidateBookingQueries(queryClient: QueryClient): void {
  for (const operationId of DEPENDENT_OPERATION_IDS) {
    void queryClient.invalidateQueries({ queryKey: getOperationKey(operationId) });
  }
}

/** Caches the response of a write, and invalidates the dependent queries if it changed anything. */
export function applyBookingChange(queryClient: QueryClient, detail: BookingDetail): Booking {
  const previous = getCachedBooking(queryClient, detail.id);
  if (WATCHED_FIELDS.some((field) => previous?.[field] !== detail[field])) {
    invalidateBookingQueries(queryClient);
  }
  return cacheBooking(queryClient, detail);
}
