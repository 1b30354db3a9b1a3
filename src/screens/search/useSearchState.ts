import { getLocales } from 'expo-localization';
import { useMemo, useState } from 'react';

import { useSearchLocation } from '../../contexts/SearchLocationContext';
import { useChildren } from '../../hooks/useChildren';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useResultCount, useSearchResults } from '../../hooks/useSearch';
import { listActiveFilters, summarizeFilters } from './activeFilters';
import {
  buildSearchCriteria,
  clearNarrowingFilters,
  omitUnknownChildren,
  type SearchFilters,
} from './filters';

export type SearchState = ReturnType<typeof useSearchState>;

/** The text and filters of one Search screen, and the queries that follow from them. */
export function useSearchState(initialFilters: SearchFilters = {}) {
  const { location, radiusKm, trip } = useSearchLocation();
  const children = useChildren();
  const [text, setText] = useState('');
  const [chosenFilters, setFilters] = useState(
    initialFilters.when || initialFilters.date ? initialFilters : { trip, ...initialFilters },
  );
  const filters = useMemo(
    () => omitUnknownChildren(chosenFilters, children),
    [chosenFilters, children],
  );
  const debouncedText = useDebouncedValue(text);
  // Clearing the text applies at once.
  const searchText = text && debouncedText;
  const area = useMemo(() => ({ ...location, radiusKm }), [location, radiusKm]);
  const criteria = useMemo(
    () => buildSearchCriteria(searchText, filters, area),
    [searchText, filters, area],
  );
  const resultsQuery = useSearchResults(criteria);
  const countQuery = useResultCount(criteria);
  const firstPage = resultsQuery.data?.pages[0];
  const currency = firstPage?.items[0]?.currency ?? getLocales()[0].currencyCode ?? 'USD';
  const activeFilters = listActiveFilters(filters, currency, children);
  const clearedFilters = clearNarrowingFilters(filters, radiusKm);

  return {
    text,
    setText,
    filters,
    setFilters,
    activeFilters,
    summary: summarizeFilters(filters, children, location.label),
    canClear: text !== '' || activeFilters.length > Object.keys(clearedFilters).length,
    clearSearch: () => {
      setText('');
      setFilters(clearedFilters);
    },
    area,
    currency,
    criteria,
    resultsQuery,
    firstPage,
    countQuery,
  };
}
