import { useEffect, useEffectEvent } from 'react';

import { useShowToast } from '../../../components/Toast';
import { openPaymentBrowser } from '../../../services/paymentBrowser';
import { PaymentWait } from './PaymentWait';

interface PaymentApprovalProps {
  approvalUrl: string;
  /** Called when the browser has closed or failed to open. */
  onClose: () => void;
}

export function PaymentApproval({ approvalUrl, onClose }: PaymentApprovalProps) {
  const showToast = useShowToast();
  const openApproval = useEffectEvent((url: string) => {
    openPaymentBrowser(url)
      .catch(() => showToast('We couldn’t open PayPal.', 'error'))
      .finally(onClose);
  });

  useEffect(() => openApproval(approvalUrl), [approvalUrl]);

  return (
    <PaymentWait
      title="Waiting for PayPal"
      message="Approve the payment there, and you’ll come straight back."
    />
  );
}
