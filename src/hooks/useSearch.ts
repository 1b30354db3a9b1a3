import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { type CountActivitiesData, searchActivities } from '../api';
import {
  countActivitiesOptions,
  getSearchSuggestionOptions,
  listActivityCardsOptions,
  listActivityClustersOptions,
  searchActivitiesInfiniteQueryKey,
} from '../api/@tanstack/react-query.gen';
import type { MapBounds } from '../services/map/types';
import { usePagedQuery } from './usePagedQuery';

export type SearchCriteria = CountActivitiesData['query'];

export const MAX_SEARCH_TEXT_LENGTH = 200;

export function useSearchResults(criteria: SearchCriteria) {
  return usePagedQuery({
    queryKey: searchActivitiesInfiniteQueryKey({ query: criteria }),
    fetchPage: (cursor, signal) =>
      searchActivities({ query: { ...criteria, cursor }, signal, throwOnError: true }),
  });
}

export function useResultCount(criteria: SearchCriteria) {
  return useQuery(countActivitiesOptions({ query: criteria }));
}

export function useSearchSuggestion(criteria: SearchCriteria, radiusOptionKm: number[]) {
  return useQuery(getSearchSuggestionOptions({ query: { ...criteria, radiusOptionKm } }));
}

/** Keeps the previous clusters while the next load, so that markers do not blink during a pan. */
export function useActivityClusters(criteria: SearchCriteria, bounds: MapBounds) {
  return useQuery({
    ...listActivityClustersOptions({ query: { ...criteria, ...bounds } }),
    placeholderData: keepPreviousData,
  });
}

export function useActivityCards(
  activityIds: string[],
  { lat, lng, fromDate, toDate }: Partial<SearchCriteria>,
  { enabled = true } = {},
) {
  return useQuery({
    ...listActivityCardsOptions({ query: { id: activityIds, lat, lng, fromDate, toDate } }),
    enabled,
  });
}
