import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '../components/Icon';

export type TabParamList = {
  Home: undefined;
  Bookings: undefined;
  Profile: undefined;
  Dashboard: undefined;
  Activities: undefined;
  BusinessProfile: undefined;
};

export const Tab = createBottomTabNavigator<TabParamList>();

export function createTabOptions(
  focusedIcon: IconName,
  icon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} color={focused ? 'primary' : 'textMuted'} />
    ),
    tabBarBadge: badgeCount || undefined,
  };
}
