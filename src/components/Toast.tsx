import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastKind = 'success' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

interface ToastProps {
  message: string;
  kind: ToastKind;
}

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast requires a ToastProvider ancestor');
  }
  return showToast;
}

// At the top, where neither the keyboard nor an action bar competes with it.
function Toast({ message, kind }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <View role="status" style={styles.toast}>
        <Icon
          name={kind === 'success' ? 'check-circle' : 'alert-circle'}
          size={20}
          color="onInverse"
        />
        <Text variant="label" weight="medium" color="onInverse" style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.inverse,
    boxShadow: shadow,
  },
  message: { flexShrink: 1 },
}));
