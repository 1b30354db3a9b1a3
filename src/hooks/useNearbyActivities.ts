import { useQuery } from '@tanstack/react-query';

import { searchActivities } from '../api';
import {
  listNearestPlacesOptions,
  searchActivitiesInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import { useSearchLocation } from '../contexts/SearchLocationContext';
import { NEARBY_KEY_SUFFIX } from '../services/offlineQueries';
import { usePagedQuery } from './usePagedQuery';

export function useNearbyActivities() {
  const { location, radiusKm, trip } = useSearchLocation();
  const query = { lat: location.lat, lng: location.lng, radiusKm, ...trip };

  return usePagedQuery({
    queryKey: [...searchActivitiesInfiniteQueryKey({ query }), NEARBY_KEY_SUFFIX],
    fetchPage: (cursor, signal) =>
      searchActivities({ query: { ...query, cursor }, signal, throwOnError: true }),
  });
}

export function useNearestPlaces() {
  const { lat, lng } = useSearchLocation().location;

  return useQuery(listNearestPlacesOptions({ query: { lat, lng } }));
}
