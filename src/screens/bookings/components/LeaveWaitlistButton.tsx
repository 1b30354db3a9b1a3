import { useState } from 'react';

import type { WaitlistEntryDetail } from '../../../api';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveWaitlist } from '../../../hooks/useWaitlist';

interface LeaveWaitlistButtonProps {
  entry: WaitlistEntryDetail;
}

export function LeaveWaitlistButton({ entry }: LeaveWaitlistButtonProps) {
  const isOnline = useIsOnline();
  const leaveMutation = useLeaveWaitlist(entry.sessionId);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    leaveMutation.reset();
  }

  return (
    <>
      <Button
        label="Leave waitlist"
        variant="secondary"
        compact
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Leave this waitlist?"
        message={`If you join again for ${entry.activity.title}, you’ll start at the back of the line.`}
        confirmLabel="Yes, leave"
        cancelLabel="Keep waiting"
        destructive
        loading={leaveMutation.isPending}
        error={leaveMutation.error}
        onConfirm={() => leaveMutation.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
