import type { IdeaDetail, ReviewDetail, ReviewSummary } from '../api';

const POST = {
  userId: 'author-1',
  author: { id: 'author-1', displayName: 'Priya', avatarUrl: null },
  photoUrls: [],
  thumbnailUrls: [],
  hidden: false,
  visibility: 'visible',
  createdAt: '2020-01-09T12:00:00Z',
  editedAt: null,
} satisfies Partial<ReviewDetail>;

export function buildReview(overrides: Partial<ReviewDetail> = {}): ReviewDetail {
  return {
    ...POST,
    id: 'review-1',
    activityId: 'activity-1',
    kind: 'review',
    rating: 5,
    text: 'Kind guides and lots of room.',
    amenityAnswers: [],
    attended: false,
    ...overrides,
  };
}

export function buildReviewSummary(overrides: Partial<ReviewSummary> = {}): ReviewSummary {
  return {
    ratingAvg: 0,
    ratingCount: 0,
    tipCount: 0,
    histogram: [],
    amenities: [],
    confirmingFamilyCount: 0,
    ownReview: null,
    canReview: true,
    eligibility: 'allowed',
    attendedAt: null,
    ...overrides,
  };
}

export function buildIdea(overrides: Partial<IdeaDetail> = {}): IdeaDetail {
  return {
    ...POST,
    id: 'idea-1',
    text: 'Freeze toy dinosaurs and dig them out.',
    audience: 'nearby',
    cityLabel: 'Evanston, IL',
    activity: null,
    ...overrides,
  };
}
