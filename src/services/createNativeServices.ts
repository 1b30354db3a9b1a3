import { nativeAppleSignIn } from './appleSignIn/nativeAppleSignIn';
import { secureTokenStore } from './auth/secureTokenStore';
import { addCalendarEvent } from './calendar';
import { nativeContacts } from './contacts/nativeContacts';
import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { GoogleMapView } from './map/NativeMapView';
import { createJpegPart } from './photos/createJpegPart';
import { createNativePush } from './push/createNativePush';
import { shareLink } from './shareLink';
import { openWebSocket } from './socket/openWebSocket';
import { subscribeToLinks } from './subscribeToLinks';
import type { Services } from './types';

/** Leaves `reportError` to the entry point, because only a release build contains Crashlytics. */
export function createNativeServices(apiUrl: string): Omit<Services, 'reportError'> {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    appleSignIn: nativeAppleSignIn,
    MapView: GoogleMapView,
    DatePicker: NativeDatePicker,
    createJpegPart,
    contacts: nativeContacts,
    push: createNativePush(),
    openSocket: openWebSocket,
    subscribeToLinks,
    shareLink,
    addCalendarEvent,
  };
}
