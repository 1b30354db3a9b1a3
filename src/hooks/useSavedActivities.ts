import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { listSavedActivities, saveActivity, type SavedActivityIds, unsaveActivity } from '../api';
import {
  listSavedActivitiesInfiniteQueryKey,
  listSavedActivityIdsOptions,
  listSavedActivityIdsQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useShowToast } from '../components/Toast';
import { useAuth } from '../contexts/AuthContext';
import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { getErrorMessage } from '../utils/errorMessages';
import { usePagedQuery } from './usePagedQuery';

interface SavedChange {
  activityId: string;
  isSaved: boolean;
}

const MUTATION_ID = 'setActivitySaved';

export function useSavedActivities() {
  const { location } = useOptionalSearchLocation();
  const query = { lat: location?.lat, lng: location?.lng };

  return usePagedQuery({
    queryKey: listSavedActivitiesInfiniteQueryKey({ query }),
    fetchPage: (cursor, signal) =>
      listSavedActivities({ query: { ...query, cursor }, signal, throwOnError: true }),
  });
}

/** The caller renders again only when the result of `select` changes. */
function useSavedActivityIds<Result>(select: (activityIds: string[]) => Result) {
  const { isSignedIn } = useAuth();

  return useQuery({
    ...listSavedActivityIdsOptions(),
    enabled: isSignedIn,
    select: ({ activityIds }) => select(activityIds),
  }).data;
}

export function useIsActivitySaved(activityId: string): boolean {
  return useSavedActivityIds((activityIds) => activityIds.includes(activityId)) ?? false;
}

export function useSavedActivityCount(): number | undefined {
  return useSavedActivityIds((activityIds) => activityIds.length);
}

/** Returns a function that shows the change at once, and reverts it if the request fails. */
export function useSetActivitySaved(): (change: SavedChange) => void {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const idsQueryKey = listSavedActivityIdsQueryKey();

  function applyChange({ activityId, isSaved }: SavedChange) {
    queryClient.setQueryData<SavedActivityIds>(idsQueryKey, (current) => {
      const otherIds = current?.activityIds.filter((id) => id !== activityId) ?? [];
      return { activityIds: isSaved ? [activityId, ...otherIds] : otherIds };
    });
  }

  return useMutation({
    mutationKey: [MUTATION_ID],
    // One scope sends rapid taps in order.
    scope: { id: MUTATION_ID },
    mutationFn: async ({ activityId, isSaved }: SavedChange) => {
      const options = { path: { activity_id: activityId }, throwOnError: true };
      await (isSaved ? saveActivity(options) : unsaveActivity(options));
    },
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: idsQueryKey });
      applyChange(change);
    },
    onError: (error, change) => {
      // The cache is empty after a sign-out, and must stay so.
      if (queryClient.getQueryData(idsQueryKey)) {
        applyChange({ ...change, isSaved: !change.isSaved });
        showToast(getErrorMessage(error), 'error');
      }
    },
    onSettled: () => {
      // A refetch before the last change is sent would undo that change on screen.
      if (queryClient.isMutating({ mutationKey: [MUTATION_ID] }) === 1) {
        void queryClient.invalidateQueries({ queryKey: idsQueryKey });
        void queryClient.invalidateQueries({ queryKey: listSavedActivitiesInfiniteQueryKey() });
      }
    },
  }).mutate;
}
