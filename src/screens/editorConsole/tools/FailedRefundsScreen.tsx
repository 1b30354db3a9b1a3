import { View } from 'react-native';

import type { FailedRefund } from '../../../api';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFailedRefunds } from '../../../hooks/useEditorConsole';
import { stateImages } from '../../../theme';
import { CommandButton, CommandRow, OFFLINE_MESSAGE } from '../components/CommandButton';
import { ConsoleCard, ConsoleCardsSkeleton } from '../components/ConsoleCard';
import { FactRow, InsetPanel } from '../components/InsetPanel';
import {
  type Confirmation,
  type RequestConfirmation,
  useConfirmation,
} from '../components/useConfirmation';
import { formatTimestamp } from '../timestamps';

interface RefundCardProps {
  refund: FailedRefund;
  onConfirm: RequestConfirmation;
}

function buildRetryConfirmation({ bookingId }: FailedRefund): Confirmation {
  return {
    command: 'retryRefund',
    targetId: bookingId,
    title: 'Ask PayPal again?',
    message: 'If PayPal refuses again, the refund comes back to this list.',
    confirmLabel: 'Retry refund',
    successMessage: 'We’re asking PayPal again',
  };
}

function buildSettlementConfirmation({ bookingId }: FailedRefund): Confirmation {
  return {
    command: 'settleRefund',
    targetId: bookingId,
    title: 'Has the family been repaid?',
    message:
      'This sends no money. It tells the family that their refund is complete, and can’t be undone.',
    confirmLabel: 'Mark as settled',
    successMessage: 'Marked as settled',
  };
}

export function FailedRefundsScreen() {
  const refundsQuery = useFailedRefunds();
  const { requestConfirmation, dialog } = useConfirmation();

  return (
    <Screen title="Failed refunds">
      <PagedList
        query={refundsQuery}
        offlineMessage={OFFLINE_MESSAGE}
        skeleton={<ConsoleCardsSkeleton />}
        renderItem={(refund) => <RefundCard refund={refund} onConfirm={requestConfirmation} />}
        emptyState={
          <EmptyState
            image={stateImages.moderationClear}
            title="No failed refunds"
            message="A refund that PayPal refuses will show up here."
          />
        }
      />
      {dialog}
    </Screen>
  );
}

function RefundCard({ refund, onConfirm }: RefundCardProps) {
  const { activityTitle, value, currency, captureId, failureIssue } = refund;

  return (
    <ConsoleCard>
      <View>
        {value && (
          <Text variant="heading">
            {value} {currency}
          </Text>
        )}
        <Text weight="semibold">{activityTitle}</Text>
        <Text variant="caption" color="textMuted">
          {formatTimestamp(refund.createdAt)}
        </Text>
      </View>
      <InsetPanel>
        <FactRow label="Transaction" value={captureId ?? 'Unknown'} />
        <FactRow label="PayPal’s reason" value={failureIssue ?? 'Not given'} />
      </InsetPanel>
      <CommandRow>
        <CommandButton
          label="Settle"
          accessibilityLabel={`Settle ${activityTitle}`}
          onPress={() => onConfirm(buildSettlementConfirmation(refund))}
        />
        <CommandButton
          label="Retry"
          accessibilityLabel={`Retry ${activityTitle}`}
          variant="tinted"
          onPress={() => onConfirm(buildRetryConfirmation(refund))}
        />
      </CommandRow>
    </ConsoleCard>
  );
}
