import { useFocusEffect } from '@react-navigation/native';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { ActivityDetail } from '../api';
import { hasReadableData } from '../services/offlineCache';
import { getOperationKey, MAX_RECENT_ACTIVITY_COUNT } from '../services/offlineQueries';

function readRecentActivities(queryClient: QueryClient): ActivityDetail[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: getOperationKey('getActivity'), predicate: hasReadableData })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_RECENT_ACTIVITY_COUNT)
    .map((query) => query.state.data as ActivityDetail);
}

/** The activities whose details are in the offline cache, the last viewed first. */
export function useRecentActivities(): ActivityDetail[] {
  const queryClient = useQueryClient();
  const [activities, setActivities] = useState(() => readRecentActivities(queryClient));

  useFocusEffect(
    useCallback(() => setActivities(readRecentActivities(queryClient)), [queryClient]),
  );

  return activities;
}
