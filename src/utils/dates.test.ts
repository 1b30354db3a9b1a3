import { formatDate, formatDuration, formatRelativeDate, formatTimeOfDay } from './dates';

test('a date-only value keeps its day', () => {
  expect(formatDate('2027-07-02')).toBe('Fri, Jul 2');
});

test.each([
  ['2027-12-31', 'Today'],
  ['2028-01-01', 'Tomorrow'],
  ['2028-01-02', 'Sun, Jan 2'],
])('on 31 December, %s reads %s', (isoDate, expected) => {
  expect(formatRelativeDate(isoDate, '2027-12-31')).toBe(expected);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['14:30:00', '2:30 PM'],
])('the time %s reads %s', (isoTime, expected) => {
  expect(formatTimeOfDay(isoTime)).toBe(expected);
});

test.each([
  [90, '90 min'],
  [120, '2 hr'],
  [150, '2 hr 30 min'],
])('%i minutes read %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});
