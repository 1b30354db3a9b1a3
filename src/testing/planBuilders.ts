import type { PlanDetail, PlanItemDetail, PlanMemberProfile } from '../api';
import { buildUser } from './accountBuilders';
import { buildActivityCard } from './builders';

export function buildMember(overrides: Partial<PlanMemberProfile> = {}): PlanMemberProfile {
  return { id: 'priya', displayName: 'Priya Raman', avatarUrl: null, role: 'member', ...overrides };
}

export function buildPlanItem(overrides: Partial<PlanItemDetail> = {}): PlanItemDetail {
  const activity = buildActivityCard({ title: 'Clay Club', priceCents: 1200 });
  return {
    id: 'item-1',
    planId: 'plan-1',
    activityId: activity.id,
    activity,
    session: null,
    isSessionCancelled: false,
    authorId: 'priya',
    comment: null,
    votes: [],
    bookedMemberIds: [],
    hasBooked: false,
    isBookingShared: false,
    canRemove: true,
    ...overrides,
  };
}

/** Owned by `buildUser()`, with Priya as a member and one proposal. */
export function buildPlan(overrides: Partial<PlanDetail> = {}): PlanDetail {
  const { id, displayName } = buildUser();
  return {
    id: 'plan-1',
    ownerId: id,
    title: 'Play date',
    date: null,
    coverPhotoUrl: null,
    members: [buildMember({ id, displayName, role: 'owner' }), buildMember()],
    itemCount: 1,
    inviteCode: '7G2K-M9QX-4TBD',
    inviteUrl: 'http://api.test/links/invites/7G2K-M9QX-4TBD',
    items: [buildPlanItem()],
    topItemId: null,
    latestComments: [],
    commentCount: 0,
    ...overrides,
  };
}
