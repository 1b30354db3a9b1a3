import { UnknownLinkScreen } from '../screens/links/UnknownLinkScreen';
import { RecentlyViewedScreen } from '../screens/recent/RecentlyViewedScreen';
import { Stack } from './Stack';

export type DeviceParamList = {
  RecentlyViewed: undefined;
  UnknownLink: undefined;
};

export const deviceScreens = (
  <Stack.Group>
    <Stack.Screen name="RecentlyViewed" component={RecentlyViewedScreen} />
    <Stack.Screen name="UnknownLink" component={UnknownLinkScreen} />
  </Stack.Group>
);
