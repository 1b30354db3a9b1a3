import type { RootScreenProps } from '../../navigation/types';
import { PaymentApproval } from './components/PaymentApproval';
import { PaymentResult } from './components/PaymentResult';

export function PaymentScreen({ navigation, route }: RootScreenProps<'Payment'>) {
  const { bookingId, approvalUrl } = route.params;

  return approvalUrl ? (
    <PaymentApproval
      approvalUrl={approvalUrl}
      onClose={() => navigation.setParams({ approvalUrl: null })}
    />
  ) : (
    <PaymentResult bookingId={bookingId} />
  );
}
