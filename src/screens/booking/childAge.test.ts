import { formatChildLabel } from './childAge';

test.each([
  [2022, 3, 'Mia, 4'],
  [2026, 5, 'Mia, 8 mo'],
  [2024, null, 'Mia, 2'],
  [2027, null, 'Mia, under 1'],
])('a child born in %p, month %p, is labelled %p', (birthYear, birthMonth, expectedLabel) => {
  const child = { id: 'child-1', nickname: 'Mia', birthYear, birthMonth };

  expect(formatChildLabel(child, new Date(2027, 0, 11))).toBe(expectedLabel);
});
