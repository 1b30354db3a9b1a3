import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../../src/registerApp';
import { createNativeServices } from '../../src/services/createNativeServices';
import { NativeMapView } from '../../src/services/map/NativeMapView';
import { createFakePush } from '../fakes/createFakePush';
import { getDevApiUrl } from '../getDevApiUrl';

const bundlerHostname = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const services = createNativeServices(getDevApiUrl(bundlerHostname));

// Expo Go on iOS contains only Apple's map, which is NativeMapView's default provider.
const isAppleMapRequired = Platform.OS === 'ios' && isRunningInExpoGo();

registerApp({
  ...services,
  MapView: isAppleMapRequired ? NativeMapView : services.MapView,
  // Expo Go receives no remote notifications, and on Android its token calls throw.
  push: isRunningInExpoGo() ? createFakePush({ permission: 'undetermined' }) : services.push,
  reportError: console.error,
});
