import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeTokenStore } from '../../dev/fakes/createFakeTokenStore';
import type { UserProfile } from '../api';
import { getProfileQueryKey, listSavedActivityIdsQueryKey } from '../api/@tanstack/react-query.gen';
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
  /** Starts signed in, with this profile and `savedActivityIds` cached. The default is a guest. */
  user?: UserProfile;
  savedActivityIds?: string[];
}

function AfterStorageLoads({ children }: PropsWithChildren) {
  return useOptionalSearchLocation().isLoaded ? children : null;
}

/** Renders `element` inside the app's contexts, with fake services and no request retries. */
export async function renderWithProviders(
  element: ReactElement,
  { location = CHICAGO, services, user, savedActivityIds = [] }: RenderOptions = {},
) {
  const storedState = { location, radiusKm: DEFAULT_RADIUS_KM, recentLocations: [] };
  await AsyncStorage.setItem(SEARCH_LOCATION_STORAGE_KEY, JSON.stringify(storedState));
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, staleTime: Infinity },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });

  const tokenStore = createFakeTokenStore();
  if (user) {
    await tokenStore.save({ userId: user.id, accessToken: 'access-1', refreshToken: 'refresh-1' });
    queryClient.setQueryData(getProfileQueryKey(), user);
    queryClient.setQueryData(listSavedActivityIdsQueryKey(), { activityIds: savedActivityIds });
  }

  await renderAsync(
    <AppProviders
      services={createFakeServices({ tokenStore, ...services })}
      queryClient={queryClient}
    >
      <AfterStorageLoads>{element}</AfterStorageLoads>
    </AppProviders>,
  );
  return { queryClient, tokenStore };
}
