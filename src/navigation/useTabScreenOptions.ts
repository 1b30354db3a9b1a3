import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnreadTotal } from '../hooks/useConversations';
import { fontFamilies, sizes, spacing, typography, useTheme } from '../theme';

export function useTabScreenOptions() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadTotal();

  return ({ route }: { route: { name: string } }): BottomTabNavigationOptions => ({
    ...(route.name === 'Messages' &&
      unreadCount > 0 && {
        tabBarBadge: unreadCount,
        tabBarAccessibilityLabel: `Messages, ${unreadCount} unread`,
      }),
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      ...typography.caption,
      fontFamily: fontFamilies.medium,
      // Five labels fit a 320-point screen only by extending into their tabs' padding.
      marginHorizontal: -spacing.xs,
      maxWidth: '120%',
    },
    tabBarBadgeStyle: {
      backgroundColor: colors.primary,
      color: colors.onPrimary,
      fontFamily: fontFamilies.semibold,
    },
    tabBarStyle: { height: sizes.control + spacing.xs + insets.bottom, paddingTop: 2 },
  });
}
