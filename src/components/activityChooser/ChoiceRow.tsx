import type { ActivityCard } from '../../api';
import { ActivityRow } from '../activity/ActivityRow';
import { StatusPill } from '../StatusPill';

interface ChoiceRowProps {
  activity: ActivityCard;
  subtitle: string;
  caption: string;
  isAdded?: boolean;
  onChoose: (activity: ActivityCard) => void;
}

export function ChoiceRow({ activity, isAdded, onChoose, ...textProps }: ChoiceRowProps) {
  return (
    <ActivityRow
      title={activity.title}
      photoUrl={activity.photoUrl}
      {...textProps}
      trailing={isAdded && <StatusPill tone="success" icon="check" label="Added" />}
      onPress={isAdded ? undefined : () => onChoose(activity)}
    />
  );
}
