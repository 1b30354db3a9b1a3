import { listActiveFilters } from './activeFilters';
import { formatResultCount } from './filterLabels';
import { buildSearchCriteria, clearNarrowingFilters, toggleValue } from './filters';

const AREA = { lat: 41.92, lng: -87.65, radiusKm: 25 };

describe('buildSearchCriteria', () => {
  test('sends only the area for blank text and no filters', () => {
    expect(buildSearchCriteria('  ', {}, AREA)).toEqual(AREA);
  });

  test('sends a chosen date as a one-day range', () => {
    const criteria = buildSearchCriteria('', { date: '2027-07-02' }, AREA);

    expect(criteria).toEqual({ ...AREA, fromDate: '2027-07-02', toDate: '2027-07-02' });
  });

  test('prefers the radius filter to the default radius', () => {
    expect(buildSearchCriteria('', { radiusKm: 5 }, AREA).radiusKm).toBe(5);
  });

  test('truncates the text at 200 code points', () => {
    expect(buildSearchCriteria('🦕'.repeat(201), {}, AREA).q).toBe('🦕'.repeat(200));
  });
});

test.each([
  [undefined, 0, [0]],
  [[2], 4, [2, 4]],
  [[2, 4], 2, [4]],
  [[2], 2, undefined],
])('toggleValue(%j, %j) is %j', (values, value, expected) => {
  expect(toggleValue(values, value)).toEqual(expected);
});

describe('clearNarrowingFilters', () => {
  test('removes a radius below the default', () => {
    expect(clearNarrowingFilters({ radiusKm: 5, when: 'today' }, 25)).toEqual({});
  });

  test('keeps a radius above the default', () => {
    expect(clearNarrowingFilters({ radiusKm: 50, when: 'today' }, 25)).toEqual({ radiusKm: 50 });
  });
});

describe('listActiveFilters', () => {
  test('labels each chosen value, including zeros', () => {
    const activeFilters = listActiveFilters(
      { when: 'weekend', age: [0, 4], ageMonths: [6], maxPriceCents: 0, category: ['music'] },
      'USD',
    );

    expect(activeFilters.map(({ label }) => label)).toEqual([
      'This weekend',
      '6 months',
      'Under 1',
      'Age 4',
      'Free',
      'Music',
    ]);
  });

  test('removes one value and keeps the others', () => {
    const [firstAge] = listActiveFilters({ age: [2, 4], setting: 'indoor' }, 'USD');

    expect(firstAge?.remainingFilters).toEqual({ age: [4], setting: 'indoor' });
  });
});

test.each([
  [{ count: 1, isCapped: false }, '1 activity'],
  [{ count: 24, isCapped: false }, '24 activities'],
  [{ count: 500, isCapped: true }, '500+ activities'],
])('formatResultCount(%j) is %j', (resultCount, expected) => {
  expect(formatResultCount(resultCount)).toBe(expected);
});
