import { nativeAppleSignIn } from './appleSignIn/nativeAppleSignIn';
import { secureTokenStore } from './auth/secureTokenStore';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { GoogleMapView } from './map/NativeMapView';
import { createJpegPart } from './photos/createJpegPart';
import type { Services } from './types';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    appleSignIn: nativeAppleSignIn,
    MapView: GoogleMapView,
    DatePicker: NativeDatePicker,
    createJpegPart,
  };
}
