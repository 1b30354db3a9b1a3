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
  providerId?: string;
  onOpenActions: (activity: ManagedActivity) => void;
}

export function ManagedActivityCard({
  activity,
  providerId,
  onOpenActions,
}: ManagedActivityCardProps) {
  const navigation = useNavigation();
  const { id, status, priceCents, currency, nextSessionStartsAt } = activity;
  const title = getActivityTitle(activity);

  if (activity.removedAt) {
    return <RemovedActivityCard activity={activity} />;
  }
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
        onPress={() => navigation.navigate('ActivityEditor', { activityId: id, providerId })}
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

/** It has no actions, because the server refuses every change to it. */
function RemovedActivityCard({ activity }: { activity: ManagedActivity }) {
  return (
    <Card padding={spacing.md}>
      <ActivityRow
        title={getActivityTitle(activity)}
        photoUrl={activity.photoUrl}
        badge={<StatusPill tone="error" icon="eye-off-outline" label="Removed by Puddlehop" />}
        caption="An editor removed it after a report. Upcoming bookings were canceled, and it can’t be restored."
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
