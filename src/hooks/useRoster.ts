import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import {
  cancelSession,
  checkInBooking,
  type Roster,
  sendSessionMessage,
  undoCheckIn,
} from '../api';
import { getRosterOptions } from '../api/@tanstack/react-query.gen';
import { useShowToast } from '../components/Toast';
import { getErrorMessage, isNotFoundError } from '../utils/errorMessages';
import { useInvalidateListings } from './useActivityEditing';
import { useRequestId } from './useRequestId';

export interface CheckInChange {
  bookingId: string;
  checkedInAt: string | null;
}

const CHECK_IN_KEY = 'setCheckIn';

function applyCheckIn(roster: Roster, { bookingId, checkedInAt }: CheckInChange): Roster {
  const entries = roster.entries.map((entry) =>
    entry.bookingId === bookingId ? { ...entry, checkedInAt } : entry,
  );
  return { ...roster, entries };
}

/** The roster, with the check-ins that are still being sent. */
export function useRoster(sessionId: string) {
  const pendingChanges = useMutationState({
    filters: { mutationKey: [CHECK_IN_KEY], status: 'pending' },
    select: (mutation) => mutation.state.variables as CheckInChange,
  });

  return useQuery({
    ...getRosterOptions({ path: { session_id: sessionId } }),
    staleTime: 0,
    select: (roster) => pendingChanges.reduce(applyCheckIn, roster),
  });
}

export function useSetCheckIn(sessionId: string): (change: CheckInChange) => void {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { queryKey } = getRosterOptions({ path: { session_id: sessionId } });

  return useMutation({
    mutationKey: [CHECK_IN_KEY],
    // One scope sends a check-in and its undoing in order.
    scope: { id: CHECK_IN_KEY },
    mutationFn: async ({ bookingId, checkedInAt }: CheckInChange) => {
      const path = { session_id: sessionId, booking_id: bookingId };
      await (checkedInAt ? checkInBooking : undoCheckIn)({ path, throwOnError: true });
    },
    onSuccess: async (_result, change) => {
      // A response in flight may predate the change.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (roster) => roster && applyCheckIn(roster, change));
    },
    onError: (error) => {
      const message = isNotFoundError(error)
        ? 'That booking has been canceled.'
        : getErrorMessage(error);
      showToast(message, 'error');
      void queryClient.invalidateQueries({ queryKey });
    },
  }).mutate;
}

export function useCancelSession(sessionId: string) {
  return useMutation({
    mutationFn: (reason: string) =>
      cancelSession({ path: { session_id: sessionId }, body: { reason }, throwOnError: true }),
    onSuccess: useInvalidateListings(),
  });
}

/** Returns a function that messages each family on the roster. */
export function useSendSessionMessage(sessionId: string) {
  const getRequestId = useRequestId();
  const [sentCount, setSentCount] = useState(0);

  return useMutation({
    mutationFn: (text: string) =>
      sendSessionMessage({
        path: { session_id: sessionId },
        // With `sentCount`, the same text sent again after a success is a new message.
        body: { text, clientMessageId: getRequestId({ text, sentCount }) },
        throwOnError: true,
      }),
    onSuccess: () => setSentCount((count) => count + 1),
  }).mutateAsync;
}
