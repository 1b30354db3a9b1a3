import { useState } from 'react';
import { z } from 'zod';

import { useAuth } from '../../contexts/AuthContext';
import { useSearchLocation } from '../../contexts/SearchLocationContext';
import { useChildren } from '../../hooks/useChildren';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePersistedState } from '../../hooks/usePersistedState';
import { useTodayMatches } from '../../hooks/useTodayMatches';
import { buildChildFilters, type ChildAge, childAgeSchema, type Party } from './party';

export const SOON_HOUR_COUNT = 4;
const REST_OF_DAY_HOUR_COUNT = 24;

const napSchema = z.object({ napStart: z.string(), napEnd: z.string() });
const preferencesSchema = z.object({
  adultCount: z.number(),
  nap: napSchema.optional(),
  guestAges: z.array(childAgeSchema),
});

export type Nap = z.infer<typeof napSchema>;
export type TodayState = ReturnType<typeof useTodayState>;

const DEFAULT_PREFERENCES: z.infer<typeof preferencesSchema> = { adultCount: 1, guestAges: [] };

/** The choices of the Today screen, and the query that follows from them. */
export function useTodayState() {
  const { isSignedIn } = useAuth();
  const { location, radiusKm } = useSearchLocation();
  const isProfileLoading = useCurrentUser().isLoading;
  const allChildren = useChildren();
  const [preferences, setPreferences, isLoaded] = usePersistedState(
    'todayPreferences',
    preferencesSchema,
    DEFAULT_PREFERENCES,
  );
  const [excludedChildIds, setExcludedChildIds] = useState<string[]>();
  // A user's ages are not stored, so that none remain on the phone after sign-out.
  const [userAges, setUserAges] = useState<ChildAge[]>([]);
  const [isRainyDay, setIsRainyDay] = useState(false);
  const [isRestOfDay, setIsRestOfDay] = useState(false);

  const { adultCount, nap, guestAges } = preferences;
  const party: Party = {
    children: allChildren.filter(({ id }) => !excludedChildIds?.includes(id)),
    ages: isSignedIn ? userAges : guestAges,
    adultCount,
  };
  const matchesQuery = useTodayMatches(
    {
      lat: location.lat,
      lng: location.lng,
      radiusKm,
      ...buildChildFilters(party),
      ...nap,
      adultCount,
      isRainyDay,
      withinHours: isRestOfDay ? REST_OF_DAY_HOUR_COUNT : SOON_HOUR_COUNT,
    },
    isLoaded && !isProfileLoading,
  );

  function setParty({ children, ages, adultCount: newAdultCount }: Party) {
    const chosenIds = children.map(({ id }) => id);
    setExcludedChildIds(allChildren.map(({ id }) => id).filter((id) => !chosenIds.includes(id)));
    setUserAges(isSignedIn ? ages : []);
    setPreferences({ nap, adultCount: newAdultCount, guestAges: isSignedIn ? guestAges : ages });
  }

  return {
    party,
    setParty,
    nap,
    setNap: (newNap: Nap | undefined) => setPreferences({ ...preferences, nap: newNap }),
    isRainyDay,
    setIsRainyDay,
    isRestOfDay,
    setIsRestOfDay,
    matchesQuery,
  };
}
