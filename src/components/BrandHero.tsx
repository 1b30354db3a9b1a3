import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '../theme';
import { Text } from './Text';

interface BrandHeroProps extends PropsWithChildren {
  title: string;
}

const KEYBOARD_CLEARANCE = 112;

/** A whole screen: the welcome scene above a panel with the brand, `title` and the children. */
export function BrandHero({ title, children }: BrandHeroProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {/* The sky behind the status bar is light in both themes. */}
      {isFocused && <StatusBar style="dark" />}
      <Image
        source={require('../../assets/brand/onboarding.jpg')}
        accessibilityLabel=""
        style={styles.scene}
      />
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <View style={styles.brand}>
          <Image
            source={require('../../assets/brand/icon.png')}
            accessibilityLabel=""
            style={styles.logo}
          />
          <Text variant="subheading" color="primary">
            Puddlehop
          </Text>
        </View>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, minHeight: 240 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.card,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  logo: { width: 28, height: 28, borderRadius: 8 },
}));
