import { differenceInMinutes } from 'date-fns';

import type { ActivityCard, Availability } from '../../../api';
import { StatTiles } from '../../../components/StatTiles';
import { formatAgeRange } from '../../../utils/ages';
import { formatDuration } from '../../../utils/dates';
import { settingDetails } from '../../../utils/activityLabels';

interface ActivityStatsProps {
  activity: ActivityCard;
}

export function ActivityStats({ activity }: ActivityStatsProps) {
  const setting = settingDetails[activity.setting];

  return (
    <StatTiles
      stats={[
        { icon: 'human-child', label: 'Ages', value: formatAgeRange(activity) },
        { icon: 'clock-outline', label: 'Length', value: formatLength(activity.availability) },
        { icon: setting.icon, label: 'Setting', value: setting.label },
      ]}
    />
  );
}

function formatLength({ kind, startsAt, endsAt }: Availability): string {
  if (kind === 'openNow' || kind === 'opensLater') {
    return 'Drop in';
  }
  return startsAt && endsAt ? formatDuration(differenceInMinutes(endsAt, startsAt)) : 'Not listed';
}
