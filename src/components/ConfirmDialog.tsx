import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** The failure of the confirmed action, shown inside the dialog. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.content}
        >
          <Card
            role="alertdialog"
            aria-modal
            aria-label={title}
            padding={spacing.xxl}
            style={styles.dialog}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {children}
            {error ? <Notice tone="error" message={getErrorMessage(error)} /> : null}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                loading={loading}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel}
                variant="secondary"
                disabled={loading}
                onPress={onCancel}
              />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: { width: '100%', maxWidth: 400, gap: spacing.md },
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
}));
