import { ActivityDetailScreen } from '../screens/activity/ActivityDetailScreen';
import { ProviderScreen } from '../screens/provider/ProviderScreen';
import type { SearchFilters } from '../screens/search/filters';
import { SearchScreen, type SearchView } from '../screens/search/SearchScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { Stack } from './Stack';

export type DiscoveryParamList = {
  Search: { filters?: SearchFilters; view?: SearchView; openFilters?: boolean } | undefined;
  Today: undefined;
  ActivityDetail: { activityId: string };
  Provider: { providerId: string };
};

/** These require a saved search location. */
export const searchScreens = (
  <Stack.Group>
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Today" component={TodayScreen} />
  </Stack.Group>
);

// With `getId`, navigating to another id adds a screen instead of replacing the current one's data.
export const activityScreens = (
  <Stack.Group>
    <Stack.Screen
      name="ActivityDetail"
      component={ActivityDetailScreen}
      getId={({ params }) => params.activityId}
    />
    <Stack.Screen
      name="Provider"
      component={ProviderScreen}
      getId={({ params }) => params.providerId}
    />
  </Stack.Group>
);
