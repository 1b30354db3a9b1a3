import { useReviewSummary } from '../../hooks/useReviews';
import { ReportButton } from './ReportButton';

export function ReportActivityButton({ activityId }: { activityId: string }) {
  const isOwnActivity = useReviewSummary(activityId).data?.eligibility === 'ownActivity';

  if (isOwnActivity) {
    return null;
  }
  return (
    <ReportButton label="Report this activity" target={{ type: 'activity', id: activityId }} />
  );
}
