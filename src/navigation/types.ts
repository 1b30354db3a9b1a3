import type { StackScreenProps } from '@react-navigation/stack';

import type { AccountParamList } from './accountScreens';
import type { ActivityEditorParamList } from './activityEditorScreens';
import type { BusinessParamList } from './businessScreens';
import type { BookingParamList } from './bookingScreens';
import type { CollectionParamList } from './collectionScreens';
import type { DeviceParamList } from './deviceScreens';
import type { DiscoveryParamList } from './discoveryScreens';
import type { EditorConsoleParamList } from './editorConsoleScreens';
import type { HomeParamList } from './homeScreens';
import type { MessageParamList } from './messageScreens';
import type { PostParamList } from './postScreens';
import type { PlanParamList } from './planScreens';

export type RootStackParamList = HomeParamList &
  AccountParamList &
  ActivityEditorParamList &
  BusinessParamList &
  BookingParamList &
  CollectionParamList &
  PostParamList &
  DeviceParamList &
  EditorConsoleParamList &
  MessageParamList &
  PlanParamList &
  DiscoveryParamList;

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
