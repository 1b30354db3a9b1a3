import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppMode } from '../contexts/AppModeContext';
import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { ProviderGate } from '../screens/business/ProviderGate';
import { HomeScreen } from '../screens/home/HomeScreen';
import { FirstLaunchScreen } from '../screens/location/FirstLaunchScreen';
import { PlansScreen } from '../screens/plans/list/PlansScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { messagesTab } from './messageScreens';
import { providerTabs } from './providerTabs';
import { createTabOptions, Tab } from './Tab';
import { useTabScreenOptions } from './useTabScreenOptions';

const familyTabs = (
  <Tab.Group>
    <Tab.Screen
      name="Home"
      component={HomeScreen}
      options={createTabOptions('home-variant', 'home-variant-outline')}
    />
    <Tab.Screen
      name="Plans"
      component={PlansScreen}
      options={createTabOptions('account-group', 'account-group-outline')}
    />
    <Tab.Screen
      name="Bookings"
      component={BookingsScreen}
      options={createTabOptions('ticket-confirmation', 'ticket-confirmation-outline')}
    />
    {messagesTab}
    <Tab.Screen
      name="Profile"
      component={ProfileScreen}
      options={createTabOptions('account-circle', 'account-circle-outline')}
    />
  </Tab.Group>
);

/** The root stack's first screen. In family mode it asks for a search location until one is saved. */
export function TabNavigator() {
  const { location } = useOptionalSearchLocation();
  const { mode } = useAppMode();
  const screenOptions = useTabScreenOptions();

  if (mode === 'family' && !location) {
    return <FirstLaunchScreen />;
  }
  return (
    <ProviderGate>
      <Tab.Navigator
        screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
        screenOptions={screenOptions}
      >
        {mode === 'provider' ? providerTabs : familyTabs}
      </Tab.Navigator>
    </ProviderGate>
  );
}

/** The tab bar clears the home bar, so the screens above it get no bottom inset. */
function AboveTabBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();

  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}
