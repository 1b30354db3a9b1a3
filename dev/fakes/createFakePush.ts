import type { DeviceRegistration } from '../../src/api';
import type { PushPermission, PushService } from '../../src/services/push/types';

export interface FakePush extends PushService {
  /** Acts as a tap on a notification whose `data.path` is `path`. */
  tapNotification: (path: string) => void;
}

interface FakePushOptions {
  permission?: PushPermission;
  /** Without one, nothing is registered with the server. */
  device?: DeviceRegistration;
}

/** Accepts the permission prompt whenever it can be shown. */
export function createFakePush({ permission = 'granted', device }: FakePushOptions = {}): FakePush {
  const tapListeners = new Set<(path: string) => void>();
  let currentPermission = permission;

  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      currentPermission = currentPermission === 'denied' ? 'denied' : 'granted';
      return currentPermission;
    },
    subscribeToToken(listener) {
      if (device) {
        listener(device);
      }
      return () => undefined;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    unregister: async () => undefined,
    tapNotification: (path) => tapListeners.forEach((listener) => listener(path)),
  };
}
