import { FormError } from '../../../components/form/FormError';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useJoinWaitlist } from '../../../hooks/useWaitlist';
import { FooterHint } from './FooterHint';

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
      <FooterHint>Joining is free, and you can leave any time.</FooterHint>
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
