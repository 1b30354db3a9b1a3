import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import { resolveLocation, type ResolvedLocation } from '../api';
import { suggestLocationsOptions } from '../api/@tanstack/react-query.gen';
import { useDebouncedValue } from './useDebouncedValue';

const MIN_SUGGESTION_LENGTH = 2;

function buildLocationQuery(text: string) {
  // A region code can also be numeric, such as 419 for Latin America.
  const country = getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0];
  return { q: text.trim(), country };
}

export function useLocationSuggestions(text: string): ResolvedLocation[] {
  const query = buildLocationQuery(useDebouncedValue(text));
  const { data } = useQuery({
    ...suggestLocationsOptions({ query }),
    enabled: query.q.length >= MIN_SUGGESTION_LENGTH,
    placeholderData: keepPreviousData,
  });

  return data && text.trim().length >= MIN_SUGGESTION_LENGTH ? data.items : [];
}

export function useResolveLocation() {
  return useMutation({
    mutationFn: async (text: string) =>
      (await resolveLocation({ query: buildLocationQuery(text), throwOnError: true })).data,
  });
}
