import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** The `channel_id` of the FCM payload. */
const CHANNEL_ID = 'default';
/** `defaultChannel` in app.config.ts, which FCM uses while the payload's channel does not exist. */
const FALLBACK_CHANNEL_ID = 'signed-out';

/** Android 13 shows no permission prompt until a channel exists. */
export async function enableChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    // Android restores the user's settings of a deleted channel with the same id.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Bookings, plans and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.deleteNotificationChannelAsync(FALLBACK_CHANNEL_ID);
  }
}

/** Hides the pushes that reach a closed app. Unlike deleting the FCM token, it works offline. */
export async function blockChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(FALLBACK_CHANNEL_ID, {
      name: 'While signed out',
      importance: Notifications.AndroidImportance.NONE,
    });
    await Notifications.deleteNotificationChannelAsync(CHANNEL_ID);
  }
}
