import type { ActivityStatus, ManagedActivity } from '../../../api';
import type { IconName } from '../../../components/Icon';
import type { ActivityCommand } from '../../../hooks/useOwnListings';

interface CommandDetails {
  icon: IconName;
  label: string;
  consequence: string;
  successMessage: string;
  /** The list to show afterwards. Without it, the current list stays. */
  nextStatus?: ActivityStatus;
}

export const commandDetails: Record<ActivityCommand, CommandDetails> = {
  publish: {
    icon: 'rocket-launch-outline',
    label: 'Publish',
    consequence: 'Families will be able to find it right away.',
    successMessage: 'Published. Families can find it now.',
    nextStatus: 'published',
  },
  duplicate: {
    icon: 'content-copy',
    label: 'Duplicate',
    consequence: 'You’ll get a draft with the same details, without sessions or ratings.',
    successMessage: 'Copied to your drafts.',
    nextStatus: 'draft',
  },
  unpublish: {
    icon: 'eye-off-outline',
    label: 'Unpublish',
    consequence: 'Families won’t see it. It stays in your drafts until you publish it again.',
    successMessage: 'Moved to your drafts.',
    nextStatus: 'draft',
  },
  archive: {
    icon: 'archive-outline',
    label: 'Archive',
    consequence: 'Families won’t see it. You can restore it any time.',
    successMessage: 'Moved to your archive.',
  },
  restore: {
    icon: 'restore',
    label: 'Restore',
    consequence: 'It returns to your drafts, where you can check it before you publish.',
    successMessage: 'Restored to your drafts.',
    nextStatus: 'draft',
  },
  delete: {
    icon: 'trash-can-outline',
    label: 'Delete draft',
    consequence: 'The draft and its sessions are deleted. This can’t be undone.',
    successMessage: 'Draft deleted.',
  },
};

const commandsByStatus: Record<ActivityStatus, ActivityCommand[]> = {
  published: ['duplicate', 'unpublish', 'archive'],
  draft: ['publish', 'duplicate', 'archive'],
  archived: ['restore', 'duplicate'],
};

export function listCommands({ status, isDeletable }: ManagedActivity): ActivityCommand[] {
  return isDeletable ? [...commandsByStatus[status], 'delete'] : commandsByStatus[status];
}
