import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { AppProviders } from './src/contexts/AppProviders';
import { useOfflineCache } from './src/hooks/useOfflineCache';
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
  const isCacheRestored = useOfflineCache(queryClient, services.tokenStore);

  useEffect(() => subscribeToConnectivity(), []);

  return (
    <AppProviders services={services} queryClient={queryClient}>
      <ErrorBoundary onError={services.reportError}>
        {isCacheRestored && (areFontsLoaded || fontError) && <RootNavigator />}
      </ErrorBoundary>
    </AppProviders>
  );
}
