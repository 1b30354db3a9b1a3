import { formatAvailability } from './availability';

const period = { startsAt: '2027-01-11T10:30:00-06:00', endsAt: '2027-01-11T17:00:00-06:00' };

test.each([
  ['session', 'Today 10:30 AM'],
  ['openNow', 'Open until 5:00 PM'],
  ['opensLater', 'Opens today 10:30 AM'],
  ['fullyBooked', 'Fully booked'],
  ['noDates', 'No upcoming dates'],
] as const)('availability of kind %s reads "%s"', (kind, expected) => {
  expect(formatAvailability({ kind, ...period }, new Date('2027-01-11T14:00:00Z'))).toBe(expected);
});
