import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '../components/Icon';

export type TabParamList = {
  Home: undefined;
  Plans: undefined;
  Bookings: undefined;
  Messages: undefined;
  Profile: undefined;
  Dashboard: undefined;
  Activities: undefined;
  BusinessProfile: undefined;
};

export const Tab = createBottomTabNavigator<TabParamList>();

export function createTabOptions(
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} color={focused ? 'primary' : 'textMuted'} />
    ),
  };
}
