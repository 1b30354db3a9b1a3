import { useMutation, useQuery } from '@tanstack/react-query';

import {
  type ActivityStatus,
  archiveActivity,
  deleteDraftActivity,
  duplicateActivity,
  listOwnActivities,
  listOwnActivitySessions,
  listOwnSessions,
  publishActivity,
  restoreActivity,
  type SessionPeriod,
  unpublishActivity,
} from '../api';
import {
  listOwnActivitiesInfiniteQueryKey,
  listOwnActivitiesOptions,
  listOwnSessionsInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useInvalidateListings } from './useActivityEditing';
import { usePagedQuery } from './usePagedQuery';
import { useRequestId } from './useRequestId';

const commandRequests = {
  publish: publishActivity,
  unpublish: unpublishActivity,
  archive: archiveActivity,
  restore: restoreActivity,
  delete: deleteDraftActivity,
};

export type ActivityCommand = keyof typeof commandRequests | 'duplicate';

/** `providerId` is for an editor who manages the operator's provider. */
export function useOwnActivities(status: ActivityStatus, providerId?: string) {
  const query = { status, providerId };

  return usePagedQuery({
    queryKey: listOwnActivitiesInfiniteQueryKey({ query }),
    fetchPage: (cursor, signal) =>
      listOwnActivities({ query: { ...query, cursor }, signal, throwOnError: true }),
  });
}

/** A query of its own, so that the counts stay while the list of another status loads. */
export function useOwnActivityCounts(providerId?: string) {
  return useQuery({
    ...listOwnActivitiesOptions({ query: { providerId } }),
    select: (page) => page.counts,
  });
}

/** The sessions of one activity, or of all without `activityId`. */
export function useOwnSessions(period: SessionPeriod, activityId?: string) {
  return usePagedQuery({
    queryKey: [...listOwnSessionsInfiniteQueryKey({ query: { period } }), activityId],
    fetchPage: (cursor, signal) => {
      const options = { query: { period, cursor }, signal, throwOnError: true } as const;
      return activityId
        ? listOwnActivitySessions({ ...options, path: { activity_id: activityId } })
        : listOwnSessions(options);
    },
  });
}

/** Retries within one mount share a `clientRequestId`, so they create at most one duplicate. */
export function useActivityCommand(activityId: string, command: ActivityCommand) {
  const getRequestId = useRequestId();
  const path = { activity_id: activityId };

  return useMutation({
    mutationFn: async () => {
      await (command === 'duplicate'
        ? duplicateActivity({
            path,
            body: { clientRequestId: getRequestId(path) },
            throwOnError: true,
          })
        : commandRequests[command]({ path, throwOnError: true }));
    },
    // A refusal can mean that the cached status is out of date.
    onSettled: useInvalidateListings(),
  });
}
