import { useQuery } from '@tanstack/react-query';

import { listProviderActivities } from '../api';
import {
  getProviderOptions,
  listProviderActivitiesInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { usePagedQuery } from './usePagedQuery';

export function useProvider(providerId: string) {
  return useQuery(getProviderOptions({ path: { provider_id: providerId } }));
}

export function useProviderActivities(providerId: string) {
  const { location, trip } = useOptionalSearchLocation();
  const path = { provider_id: providerId };
  const query = { lat: location?.lat, lng: location?.lng, ...trip };
  return usePagedQuery({
    queryKey: listProviderActivitiesInfiniteQueryKey({ path, query }),
    fetchPage: (cursor, signal) =>
      listProviderActivities({ path, query: { ...query, cursor }, signal, throwOnError: true }),
  });
}
