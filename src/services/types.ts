import type { ComponentType } from 'react';

import type { AppleSignIn } from './appleSignIn/types';
import type { TokenStore } from './auth/tokenStore';
import type { CalendarEvent } from './calendar';
import type { ContactsService } from './contacts/types';
import type { DatePickerProps } from './datePicker/types';
import type { MapViewProps } from './map/types';
import type { PushService } from './push/types';
import type { SharedLink } from './shareLink';
import type { OpenSocket } from './socket/types';

/** What an entry point hands to the app: the capabilities that need a stand-in off the phone. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  /** Null where the platform has no Sign in with Apple. */
  appleSignIn: AppleSignIn | null;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Makes the multipart form part for the local JPEG at `uri`. */
  createJpegPart: (uri: string) => Promise<Blob>;
  contacts: ContactsService;
  push: PushService;
  openSocket: OpenSocket;
  /** Reports the launch URL and each later one, once. Returns the unsubscribe function. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
  shareLink: (link: SharedLink) => Promise<void>;
  addCalendarEvent: (event: CalendarEvent) => Promise<void>;
  reportError: (error: Error) => void;
}
