import type { ReactNode } from 'react';

import type { ActivityCard } from '../../api';
import { ActivityRow } from '../activity/ActivityRow';
import { StatusPill } from '../StatusPill';

interface ChoiceRowProps {
  activity: ActivityCard;
  subtitle: string;
  caption: string;
  badge?: ReactNode;
  isAdded?: boolean;
  onChoose: (activity: ActivityCard) => void;
}

export function ChoiceRow({ activity, isAdded, onChoose, ...rowProps }: ChoiceRowProps) {
  return (
    <ActivityRow
      title={activity.title}
      photoUrl={activity.photoUrl}
      {...rowProps}
      trailing={isAdded && <StatusPill tone="success" icon="check" label="Added" />}
      onPress={isAdded ? undefined : () => onChoose(activity)}
    />
  );
}
