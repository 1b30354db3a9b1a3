import { useQuery } from '@tanstack/react-query';

import { getActivity, listActivitySessions } from '../api';
import {
  getActivityQueryKey,
  listActivitySessionsInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { usePagedQuery } from './usePagedQuery';

export function useActivity(activityId: string) {
  const { location } = useOptionalSearchLocation();
  const path = { activity_id: activityId };
  const query = { lat: location?.lat, lng: location?.lng };
  return useQuery({
    // The key omits the position, so that the offline copy is found after the phone has moved.
    queryKey: getActivityQueryKey({ path }),
    queryFn: async ({ signal }) =>
      (await getActivity({ path, query, signal, throwOnError: true })).data,
    // Each view updates the distance, and the order of "Recently viewed".
    refetchOnMount: 'always',
  });
}

export function useActivitySessions(activityId: string) {
  const path = { activity_id: activityId };
  return usePagedQuery({
    queryKey: listActivitySessionsInfiniteQueryKey({ path }),
    fetchPage: (cursor, signal) =>
      listActivitySessions({ path, query: { cursor }, signal, throwOnError: true }),
  });
}
