import { useState } from 'react';

import { useWaitlistEntries } from '../../hooks/useWaitlist';
import type { BookingFormState } from './useBookingForm';

/** The server's limit for one booking or waitlist entry. */
const MAX_QTY = 10;

/** The waitlist replaces checkout on a full session, or when the user asks for more seats. */
export function useWaitlistRequest(
  { sessionId, quoteQuery, requestedQty }: BookingFormState,
  capacity = MAX_QTY,
) {
  const entries = useWaitlistEntries().data;
  const entry = entries?.find((candidate) => candidate.sessionId === sessionId);
  const [optedInSessionId, setOptedInSessionId] = useState<string>();
  const seatCount = quoteQuery.data?.options.length ?? 0;
  const minQty = seatCount + 1;
  const maxQty = Math.min(capacity, MAX_QTY);
  const isAvailable = quoteQuery.isSuccess && minQty <= maxQty;

  return {
    entry,
    seatCount,
    isAvailable,
    isActive: isAvailable && (seatCount === 0 || optedInSessionId === sessionId),
    minQty,
    maxQty,
    qty: entry?.qty ?? Math.min(Math.max(requestedQty, minQty), maxQty),
    optIn: () => setOptedInSessionId(sessionId),
    optOut: () => setOptedInSessionId(undefined),
  };
}

export type WaitlistRequest = ReturnType<typeof useWaitlistRequest>;
