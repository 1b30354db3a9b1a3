import type { NavigatorScreenParams } from '@react-navigation/native';

import { LocationEntryScreen } from '../screens/location/LocationEntryScreen';
import { LocationPickerScreen } from '../screens/location/LocationPickerScreen';
import type { DevicePositionFailure } from '../services/devicePosition';
import { Stack } from './Stack';
import type { TabParamList } from './Tab';
import { modalOptions } from './transitions';

export type HomeParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LocationPicker: undefined;
  LocationEntry: { failure?: DevicePositionFailure } | undefined;
};

export const locationPickerScreen = (
  <Stack.Screen name="LocationPicker" component={LocationPickerScreen} options={modalOptions} />
);

/** Stands in for `locationPickerScreen` until a search location is saved. */
export const locationEntryScreen = (
  <Stack.Screen name="LocationEntry" component={LocationEntryScreen} />
);
