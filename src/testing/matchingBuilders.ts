import type { ChildFit, ChildProfile, PartyMatch } from '../api';
import { buildActivityCard } from './builders';

export const MIA: ChildProfile = { id: 'mia', nickname: 'Mia', birthYear: 2022, birthMonth: 5 };
export const LEO: ChildProfile = { id: 'leo', nickname: 'Leo', birthYear: 2024, birthMonth: 9 };

export function buildChildFit(overrides: Partial<ChildFit> = {}): ChildFit {
  return {
    childId: MIA.id,
    nickname: MIA.nickname,
    status: 'fits',
    oldEnoughOn: null,
    isBirthMonthKnown: true,
    ...overrides,
  };
}

export function buildPartyMatch(overrides: Partial<PartyMatch> = {}): PartyMatch {
  return {
    activity: buildActivityCard({
      availability: {
        kind: 'session',
        sessionId: 'session-1',
        startsAt: '2027-01-11T10:30:00-06:00',
        endsAt: '2027-01-11T11:30:00-06:00',
      },
    }),
    isBookable: true,
    ticketCount: 2,
    ticketCovers: 'One child and one adult',
    totalCents: 2400,
    ...overrides,
  };
}
