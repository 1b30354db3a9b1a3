import type { DeviceRegistration } from '../../api';

/** `undetermined` means that the system prompt can still be shown. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** Each `subscribe` function returns its unsubscribe function. */
export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Reports the current APNs or FCM token, and then each new one. */
  subscribeToToken: (listener: (device: DeviceRegistration) => void) => () => void;
  /** Reports `data.path` once for each tap, including the tap that launched the app. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
  /** Removes the delivered notifications and stops delivery to the current token. */
  unregister: () => Promise<void>;
}
