import { ActivityDetailScreen } from '../screens/activity/ActivityDetailScreen';
import { ProviderScreen } from '../screens/provider/ProviderScreen';
import type { SearchFilters } from '../screens/search/filters';
import { SearchScreen, type SearchView } from '../screens/search/SearchScreen';
import { Stack } from './Stack';

export type DiscoveryParamList = {
  Search: { filters?: SearchFilters; view?: SearchView; openFilters?: boolean } | undefined;
  ActivityDetail: { activityId: string };
  Provider: { providerId: string };
};

/** Requires a saved search location. */
export const searchScreen = <Stack.Screen name="Search" component={SearchScreen} />;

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
