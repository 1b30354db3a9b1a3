import { formatAgeLabel, formatAgeRange } from './ages';

test.each([
  [24, 83, '2–6 years', 'Ages 2–6'],
  [0, 47, '0–3 years', 'Ages 0–3'],
  [36, 47, '3 years', 'Age 3'],
  [0, 11, '0–11 months', '0–11 months'],
  [6, 18, '6–18 months', '6–18 months'],
  [6, 47, '6 months–3 years', '6 months–3 years'],
  [96, 215, '8+ years', 'Ages 8+'],
  [0, 215, 'All ages', 'All ages'],
])('%i to %i months reads "%s"', (ageMinMonths, ageMaxMonths, expectedRange, expectedLabel) => {
  const range = { ageMinMonths, ageMaxMonths, participants: ['child'] };

  expect(formatAgeRange(range)).toBe(expectedRange);
  expect(formatAgeLabel(range)).toBe(expectedLabel);
});

test('a pregnancy-only activity shows no ages', () => {
  expect(formatAgeRange({ ageMinMonths: 0, ageMaxMonths: 11, participants: ['pregnancy'] })).toBe(
    'Pregnancy',
  );
});
