import { useNavigation } from '@react-navigation/native';

import type { ManagedActivity } from '../../../api';
import { ActivityRow } from '../../../components/activity/ActivityRow';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { StatusPill } from '../../../components/StatusPill';
import { spacing } from '../../../theme';
import { formatPrice } from '../../../utils/price';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatVenueDay } from '../../../utils/venueTime';
import { describeSchedule, getActivityTitle, listMissingDetails } from './activityTexts';

interface ManagedActivityCardProps {
  activity: ManagedActivity;
  onOpenActions: (activity: ManagedActivity) => void;
}

export function ManagedActivityCard({ activity, onOpenActions }: ManagedActivityCardProps) {
  const navigation = useNavigation();
  const { id, status, priceCents, currency, nextSessionStartsAt } = activity;
  const title = getActivityTitle(activity);

  return (
    <Card padding={spacing.md}>
      <ActivityRow
        title={title}
        photoUrl={activity.photoUrl}
        subtitle={joinDetails(formatPrice(priceCents, currency), describeSchedule(activity))}
        caption={
          status === 'published' && nextSessionStartsAt
            ? `Next: ${formatVenueDay(nextSessionStartsAt)}`
            : undefined
        }
        badge={status === 'draft' && <ReadinessPill activity={activity} />}
        onPress={() => navigation.navigate('ActivityEditor', { activityId: id })}
        trailing={
          <IconButton
            icon="dots-horizontal"
            label={`Actions for ${title}`}
            variant="plain"
            size={32}
            onPress={() => onOpenActions(activity)}
          />
        }
      />
    </Card>
  );
}

function ReadinessPill({ activity }: { activity: ManagedActivity }) {
  const missingCount = listMissingDetails(activity).length;

  return missingCount > 0 ? (
    <StatusPill tone="warning" label={`${formatCount(missingCount, 'detail')} to add`} />
  ) : (
    <StatusPill tone="success" label="Ready to publish" />
  );
}
