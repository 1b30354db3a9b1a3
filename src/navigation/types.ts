import type { StackScreenProps } from '@react-navigation/stack';

import type { SearchActivitiesData } from '../api';
import type { CollectionParamList } from './collectionScreens';
import type { HomeParamList } from './homeScreens';

type SearchParamList = {
  Search:
    | {
        filters?: Partial<SearchActivitiesData['query']>;
        view?: 'list' | 'map';
        openFilters?: boolean;
      }
    | undefined;
  ActivityDetail: { activityId: string };
};

export type RootStackParamList = HomeParamList & CollectionParamList & SearchParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged declaration
    interface RootParamList extends RootStackParamList {}
  }
}
