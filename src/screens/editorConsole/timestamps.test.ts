import { formatElapsedTime } from './timestamps';

test.each([
  ['2027-01-11T12:05:00Z', 'just now'],
  ['2027-01-11T11:59:01Z', 'just now'],
  ['2027-01-11T11:59:00Z', '1 minute ago'],
  ['2027-01-11T09:00:00Z', '3 hours ago'],
])('at noon, %s reads "%s"', (timestamp, expectedText) => {
  expect(formatElapsedTime(timestamp, new Date('2027-01-11T12:00:00Z'))).toBe(expectedText);
});
