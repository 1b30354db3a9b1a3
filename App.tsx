import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './src/contexts/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { subscribeToConnectivity } from './src/services/connectivity';
import { createQueryClient } from './src/services/queryClient';
import type { Services } from './src/services/types';
import { fontAssets } from './src/theme/fontAssets';

interface AppProps {
  services: Services;
}

// RootNavigator hides the splash screen once it has a screen to show.
void SplashScreen.preventAutoHideAsync();

export default function App({ services }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => subscribeToConnectivity(), []);

  return (
    <AppProviders services={services} queryClient={queryClient}>
      {(areFontsLoaded || fontError) && <RootNavigator />}
    </AppProviders>
  );
}
