import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';

interface SubmitButtonProps extends ButtonProps {
  offlineMessage?: string;
}

/** A button for a write: while the phone is offline it is disabled and says why. */
export function SubmitButton({
  offlineMessage = 'You’re offline. Connect to continue.',
  disabled,
  style,
  ...buttonProps
}: SubmitButtonProps) {
  const isOnline = useIsOnline();

  return (
    <View style={[styles.container, style]}>
      {!isOnline && (
        <Text variant="label" weight="medium" color="warning" align="center" aria-live="polite">
          {offlineMessage}
        </Text>
      )}
      <Button disabled={disabled || !isOnline} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
