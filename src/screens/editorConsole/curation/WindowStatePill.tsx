import type { WindowState } from '../../../api';
import { StatusPill } from '../../../components/StatusPill';
import type { Tone } from '../../../theme';

const stateDetails: Record<WindowState, { label: string; tone: Tone }> = {
  live: { label: 'Live', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export function WindowStatePill({ state }: { state: WindowState }) {
  return <StatusPill {...stateDetails[state]} />;
}
