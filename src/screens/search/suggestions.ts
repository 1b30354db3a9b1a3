import type { FilterName, SearchSuggestion } from '../../api';
import type { DistanceUnit } from '../../utils/distance';
import { formatResultCount } from './filterLabels';
import type { SearchFilters } from './filters';
import { convertToWholeUnits } from './radius';

const droppableFilters: Record<FilterName, { label: string; fields: (keyof SearchFilters)[] }> = {
  dates: { label: 'Try any day', fields: ['when', 'date', 'trip'] },
  price: { label: 'Try any price', fields: ['maxPriceCents'] },
  setting: { label: 'Indoors or out', fields: ['setting'] },
  amenities: { label: 'Skip the amenities', fields: ['amenities'] },
  category: { label: 'Try any category', fields: ['category'] },
  participants: { label: 'Try any group', fields: ['participants'] },
  ages: { label: 'Try any age', fields: ['childId', 'age', 'ageMonths'] },
  text: { label: 'Skip the keywords', fields: [] },
};

/** "Widen to 10 miles: 14 activities", "Try any day: 3 activities". */
export function formatSuggestion(suggestion: SearchSuggestion, unit: DistanceUnit): string {
  const { droppedFilter, radiusKm } = suggestion;
  const unitName = unit.symbol === 'mi' ? 'miles' : 'km';
  const change = droppedFilter
    ? droppableFilters[droppedFilter].label
    : `Widen to ${convertToWholeUnits(radiusKm ?? 0, unit)} ${unitName}`;
  return `${change}: ${formatResultCount(suggestion)}`;
}

/** The filters after `suggestion`. The search text is not a filter, so the caller clears it. */
export function applySuggestion(
  filters: SearchFilters,
  { droppedFilter, radiusKm }: SearchSuggestion,
): SearchFilters {
  const changedFilters: SearchFilters = { ...filters, radiusKm: radiusKm ?? filters.radiusKm };
  for (const field of droppedFilter ? droppableFilters[droppedFilter].fields : []) {
    changedFilters[field] = undefined;
  }
  return changedFilters;
}
