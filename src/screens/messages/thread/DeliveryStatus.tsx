import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { type PendingMessage, useOutbox } from '../../../contexts/messaging/OutboxContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ApiError } from '../../../services/httpClient';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatClockTime } from '../messageTexts';
import type { ThreadRow } from './threadRows';

interface DeliveryStatusProps {
  row: ThreadRow;
  isNewest: boolean;
}

interface SendFailureProps {
  message: PendingMessage;
  errorCode: string;
}

/** A failure shows under its message; "Sending" and "Sent" only under the newest. */
export function DeliveryStatus({ row: { pendingMessage, sentAt }, isNewest }: DeliveryStatusProps) {
  if (pendingMessage?.errorCode) {
    return <SendFailure message={pendingMessage} errorCode={pendingMessage.errorCode} />;
  }
  return isNewest ? (
    <Text variant="caption" color="textMuted" aria-live="polite">
      {pendingMessage ? 'Sending…' : `Sent ${formatClockTime(sentAt)}`}
    </Text>
  ) : null;
}

function SendFailure({ message, errorCode }: SendFailureProps) {
  const { retryMessage, removeMessage } = useOutbox();
  const isOnline = useIsOnline();

  return (
    <>
      <Text role="alert" variant="caption" color="error" align="right" style={styles.reason}>
        Not sent. {getErrorMessage(new ApiError({ code: errorCode }))}
      </Text>
      <View style={styles.actions}>
        <Button
          compact
          variant="secondary"
          label="Delete"
          accessibilityLabel="Delete unsent message"
          onPress={() => removeMessage(message.clientMessageId)}
        />
        <Button
          compact
          variant="tinted"
          icon="refresh"
          label="Retry"
          accessibilityLabel="Retry sending"
          disabled={!isOnline}
          onPress={() => retryMessage(message)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: '82%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
