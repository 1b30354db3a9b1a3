import { useQuery } from '@tanstack/react-query';

import { listActivitySessions } from '../api';
import {
  getActivityOptions,
  listActivitySessionsInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { usePagedQuery } from './usePagedQuery';

export function useActivity(activityId: string) {
  const { location } = useOptionalSearchLocation();
  return useQuery(
    getActivityOptions({
      path: { activity_id: activityId },
      query: { lat: location?.lat, lng: location?.lng },
    }),
  );
}

export function useActivitySessions(activityId: string) {
  const path = { activity_id: activityId };
  return usePagedQuery({
    queryKey: listActivitySessionsInfiniteQueryKey({ path }),
    fetchPage: (cursor, signal) =>
      listActivitySessions({ path, query: { cursor }, signal, throwOnError: true }),
  });
}
