import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { listOwnActivitySessions, previewSchedule, type SessionSchedule } from '../api';
import {
  createScheduledSessionsMutation,
  listOwnActivitySessionsInfiniteQueryKey,
  removeSessionsMutation,
  updateSessionsMutation,
} from '../api/@tanstack/react-query.gen';
import { useInvalidateListings } from './useActivityEditing';
import { usePagedQuery } from './usePagedQuery';

/** The upcoming sessions of the user's own activity; idle until the activity has an id. */
export function useEditableSessions(activityId: string | undefined) {
  const path = { activity_id: activityId ?? '' };

  return usePagedQuery({
    queryKey: listOwnActivitySessionsInfiniteQueryKey({ path }),
    fetchPage: (cursor, signal) =>
      listOwnActivitySessions({ path, query: { cursor }, signal, throwOnError: true }),
    enabled: activityId !== undefined,
  });
}

/** Idle while `activityId` is undefined. */
export function useSchedulePreview(activityId: string | undefined, body: SessionSchedule) {
  const path = { activity_id: activityId ?? '' };

  return useQuery({
    queryKey: ['schedulePreview', activityId, body],
    queryFn: async ({ signal }) =>
      (await previewSchedule({ path, body, signal, throwOnError: true })).data,
    enabled: activityId !== undefined,
    placeholderData: keepPreviousData,
  });
}

export function useCreateSessions() {
  return useMutation({ ...createScheduledSessionsMutation(), onSuccess: useInvalidateListings() });
}

export function useUpdateSessions() {
  return useMutation({ ...updateSessionsMutation(), onSuccess: useInvalidateListings() });
}

export function useRemoveSessions() {
  return useMutation({ ...removeSessionsMutation(), onSuccess: useInvalidateListings() });
}
