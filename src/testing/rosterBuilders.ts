import type { CurrencyEarnings, Earnings, Roster, RosterEntry } from '../api';
import { buildManagedSession } from './listingBuilders';

export function buildRosterEntry(overrides: Partial<RosterEntry> = {}): RosterEntry {
  return {
    bookingId: 'booking-1',
    family: { id: 'family-1', displayName: 'Sofía Reyes', avatarUrl: null },
    qty: 2,
    children: [
      { nickname: 'Mateo', ageMonths: 53 },
      { nickname: 'Luz', ageMonths: 14 },
    ],
    phone: '(312) 555-0142',
    note: 'Peanut allergy.',
    checkedInAt: null,
    ...overrides,
  };
}

export function buildRoster(overrides: Partial<Roster> = {}): Roster {
  return {
    session: buildManagedSession({ booked: 2, seatsLeft: 10 }),
    entries: [buildRosterEntry()],
    familyCount: 1,
    heldSeatCount: 0,
    paidTotals: [{ currency: 'USD', cents: 2400 }],
    ...overrides,
  };
}

export function buildCurrencyEarnings(overrides: Partial<CurrencyEarnings> = {}): CurrencyEarnings {
  return {
    currency: 'USD',
    owedCents: 6000,
    upcomingCents: 1200,
    paidOutCents: 9000,
    days: [{ date: '2027-01-11', netCents: 2400 }],
    netCents: 2400,
    changePercent: 12,
    ...overrides,
  };
}

export function buildEarnings(overrides: Partial<Earnings> = {}): Earnings {
  return { isVerified: true, currencies: [buildCurrencyEarnings()], ...overrides };
}
