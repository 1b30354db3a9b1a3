import { listTodayActivities, type ListTodayActivitiesData } from '../api';
import { listTodayActivitiesInfiniteQueryKey } from '../api/@tanstack/react-query.gen';
import { usePagedQuery } from './usePagedQuery';

export function useTodayMatches(query: ListTodayActivitiesData['query'], enabled: boolean) {
  return usePagedQuery({
    queryKey: listTodayActivitiesInfiniteQueryKey({ query }),
    fetchPage: async (cursor, signal) => {
      const { data } = await listTodayActivities({
        query: { ...query, cursor },
        signal,
        throwOnError: true,
      });
      const items = data.items.map((match) => ({ ...match, id: match.activity.id }));
      return { data: { ...data, items } };
    },
    enabled,
    // Sessions start and fill within minutes, so an earlier result is never shown.
    gcTime: 0,
  });
}
