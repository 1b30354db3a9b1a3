import type { ManagedActivity, ManagedSession } from '../api';

export function buildManagedActivity(overrides: Partial<ManagedActivity> = {}): ManagedActivity {
  return {
    id: 'activity-1',
    providerId: 'provider-1',
    status: 'draft',
    title: 'Little Dino Diggers',
    description: 'Dig for fossils.',
    category: 'science',
    participants: ['toddler'],
    ageMin: 2,
    ageMax: 3,
    ageMinMonths: 24,
    ageMaxMonths: 47,
    priceCents: 1200,
    currency: 'USD',
    ticketCovers: '',
    ticketUnit: 'child',
    setting: 'indoor',
    amenities: ['babyChange'],
    lat: 41.92,
    lng: -87.65,
    address: '2200 N Halsted St',
    timeZone: 'America/Chicago',
    photoUrl: 'https://api.test/media/card.jpg',
    photoUrls: ['https://api.test/media/full.jpg'],
    openingHours: [],
    ratingAvg: 0,
    ratingCount: 0,
    createdAt: '2027-01-04T12:00:00Z',
    missingFields: [],
    isDeletable: true,
    upcomingSessionCount: 0,
    nextSessionStartsAt: null,
    ...overrides,
  };
}

export function buildManagedSession(overrides: Partial<ManagedSession> = {}): ManagedSession {
  return {
    id: 'session-1',
    activityId: 'activity-1',
    startsAt: '2030-03-19T10:00:00-05:00',
    endsAt: '2030-03-19T11:00:00-05:00',
    capacity: 12,
    booked: 0,
    seatsLeft: 12,
    seriesId: 'series-1',
    activityTitle: 'Little Dino Diggers',
    photoUrl: null,
    timeZone: 'America/Chicago',
    isEditable: true,
    waitlistLength: 0,
    ...overrides,
  };
}
