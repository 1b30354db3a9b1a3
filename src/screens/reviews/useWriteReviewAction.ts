import type { ReviewKind, ReviewSummary } from '../../api';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';

/** The button that opens the composer; undefined for the activity's own provider. */
export function useWriteReviewAction(
  activityId: string,
  summary: ReviewSummary | undefined,
  kind: ReviewKind = 'review',
) {
  const requireSignIn = useRequireSignIn();

  if (summary?.eligibility === 'ownActivity') {
    return undefined;
  }
  return {
    label: `Write a ${kind}`,
    onPress: () => requireSignIn({ name: 'ReviewComposer', params: { activityId, kind } }),
  };
}
