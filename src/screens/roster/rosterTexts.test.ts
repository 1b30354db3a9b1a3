import { buildRoster, buildRosterEntry } from '../../testing/rosterBuilders';
import { describeCancellation, describeParty, findEntries } from './rosterTexts';

test.each([
  [{}, 'Mateo, 4 and Luz, 14 mo'],
  [{ qty: 3 }, 'Mateo, 4 and Luz, 14 mo · 3 seats'],
  [{ children: [] }, '2 seats'],
])('a party with %j reads "%s"', (overrides, expectedText) => {
  expect(describeParty(buildRosterEntry(overrides))).toBe(expectedText);
});

test.each([
  ['SOFIA ', 1],
  ['luz rey', 1],
  ['okafor', 0],
])('the search text "%s" finds %d', (searchText, expectedCount) => {
  expect(findEntries([buildRosterEntry()], searchText)).toHaveLength(expectedCount);
});

test.each([
  [{}, 'We’ll tell 1 family and refund $24.00 in full.'],
  [{ paidTotals: [] }, 'cancel their free bookings'],
  [{ heldSeatCount: 2 }, 'release 2 seats on hold'],
  [{ familyCount: 0 }, 'No family has a confirmed booking.'],
])('a cancellation with %j says "%s"', (overrides, expectedText) => {
  expect(describeCancellation(buildRoster(overrides))).toContain(expectedText);
});
