import { FormError } from '../../../components/form/FormError';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Text } from '../../../components/Text';
import { useJoinWaitlist } from '../../../hooks/useWaitlist';

interface WaitlistFooterProps {
  sessionId: string;
  qty: number;
  disabled: boolean;
}

export function WaitlistFooter({ sessionId, qty, disabled }: WaitlistFooterProps) {
  const joinMutation = useJoinWaitlist(sessionId);

  return (
    <>
      <FormError error={joinMutation.error} />
      <Text variant="caption" color="textSecondary" align="center">
        Joining is free, and you can leave any time.
      </Text>
      <SubmitButton
        label="Join the waitlist"
        icon="account-clock-outline"
        offlineMessage="You’re offline. Connect to join."
        loading={joinMutation.isPending}
        disabled={disabled}
        onPress={() => joinMutation.mutate(qty)}
      />
    </>
  );
}
