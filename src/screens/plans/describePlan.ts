import { format, isSameYear, isToday, parseISO } from 'date-fns';

import type { PlanItemDetail, PlanMemberProfile } from '../../api';
import { formatDate } from '../../utils/dates';
import { formatPrice } from '../../utils/price';
import { formatList, joinDetails } from '../../utils/text';
import { formatVenueTime, getVenueDate } from '../../utils/venueTime';

const MAX_BOOKER_NAME_COUNT = 3;

/** "Saturday, January 16", with the year unless it is the current one. */
export function formatPlanDate(isoDate: string | null, now = new Date()): string {
  if (!isoDate) {
    return 'No date yet';
  }
  const pattern = isSameYear(parseISO(isoDate), now) ? 'EEEE, MMMM d' : 'EEEE, MMMM d, yyyy';
  return formatDate(isoDate, pattern);
}

/** "8:52 AM" today and "Jan 9, 8:52 AM" before, in the phone's time zone. */
export function formatCommentTime(timestamp: string): string {
  return format(timestamp, isToday(timestamp) ? 'h:mm a' : 'MMM d, h:mm a');
}

export function getProposalTitle({ activity }: PlanItemDetail): string {
  return activity?.title ?? 'No longer listed';
}

/** "10:30 AM · $12". A day other than `planDate` is added on a line above. */
export function describeProposal(item: PlanItemDetail, planDate: string | null): string {
  const { activity, session, isSessionCancelled } = item;
  const price = activity && formatPrice(activity.priceCents, activity.currency);
  if (isSessionCancelled) {
    return joinDetails('Session canceled', price);
  }
  if (!session) {
    return joinDetails(price);
  }
  const date = getVenueDate(session.startsAt);
  const timeAndPrice = joinDetails(formatVenueTime(session.startsAt), price);
  return date === planDate ? timeAndPrice : `${formatDate(date)}\n${timeAndPrice}`;
}

/** The members with `memberIds`, in that order. */
export function findMembers(members: PlanMemberProfile[], memberIds: string[]) {
  return memberIds.flatMap((memberId) => members.find(({ id }) => id === memberId) ?? []);
}

/** "Priya has booked", "You and Dan have booked", "You, Dan and 2 others have booked". */
export function describeBookers(bookers: PlanMemberProfile[], userId: string | null): string {
  const otherNames = bookers
    .filter(({ id }) => id !== userId)
    .map(({ displayName }) => displayName.split(' ')[0] ?? displayName);
  const includesUser = otherNames.length < bookers.length;
  const names = includesUser ? ['You', ...otherNames] : otherNames;
  const subjects =
    names.length > MAX_BOOKER_NAME_COUNT
      ? [...names.slice(0, 2), `${names.length - 2} others`]
      : names;
  return `${formatList(subjects)} ${names.length === 1 && !includesUser ? 'has' : 'have'} booked`;
}
