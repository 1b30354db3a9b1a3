import { Notice } from '../../../components/Notice';

export function VerificationNotice() {
  return (
    <Notice
      icon="shield-check-outline"
      title="Payouts start once you’re verified"
      message="Our team reviews every new business. Until then, your balance is kept for you and keeps growing."
    />
  );
}
