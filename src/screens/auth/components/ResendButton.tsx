import { useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';

interface ResendButtonProps {
  /** When the last code was sent, in epoch milliseconds. */
  sentAt: number;
  loading: boolean;
  onPress: () => void;
}

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ sentAt, loading, onPress }: ResendButtonProps) {
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((now - sentAt) / 1000));
  const isWaiting = elapsedSeconds < RESEND_DELAY_SECONDS;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isWaiting]);

  return isWaiting ? (
    <Text variant="label" color="textMuted" align="center">
      Nothing yet? Check your spam folder, or ask for a new code in{' '}
      {RESEND_DELAY_SECONDS - elapsedSeconds}s.
    </Text>
  ) : (
    <Button label="Send a new code" variant="link" loading={loading} onPress={onPress} />
  );
}
