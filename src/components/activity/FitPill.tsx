import type { FamilyFit } from '../../api';
import { summarizeFit } from '../../utils/fit';
import { StatusPill } from '../StatusPill';

interface FitPillProps {
  fit: FamilyFit | null | undefined;
}

/** Which of the user's children an activity suits, or when one will be old enough. */
export function FitPill({ fit }: FitPillProps) {
  const summary = summarizeFit(fit);

  if (!summary) {
    return null;
  }
  return summary.isMatch ? (
    <StatusPill label={summary.label} tone="success" icon="check" />
  ) : (
    <StatusPill label={summary.label} icon="sprout-outline" />
  );
}
