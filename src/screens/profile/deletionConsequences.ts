import type { DeletionPreview } from '../../api';
import type { IconName } from '../../components/Icon';
import { formatCount } from '../../utils/text';

interface Consequence {
  icon: IconName;
  title: string;
  subtitle: string;
}

type DescribeCount = (count: number) => Consequence;

const describeCount = {
  childCount: (count) => ({
    icon: 'human-child',
    title: `Details of ${formatCount(count, 'child', 'children')}`,
    subtitle: 'Names and birth dates are deleted',
  }),
  ideaCount: (count) => ({
    icon: 'lightbulb-outline',
    title: formatCount(count, 'shared idea'),
    subtitle: 'Deleted, with any photos',
  }),
  savedActivityCount: (count) => ({
    icon: 'heart-outline',
    title: formatCount(count, 'saved activity', 'saved activities'),
    subtitle: 'Your list is deleted',
  }),
  transferredPlanCount: (count) => ({
    icon: 'account-group-outline',
    title: `${formatCount(count, 'plan', 'plans')} you organize`,
    subtitle: 'Handed to the longest-standing member',
  }),
  deletedPlanCount: (count) => ({
    icon: 'calendar-remove-outline',
    title: `${formatCount(count, 'plan', 'plans')} with no other members`,
    subtitle: 'Deleted with all ideas and comments',
  }),
  conversationCount: (count) => ({
    icon: 'message-outline',
    title: formatCount(count, 'conversation', 'conversations'),
    subtitle: 'Your messages are deleted for everyone',
  }),
  upcomingBookingCount: (count) => ({
    icon: 'ticket-confirmation-outline',
    title: formatCount(count, 'upcoming booking'),
    subtitle: 'Canceled, and any payment is refunded',
  }),
  customerBookingCount: (count) => ({
    icon: 'cash-refund',
    title: `${formatCount(count, 'booking')} for your sessions`,
    subtitle: 'Canceled, and the families are refunded',
  }),
  publishedActivityCount: (count) => ({
    icon: 'storefront-outline',
    title: formatCount(count, 'published activity', 'published activities'),
    subtitle: 'No longer listed for families',
  }),
} satisfies Partial<Record<keyof DeletionPreview, DescribeCount>>;

const profileConsequence: Consequence = {
  icon: 'account-outline',
  title: 'Your profile',
  subtitle: 'Your name, email and photos are deleted',
};

export function listConsequences(preview: DeletionPreview): Consequence[] {
  const countNames = Object.keys(describeCount) as (keyof typeof describeCount)[];
  const countedConsequences = countNames
    .filter((name) => preview[name] > 0)
    .map((name) => describeCount[name](preview[name]));
  return [profileConsequence, ...countedConsequences];
}
