import { formatCount, formatList, joinDetails, preventBreaksInTimes } from './text';

test.each([
  [0, '0 activities'],
  [1, '1 activity'],
  [1200, '1,200 activities'],
])('a count of %i reads %s', (count, expected) => {
  expect(formatCount(count, 'activity', 'activities')).toBe(expected);
});

test.each([
  [['Mia'], 'Mia'],
  [['Mia', 'Leo'], 'Mia and Leo'],
  [['Mia', 'Leo', 'Ada'], 'Mia, Leo and Ada'],
])('%j reads %s', (names, expected) => {
  expect(formatList(names)).toBe(expected);
});

test('missing details leave no stray separator', () => {
  expect(joinDetails('Free', null, false, '1 mi')).toBe('Free · 1 mi');
});

test('only the space inside a time becomes non-breaking', () => {
  expect(preventBreaksInTimes('Next: Tomorrow 10:30 AM')).toBe('Next: Tomorrow 10:30\u00A0AM');
});
