import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { HomeScreen } from '../screens/home/HomeScreen';
import { FirstLaunchScreen } from '../screens/location/FirstLaunchScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { createTabOptions, Tab } from './Tab';
import { useTabScreenOptions } from './useTabScreenOptions';

/** The root stack's first screen. It asks for a search location until one is saved. */
export function TabNavigator() {
  const { location } = useOptionalSearchLocation();
  const screenOptions = useTabScreenOptions();

  if (!location) {
    return <FirstLaunchScreen />;
  }
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
      screenOptions={screenOptions}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('home-variant', 'home-variant-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions('account-circle', 'account-circle-outline')}
      />
    </Tab.Navigator>
  );
}

/** The tab bar clears the home bar, so the screens above it get no bottom inset. */
function AboveTabBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}
