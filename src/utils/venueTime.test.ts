import { formatVenueDateTime, formatVenueTime, formatVenueTimeRange } from './venueTime';

test.each(['2027-03-23T10:00:00Z', '2027-03-30T10:00:00+01:00'])(
  'a London session at %s reads 10:00 on either side of the clock change',
  (timestamp) => {
    expect(formatVenueTime(timestamp)).toBe('10:00 AM');
  },
);

test.each([
  ['2027-01-10T20:30:00-06:00', 'Today 8:30 PM'],
  ['2027-01-11T10:30:00-06:00', 'Tomorrow 10:30 AM'],
  ['2027-01-11T15:00:00+09:00', 'Today 3:00 PM'],
  ['2027-01-16T10:30:00-06:00', 'Sat, Jan 16 · 10:30 AM'],
])('%s takes "today" from the venue’s date', (timestamp, expected) => {
  expect(formatVenueDateTime(timestamp, new Date('2027-01-11T01:00:00Z'))).toBe(expected);
});

test.each([
  ['11:30', '10:30–11:30 AM'],
  ['13:00', '10:30 AM–1:00 PM'],
])('a range that ends at %s reads %s', (endTime, expected) => {
  expect(formatVenueTimeRange('2027-01-16T10:30:00-06:00', `2027-01-16T${endTime}:00-06:00`)).toBe(
    expected,
  );
});
