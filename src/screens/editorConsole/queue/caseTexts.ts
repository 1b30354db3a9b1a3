import type { ModeratedUser, QueueItem, ReportTargetType } from '../../../api';
import { joinDetails } from '../../../utils/text';
import type { Confirmation } from '../components/useConfirmation';

const POST_REMOVAL = 'Only its author will see it, marked as removed. This can’t be undone.';

const removalConsequences: Record<Exclude<ReportTargetType, 'user'>, string> = {
  review: `It won’t count toward the rating. ${POST_REMOVAL}`,
  tip: POST_REMOVAL,
  idea: POST_REMOVAL,
  activity:
    'It leaves Puddlehop for good. Its upcoming sessions are canceled, and families who booked them are refunded.',
  message: 'Its text is replaced with a notice for everyone in the chat. This can’t be undone.',
  planComment: 'It’s deleted for everyone in the plan. This can’t be undone.',
};

export function getAuthorName({ content }: QueueItem): string {
  return content.author?.displayName ?? 'a deleted account';
}

export function getCaseTitle(item: QueueItem): string {
  const { activityTitle } = item.content;
  const titles: Record<ReportTargetType, string> = {
    review: `Review of ${activityTitle}`,
    tip: `Tip on ${activityTitle}`,
    idea: activityTitle ? `Idea about ${activityTitle}` : 'Idea',
    activity: activityTitle || 'Untitled activity',
    message: 'Chat message',
    planComment: 'Plan comment',
    user: getAuthorName(item),
  };
  return titles[item.targetType];
}

/** Whose it is, and the most frequent reason. */
export function getCaseSummary(item: QueueItem): string {
  const kindLabels: Partial<Record<ReportTargetType, string>> = {
    activity: 'Activity',
    user: 'Profile',
  };
  return joinDetails(
    kindLabels[item.targetType] ?? `By ${getAuthorName(item)}`,
    item.reasons[0]?.reason,
  );
}

export function buildSuspensionConfirmation({
  id,
  displayName,
}: Pick<ModeratedUser, 'id' | 'displayName'>): Confirmation {
  return {
    command: 'suspendUser',
    targetId: id,
    title: `Suspend ${displayName}?`,
    message:
      'They can’t use their account until you restore it. If they run a business, its activities are taken down and families’ upcoming bookings are canceled and refunded. Their reviews and ideas stay up unless you remove them too.',
    confirmLabel: 'Suspend',
    successMessage: `${displayName} is suspended`,
    destructive: true,
  };
}

export function buildRemovalConfirmation(item: QueueItem): Confirmation {
  const { id, targetType } = item;
  if (targetType === 'user') {
    // Removing a user suspends the account and also closes the case.
    return {
      ...buildSuspensionConfirmation({ id, displayName: getAuthorName(item) }),
      command: 'removeItem',
    };
  }
  return {
    command: 'removeItem',
    targetId: id,
    title: `Remove this ${targetType === 'planComment' ? 'comment' : targetType}?`,
    message: removalConsequences[targetType],
    confirmLabel: 'Remove',
    successMessage: 'Removed',
    destructive: true,
  };
}
