import { BestOfListScreen } from '../screens/collections/BestOfListScreen';
import { CampaignScreen } from '../screens/collections/CampaignScreen';
import { Stack } from './Stack';

export type CollectionParamList = {
  BestOfList: { listId: string };
  Campaign: { campaignId: string };
};

export const collectionScreens = (
  <Stack.Group>
    <Stack.Screen name="BestOfList" component={BestOfListScreen} />
    <Stack.Screen name="Campaign" component={CampaignScreen} />
  </Stack.Group>
);
