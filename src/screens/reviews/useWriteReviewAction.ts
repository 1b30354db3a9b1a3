import type { ReviewSummary } from '../../api';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';

/** The button that opens the composer; undefined for the activity's own provider. */
export function useWriteReviewAction(activityId: string, summary: ReviewSummary | undefined) {
  const requireSignIn = useRequireSignIn();

  if (summary?.eligibility === 'ownActivity') {
    return undefined;
  }
  return {
    label: 'Write a review',
    onPress: () => requireSignIn({ name: 'ReviewComposer', params: { activityId } }),
  };
}
