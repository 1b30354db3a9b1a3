import type { WaitlistEntryDetail } from '../../../api';
import { ConfirmButton } from '../../../components/ConfirmButton';
import { useLeaveWaitlist } from '../../../hooks/useWaitlist';

interface LeaveWaitlistButtonProps {
  entry: WaitlistEntryDetail;
}

export function LeaveWaitlistButton({ entry }: LeaveWaitlistButtonProps) {
  const leaveMutation = useLeaveWaitlist(entry.sessionId);

  return (
    <ConfirmButton
      label="Leave waitlist"
      variant="secondary"
      compact
      dialog={{
        title: 'Leave this waitlist?',
        message: `If you join again for ${entry.activity.title}, you’ll start at the back of the line.`,
        confirmLabel: 'Yes, leave',
        cancelLabel: 'Keep waiting',
      }}
      mutation={leaveMutation}
    />
  );
}
