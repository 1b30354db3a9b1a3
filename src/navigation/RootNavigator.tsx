import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { useAuth, useOnSignOut } from '../contexts/AuthContext';
import { useOptionalSearchLocation } from '../contexts/SearchLocationContext';
import { useIsEditor } from '../hooks/useEditorConsole';
import { removeAllDrafts } from '../screens/activityEditor/draftStorage';
import { useTheme } from '../theme';
import { informationScreens, profileScreens, signInScreens } from './accountScreens';
import { activityEditorScreens } from './activityEditorScreens';
import { businessScreens } from './businessScreens';
import { BookingSync, bookingScreens } from './bookingScreens';
import { collectionScreens } from './collectionScreens';
import { deviceScreens } from './deviceScreens';
import { activityScreens, searchScreens } from './discoveryScreens';
import { editorConsoleScreens } from './editorConsoleScreens';
import { locationEntryScreen, locationPickerScreen } from './homeScreens';
import { LinkNavigation } from './LinkNavigation';
import { messageScreens } from './messageScreens';
import { createPostScreens } from './postScreens';
import { planScreens } from './planScreens';
import { SignInNavigation } from './SignInNavigation';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useTransitionOptions } from './transitions';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator() {
  const { scheme, isPreferenceLoaded } = useTheme();
  const navigationTheme = useNavigationTheme();
  const transitionOptions = useTransitionOptions();
  const { location, isLoaded } = useOptionalSearchLocation();
  const { isSignedIn } = useAuth();
  const isEditor = useIsEditor();
  const [isReady, setIsReady] = useState(false);
  useOnSignOut(removeAllDrafts);

  function handleReady() {
    setIsReady(true);
    SplashScreen.hide();
  }

  if (!isLoaded || !isPreferenceLoaded) {
    return null;
  }
  return (
    <NavigationContainer theme={navigationTheme} onReady={handleReady}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <Stack.Navigator
          initialRouteName={location || isSignedIn ? 'Tabs' : 'Welcome'}
          screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...transitionOptions }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {location ? locationPickerScreen : locationEntryScreen}
          {isSignedIn ? profileScreens : signInScreens}
          {isSignedIn && activityEditorScreens}
          {isSignedIn && businessScreens}
          {isSignedIn && bookingScreens}
          {isSignedIn && messageScreens}
          {isSignedIn && isEditor && editorConsoleScreens}
          {isSignedIn && planScreens}
          {informationScreens}
          {location && searchScreens}
          {activityScreens}
          {collectionScreens}
          {createPostScreens({ isSignedIn, hasLocation: Boolean(location) })}
          {deviceScreens}
        </Stack.Navigator>
        {isReady && <SignInNavigation />}
        {isReady && <LinkNavigation />}
        {isReady && isSignedIn && <BookingSync />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
