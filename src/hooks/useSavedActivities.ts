import {
  noop,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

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
import { buildPagedQueryOptions } from './usePagedQuery';

interface SavedChange {
  activityId: string;
  isSaved: boolean;
}

const MUTATION_ID = 'setActivitySaved';

function useSavedActivitiesOptions() {
  const { location, trip } = useOptionalSearchLocation();
  const query = { lat: location?.lat, lng: location?.lng, ...trip };

  return buildPagedQueryOptions({
    // The key omits the position, so that the offline copy is found after the phone has moved.
    queryKey: listSavedActivitiesInfiniteQueryKey(trip && { query: trip }),
    fetchPage: (cursor, signal) =>
      listSavedActivities({ query: { ...query, cursor }, signal, throwOnError: true }),
  });
}

export function useSavedActivities() {
  return useInfiniteQuery(useSavedActivitiesOptions());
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
  const listOptions = useSavedActivitiesOptions();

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
      const isLastChange = queryClient.isMutating({ mutationKey: [MUTATION_ID] }) === 1;
      if (isLastChange && queryClient.getQueryData(idsQueryKey)) {
        void queryClient.invalidateQueries({ queryKey: idsQueryKey });
        void queryClient.invalidateQueries({ queryKey: listOptions.queryKey });
        // Also while the list is not on screen, so that its offline copy has the change.
        // The list shows a failure from its own query state.
        queryClient.infiniteQuery(listOptions).catch(noop);
      }
    },
  }).mutate;
}
