import { HomeScreen } from '../screens/home/HomeScreen';
import { FirstLaunchScreen } from '../screens/location/FirstLaunchScreen';
import { LocationEntryScreen } from '../screens/location/LocationEntryScreen';
import { LocationPickerScreen } from '../screens/location/LocationPickerScreen';
import type { DevicePositionFailure } from '../services/devicePosition';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type HomeParamList = {
  Home: undefined;
  LocationPicker: undefined;
  FirstLaunch: undefined;
  LocationEntry: { failure?: DevicePositionFailure } | undefined;
};

export const homeScreens = (
  <Stack.Group>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="LocationPicker" component={LocationPickerScreen} options={modalOptions} />
  </Stack.Group>
);

/** Stands in for `homeScreens` until a search location is saved. */
export const firstLaunchScreens = (
  <Stack.Group>
    <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
    <Stack.Screen name="LocationEntry" component={LocationEntryScreen} />
  </Stack.Group>
);
