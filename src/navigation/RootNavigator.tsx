import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { useTheme } from '../theme';
import { collectionScreens } from './collectionScreens';
import { activityScreens, searchScreen } from './discoveryScreens';
import { firstLaunchScreens, homeScreens } from './homeScreens';
import { Stack } from './Stack';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator() {
  const { scheme, isPreferenceLoaded } = useTheme();
  const navigationTheme = useNavigationTheme();
  const { location, isLoaded } = useOptionalSearchLocation();

  if (!isLoaded || !isPreferenceLoaded) {
    return null;
  }
  return (
    <NavigationContainer theme={navigationTheme} onReady={SplashScreen.hide}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
          {location ? homeScreens : firstLaunchScreens}
          {location && searchScreen}
          {activityScreens}
          {collectionScreens}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
