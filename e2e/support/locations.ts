import type { BrowserContextOptions } from '@playwright/test';

import type { SearchLocation } from '../../src/contexts/SearchLocationContext';

/** Where the API's /dev routes create listings by default. */
export const CHICAGO: SearchLocation = { lat: 41.9227, lng: -87.6533, label: 'Chicago, IL' };

/** Builds what SearchLocationProvider saves; AsyncStorage is localStorage in the preview. */
export function createStorageState(
  origin: string,
  location: SearchLocation | null,
): BrowserContextOptions['storageState'] {
  const value = JSON.stringify({ location, radiusKm: 25, recentLocations: [] });
  const localStorage = location ? [{ name: 'searchLocation', value }] : [];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
