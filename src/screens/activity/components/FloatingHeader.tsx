import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../../components/BackButton';
import { Text } from '../../../components/Text';
import { createStyles, sizes, spacing } from '../../../theme';

interface FloatingHeaderProps {
  title: string;
  /** Shows the background and `title`; otherwise only the buttons float over the photo. */
  isOpaque: boolean;
  actions: ReactNode;
}

export const FLOATING_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const FADE_DURATION_MS = 150;

export function FloatingHeader({ title, isOpaque, actions }: FloatingHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.background]}
        />
      )}
      <BackButton />
      {isOpaque && (
        <Text
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
}));
