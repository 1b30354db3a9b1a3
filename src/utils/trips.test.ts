import { formatTripDates } from './trips';

test.each([
  ['2027-07-02', '2027-07-02', 'Jul 2'],
  ['2027-07-02', '2027-07-09', 'Jul 2–9'],
  ['2027-07-30', '2027-08-02', 'Jul 30–Aug 2'],
])('%s to %s reads %s', (fromDate, toDate, expectedText) => {
  expect(formatTripDates({ fromDate, toDate })).toBe(expectedText);
});
