import type { WindowState } from '../../../api';
import { IconButton } from '../../../components/IconButton';
import { StatusPill } from '../../../components/StatusPill';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Tone } from '../../../theme';

interface DeleteButtonProps {
  title: string;
  onPress: () => void;
}

const stateDetails: Record<WindowState, { label: string; tone: Tone }> = {
  live: { label: 'Live', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function WindowStatePill({ state }: { state: WindowState }) {
  return <StatusPill {...stateDetails[state]} />;
}

export function DeleteButton({ title, onPress }: DeleteButtonProps) {
  const isOnline = useIsOnline();

  return (
    <IconButton
      icon="trash-can-outline"
      label={`Delete ${title}`}
      variant="plain"
      size={32}
      disabled={!isOnline}
      onPress={onPress}
    />
  );
}
