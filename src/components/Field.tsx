import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { spacing } from '../theme';
import { Text } from './Text';

interface FieldProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  error?: string;
}

/** Places a label above any input, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps) {
  useVoiceOverAnnouncement(error);

  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="label" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="label" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
