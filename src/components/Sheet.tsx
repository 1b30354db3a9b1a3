import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { createStyles, radii, spacing } from '../theme';
import { ActionBar } from './ActionBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  /** Must set `visible` to false: after a drag or a backdrop tap the sheet has already gone. */
  onClose: () => void;
  footer?: ReactNode;
}

const TOP_CLEARANCE = 56;

/** A bottom sheet as tall as its content. Its children mount on each opening. */
export function Sheet({ visible, ...sheetProps }: SheetProps) {
  return visible ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ onClose, ...contentProps }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useAndroidBack(onClose);

  function handleDismiss() {
    // The library also reports the dismissal that follows an unmount, when another sheet may be open.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      enableContentPanningGesture={false}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetView>
        <SheetContent onClose={onClose} {...contentProps} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

function SheetContent({ title, onClose, footer, children }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{ maxHeight, paddingBottom: keyboardHeight }}
    >
      <View style={styles.header}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" variant="inset" size={32} onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </ScrollView>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}

function Backdrop(backdropProps: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: { borderRadius: radii.card, backgroundColor: colors.card },
  handle: { width: 36, backgroundColor: colors.chipBorder },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
}));
