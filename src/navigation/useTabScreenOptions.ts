import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fontFamilies, sizes, spacing, typography, useTheme } from '../theme';

export function useTabScreenOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return {
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { ...typography.caption, fontFamily: fontFamilies.medium },
    tabBarBadgeStyle: { color: colors.onPrimary, fontFamily: fontFamilies.semibold },
    tabBarStyle: { height: sizes.control + spacing.xs + insets.bottom, paddingTop: 2 },
  };
}
