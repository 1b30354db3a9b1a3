import type { SearchSuggestion } from '../../api';
import { applySuggestion, formatSuggestion } from './suggestions';

const MILE = { symbol: 'mi', kilometres: 1.609344 } as const;
const widening: SearchSuggestion = {
  radiusKm: 16.09344,
  droppedFilter: null,
  count: 14,
  isCapped: false,
};

test('a wider radius is worded in the phone’s unit, with its count', () => {
  expect(formatSuggestion(widening, MILE)).toBe('Widen to 10 miles: 14 activities');
});

test('dropping the dates removes the trip’s dates and keeps the other filters', () => {
  const filters = { trip: { fromDate: '2027-07-02', toDate: '2027-07-09' }, radiusKm: 5 };

  const changedFilters = applySuggestion(filters, {
    ...widening,
    radiusKm: null,
    droppedFilter: 'dates',
  });

  expect(changedFilters).toEqual({ radiusKm: 5 });
});
