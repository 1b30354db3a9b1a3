import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import { z } from 'zod';

import { useCurrentDate } from '../hooks/useCurrentDate';
import { usePersistedState } from '../hooks/usePersistedState';
import { type TripDates, tripDatesSchema } from '../utils/trips';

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
  /** May be in the past; screens read `trip` instead. */
  tripDates: tripDatesSchema.optional(),
});

const storedStateSchema = z.object({
  location: searchLocationSchema.nullable(),
  /** The first location chosen, until the user replaces it. */
  homeLocation: searchLocationSchema.optional(),
  radiusKm: z.number(),
  recentLocations: z.array(searchLocationSchema),
});

export type SearchLocation = z.infer<typeof searchLocationSchema>;
type StoredState = z.infer<typeof storedStateSchema>;

interface SearchLocationState extends StoredState {
  isLoaded: boolean;
  /** The dates of `location`, until the last one has passed. */
  trip: TripDates | undefined;
  setTrip: (trip: TripDates | undefined) => void;
  setHomeLocation: (location: SearchLocation) => void;
  setLocation: (location: SearchLocation) => void;
  setRadiusKm: (radiusKm: number) => void;
}

const initialState: StoredState = {
  location: null,
  radiusKm: DEFAULT_RADIUS_KM,
  recentLocations: [],
};

const SearchLocationContext = createContext<SearchLocationState | null>(null);

/** Without `isDevicePosition`, so that the location no longer moves with the phone. */
function buildFixedLocation({ lat, lng, label, postalCode }: SearchLocation): SearchLocation {
  return { lat, lng, label, postalCode };
}

function applyTrip(state: StoredState, tripDates: TripDates | undefined): StoredState {
  return {
    ...state,
    location: state.location && { ...buildFixedLocation(state.location), tripDates },
  };
}

function applyLocation(state: StoredState, location: SearchLocation): StoredState {
  const previousLocations =
    state.location && !state.location.isDevicePosition ? [state.location] : [];
  const recentLocations = [...previousLocations, ...state.recentLocations]
    .filter(({ lat, lng }) => lat !== location.lat || lng !== location.lng)
    .slice(0, MAX_RECENT_COUNT);
  const homeLocation = state.homeLocation ?? buildFixedLocation(state.location ?? location);
  return { ...state, location, homeLocation, recentLocations };
}

export function SearchLocationProvider({ children }: PropsWithChildren) {
  const [state, setState, isLoaded] = usePersistedState(
    SEARCH_LOCATION_STORAGE_KEY,
    storedStateSchema,
    initialState,
  );
  const currentDate = useCurrentDate();
  const tripDates = state.location?.tripDates;
  const trip = tripDates && tripDates.toDate >= currentDate ? tripDates : undefined;
  const value = useMemo<SearchLocationState>(
    () => ({
      ...state,
      isLoaded,
      trip,
      setTrip: (dates) => setState((current) => applyTrip(current, dates)),
      setHomeLocation: (location) =>
        setState((current) => ({ ...current, homeLocation: buildFixedLocation(location) })),
      setLocation: (location) => setState((current) => applyLocation(current, location)),
      setRadiusKm: (radiusKm) => setState((current) => ({ ...current, radiusKm })),
    }),
    [state, setState, isLoaded, trip],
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
