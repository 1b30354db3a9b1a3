import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { blockChannel, enableChannel } from './androidChannels';
import type { PushPermission, PushService } from './types';

// Android reports the status `denied` before the first prompt, so `canAskAgain` decides.
function convertPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}

const subscribeToToken: PushService['subscribeToToken'] = (listener) => {
  let isSubscribed = true;
  let lastToken: string | undefined;

  function reportToken({ data: token }: Notifications.DevicePushToken) {
    // Requesting the token also fires the change event.
    if (isSubscribed && token !== lastToken) {
      lastToken = token;
      listener({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
    }
  }

  const subscription = Notifications.addPushTokenListener(reportToken);
  enableChannel()
    .then(Notifications.getDevicePushTokenAsync)
    .then(reportToken)
    .catch((error: unknown) => console.warn('Cannot get the device push token', error));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
};

const subscribeToTaps: PushService['subscribeToTaps'] = (listener) => {
  let lastIdentifier: string | undefined;

  function reportTap(response: Notifications.NotificationResponse | null) {
    const request = response?.notification.request;
    // The tap that launched the app can arrive both as the last response and as an event.
    if (!request || request.identifier === lastIdentifier) {
      return;
    }
    lastIdentifier = request.identifier;
    Notifications.clearLastNotificationResponse();
    const path = request.content.data?.path;
    if (typeof path === 'string') {
      listener(path);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  reportTap(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

export function createNativePush(): PushService {
  // False while a push can only be for an account that has signed out.
  let isRegistered = false;

  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: isRegistered,
      shouldShowList: isRegistered,
      // Android shows no banner for a silent notification.
      shouldPlaySound: isRegistered,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await enableChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    subscribeToToken(listener) {
      isRegistered = true;
      return subscribeToToken(listener);
    },
    subscribeToTaps,
    async unregister() {
      isRegistered = false;
      await blockChannel();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
