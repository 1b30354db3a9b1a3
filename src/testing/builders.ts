import type { ActivityCard, BestOfListDetail, CampaignDetail } from '../api';

export function buildActivityCard(overrides: Partial<ActivityCard> = {}): ActivityCard {
  return {
    id: 'activity-1',
    title: 'Little Dino Diggers',
    category: 'museums',
    participants: ['toddler', 'child'],
    ageMin: 2,
    ageMax: 6,
    ageMinMonths: 24,
    ageMaxMonths: 83,
    priceCents: 1200,
    currency: 'USD',
    setting: 'indoor',
    amenities: ['babyChange'],
    lat: 41.92,
    lng: -87.64,
    photoUrl: 'http://api.test/media/dinosaur.jpg',
    ratingAvg: 4.9,
    ratingCount: 128,
    distanceKm: 1.3,
    availability: { kind: 'noDates' },
    ...overrides,
  };
}

export function buildBestOfList(overrides: Partial<BestOfListDetail> = {}): BestOfListDetail {
  return {
    id: 'list-1',
    title: 'Best of Chicago',
    description: 'Our favorite days out.',
    activityCount: 1,
    activities: [buildActivityCard()],
    ...overrides,
  };
}

export function buildCampaign(overrides: Partial<CampaignDetail> = {}): CampaignDetail {
  return {
    id: 'campaign-1',
    title: 'Winter wonders',
    description: 'Warm ideas for cold days.',
    imageUrl: 'http://api.test/media/winter.jpg',
    startsOn: '2027-01-01',
    endsOn: '2027-01-31',
    activityCount: 1,
    activities: [buildActivityCard()],
    ...overrides,
  };
}
