import type { PropsWithChildren } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { createStyles, radii, spacing } from '../../theme';

interface DatePickerSheetProps extends PropsWithChildren {
  title: string;
  isDoneDisabled?: boolean;
  onDone: () => void;
  onCancel: () => void;
}

/** A native modal, so that it also covers the sheet or dialog that opened it. */
export function DatePickerSheet({
  title,
  isDoneDisabled,
  onDone,
  onCancel,
  children,
}: DatePickerSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} onPress={onCancel} style={styles.backdrop} />
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <Button label="Cancel" variant="link" onPress={onCancel} />
        </View>
        <View style={styles.picker}>{children}</View>
        <Button label="Done" disabled={isDoneDisabled} onPress={onDone} />
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: spacing.lg,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  picker: { alignItems: 'center' },
}));
