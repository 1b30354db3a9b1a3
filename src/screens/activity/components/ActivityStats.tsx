import { differenceInMinutes } from 'date-fns';

import type { ActivityCard, Availability } from '../../../api';
import { StatTiles } from '../../../components/StatTiles';
import { settingDetails } from '../../../utils/activityLabels';
import { formatAgeRange, isPregnancyOnly } from '../../../utils/ages';
import { formatDuration } from '../../../utils/dates';

interface ActivityStatsProps {
  activity: ActivityCard;
}

export function ActivityStats({ activity }: ActivityStatsProps) {
  const setting = settingDetails[activity.setting];
  const ages = formatAgeRange(activity);

  return (
    <StatTiles
      stats={[
        isPregnancyOnly(activity)
          ? { icon: 'human-pregnant', label: 'For', value: ages }
          : { icon: 'human-child', label: 'Ages', value: ages },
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
