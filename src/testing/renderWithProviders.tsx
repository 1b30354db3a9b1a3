import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { AppProviders } from '../contexts/AppProviders';
import {
  DEFAULT_RADIUS_KM,
  SEARCH_LOCATION_STORAGE_KEY,
  type SearchLocation,
  useOptionalSearchLocation,
} from '../contexts/SearchLocationContext';
import type { Services } from '../services/types';

export const CHICAGO: SearchLocation = { lat: 41.92, lng: -87.65, label: 'Chicago, IL' };

export interface RenderOptions {
  /** The saved search location; null is a fresh install. */
  location?: SearchLocation | null;
  services?: Partial<Services>;
}

function AfterStorageLoads({ children }: PropsWithChildren) {
  return useOptionalSearchLocation().isLoaded ? children : null;
}

/** Renders `element` inside the app's contexts, with fake services and no request retries. */
export async function renderWithProviders(
  element: ReactElement,
  { location = CHICAGO, services }: RenderOptions = {},
) {
  const storedState = { location, radiusKm: DEFAULT_RADIUS_KM, recentLocations: [] };
  await AsyncStorage.setItem(SEARCH_LOCATION_STORAGE_KEY, JSON.stringify(storedState));
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, staleTime: Infinity },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });

  await renderAsync(
    <AppProviders services={createFakeServices(services)} queryClient={queryClient}>
      <AfterStorageLoads>{element}</AfterStorageLoads>
    </AppProviders>,
  );
  return { queryClient };
}
