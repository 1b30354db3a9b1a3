import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import { z } from 'zod';

import { usePersistedState } from '../hooks/usePersistedState';

export const DEFAULT_RADIUS_KM = 25;
export const SEARCH_LOCATION_STORAGE_KEY = 'searchLocation';
const MAX_RECENT_COUNT = 5;

const searchLocationSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  label: z.string(),
  postalCode: z.string().nullish(),
  /** True when the coordinates came from the phone, so that they follow it on later launches. */
  isDevicePosition: z.boolean().optional(),
});

const storedStateSchema = z.object({
  location: searchLocationSchema.nullable(),
  radiusKm: z.number(),
  recentLocations: z.array(searchLocationSchema),
});

export type SearchLocation = z.infer<typeof searchLocationSchema>;
type StoredState = z.infer<typeof storedStateSchema>;

interface SearchLocationState extends StoredState {
  isLoaded: boolean;
  setLocation: (location: SearchLocation) => void;
  setRadiusKm: (radiusKm: number) => void;
}

const initialState: StoredState = {
  location: null,
  radiusKm: DEFAULT_RADIUS_KM,
  recentLocations: [],
};

const SearchLocationContext = createContext<SearchLocationState | null>(null);

function applyLocation(state: StoredState, location: SearchLocation): StoredState {
  const previousLocations =
    state.location && !state.location.isDevicePosition ? [state.location] : [];
  const recentLocations = [...previousLocations, ...state.recentLocations]
    .filter(({ lat, lng }) => lat !== location.lat || lng !== location.lng)
    .slice(0, MAX_RECENT_COUNT);
  return { ...state, location, recentLocations };
}

export function SearchLocationProvider({ children }: PropsWithChildren) {
  const [state, setState, isLoaded] = usePersistedState(
    SEARCH_LOCATION_STORAGE_KEY,
    storedStateSchema,
    initialState,
  );
  const value = useMemo<SearchLocationState>(
    () => ({
      ...state,
      isLoaded,
      setLocation: (location) => setState((current) => applyLocation(current, location)),
      setRadiusKm: (radiusKm) => setState((current) => ({ ...current, radiusKm })),
    }),
    [state, setState, isLoaded],
  );

  return <SearchLocationContext value={value}>{children}</SearchLocationContext>;
}

/** For screens that can open before a location is chosen, such as a deep link's target. */
export function useOptionalSearchLocation(): SearchLocationState {
  const value = useContext(SearchLocationContext);
  if (!value) {
    throw new Error('useOptionalSearchLocation requires a SearchLocationProvider ancestor');
  }
  return value;
}

/** For Home and the screens that open from it, where a location is always set. */
export function useSearchLocation(): SearchLocationState & { location: SearchLocation } {
  const { location, ...state } = useOptionalSearchLocation();
  if (!location) {
    throw new Error('location is null; use useOptionalSearchLocation before first-launch set-up');
  }
  return { ...state, location };
}
