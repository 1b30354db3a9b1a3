import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  listBookingAlternativesOptions,
  listSessionAlternativesOptions,
} from '../api/@tanstack/react-query.gen';

/** Without `childIds`, the server takes `qty` as the number of children. */
export function useSessionAlternatives(sessionId: string, childIds: string[], qty: number) {
  return useQuery({
    ...listSessionAlternativesOptions({
      path: { session_id: sessionId },
      query: { childId: childIds, qty },
    }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useBookingAlternatives(bookingId: string) {
  return useQuery({
    ...listBookingAlternativesOptions({ path: { booking_id: bookingId } }),
    staleTime: 0,
  });
}
