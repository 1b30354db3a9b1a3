import type { Roster, RosterChild, RosterEntry } from '../../api';
import { formatAmount } from '../../utils/price';
import { formatCount, formatList, joinDetails } from '../../utils/text';

const MIN_AGE_SHOWN_IN_YEARS = 24;

export function getFamilyName({ family }: RosterEntry): string {
  return family?.displayName ?? 'Former member';
}

export function formatFamilyCount(count: number): string {
  return formatCount(count, 'family', 'families');
}

function formatChild({ nickname, ageMonths }: RosterChild): string {
  const age = ageMonths < MIN_AGE_SHOWN_IN_YEARS ? `${ageMonths} mo` : Math.floor(ageMonths / 12);
  return `${nickname}, ${age}`;
}

/** "Ada, 5 and Obi, 3", with the seats where the children do not account for them. */
export function describeParty({ children, qty }: RosterEntry): string {
  return joinDetails(
    formatList(children.map(formatChild)),
    children.length !== qty && formatCount(qty, 'seat'),
  );
}

export function describeCancellation({ familyCount, paidTotals, heldSeatCount }: Roster): string {
  const refunds = formatList(
    paidTotals.map(({ cents, currency }) => formatAmount(cents, currency)),
  );
  const notice =
    familyCount > 0
      ? `We’ll tell ${formatFamilyCount(familyCount)} and ${refunds ? `refund ${refunds} in full` : 'cancel their free bookings'}.`
      : 'No family has a confirmed booking.';
  const holds =
    heldSeatCount > 0 &&
    `We’ll release ${formatCount(heldSeatCount, 'seat')} on hold, and refund any payment that goes through.`;
  return [notice, holds, 'This can’t be undone.'].filter(Boolean).join(' ');
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('’', "'")
    .toLowerCase();
}

/** The entries whose family or children match each word, whatever its case and accents. */
export function findEntries(entries: RosterEntry[], searchText: string): RosterEntry[] {
  const words = foldText(searchText).split(/\s+/);
  return entries.filter((entry) => {
    const names = [getFamilyName(entry), ...entry.children.map((child) => child.nickname)];
    const foldedNames = foldText(names.join(' '));
    return words.every((word) => foldedNames.includes(word));
  });
}
