import type { SessionPeriod } from '../../../api';
import { SegmentedControl } from '../../../components/SegmentedControl';

interface PeriodControlProps {
  value: SessionPeriod;
  onChange: (period: SessionPeriod) => void;
}

const periodOptions = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function PeriodControl(controlProps: PeriodControlProps) {
  return <SegmentedControl label="Period" options={periodOptions} {...controlProps} />;
}
