import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useOpenSignIn } from '../../hooks/useRequireSignIn';
import { useReviewSummary } from '../../hooks/useReviews';
import { Button } from '../Button';
import { ReportReasonSheet } from './ReportReasonSheet';

export function ReportActivityButton({ activityId }: { activityId: string }) {
  const { isSignedIn } = useAuth();
  const openSignIn = useOpenSignIn();
  const isOwnActivity = useReviewSummary(activityId).data?.eligibility === 'ownActivity';
  const [isOpen, setIsOpen] = useState(false);

  if (isOwnActivity) {
    return null;
  }
  return (
    <>
      <Button
        compact
        variant="link"
        icon="flag-outline"
        label="Report this activity"
        onPress={() => (isSignedIn ? setIsOpen(true) : openSignIn())}
      />
      {isOpen && (
        <ReportReasonSheet
          target={{ type: 'activity', id: activityId }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
