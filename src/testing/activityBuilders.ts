import type { ActivityDetail, ProviderProfile, SessionSummary } from '../api';
import { buildActivityCard } from './builders';

export function buildProvider(overrides: Partial<ProviderProfile> = {}): ProviderProfile {
  return {
    id: 'provider-1',
    name: 'Fossil Friends Museum',
    description: 'A small natural history museum.',
    phone: null,
    website: null,
    verified: true,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<SessionSummary> = {}): SessionSummary {
  return {
    id: 'session-1',
    activityId: 'activity-1',
    startsAt: '2099-03-24T10:00:00+09:00',
    endsAt: '2099-03-24T11:00:00+09:00',
    capacity: 10,
    booked: 2,
    seatsLeft: 8,
    ...overrides,
  };
}

export function buildActivityDetail(overrides: Partial<ActivityDetail> = {}): ActivityDetail {
  const card = buildActivityCard();
  const provider = buildProvider();
  const { startsAt, endsAt } = buildSession();
  return {
    ...card,
    availability: { kind: 'session', startsAt, endsAt },
    status: 'published',
    providerId: provider.id,
    provider,
    description: 'Brush the sand off real fossils.',
    address: '2001 N Clark St, Chicago, IL 60614',
    timeZone: 'Asia/Tokyo',
    url: null,
    photoUrls: [card.photoUrl],
    openingHours: [],
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}
