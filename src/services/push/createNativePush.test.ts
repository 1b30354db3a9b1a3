import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePush } from './createNativePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'first' })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const listener = jest.fn();

function buildResponse(identifier: string, data?: object) {
  return {
    notification: { request: { identifier, content: { data } } },
  } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

function getForegroundBehavior() {
  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  return handler?.handleNotification(buildResponse('a').notification);
}

async function createRegisteredPush() {
  const push = createNativePush();
  await new Promise((resolve) => push.subscribeToToken(resolve));
  return push;
}

test('a notification is shown in the foreground', async () => {
  await createRegisteredPush();

  const behavior = await getForegroundBehavior();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('after a sign-out, a notification is not shown in the foreground', async () => {
  const push = await createRegisteredPush();

  await push.unregister();

  const behavior = await getForegroundBehavior();
  expect(behavior).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
});

test('an offline sign-out leaves Android only a blocked channel', async () => {
  library.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(createNativePush().unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

  const isAndroid = Platform.OS === 'android';
  const blockedChannel = expect.objectContaining({ importance: library.AndroidImportance.NONE });
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [['signed-out', blockedChannel]] : [],
  );
  expect(library.deleteNotificationChannelAsync.mock.calls).toEqual(isAndroid ? [['default']] : []);
});

test('registering again removes the blocked channel', async () => {
  await createRegisteredPush();

  expect(library.deleteNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['signed-out']] : [],
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await createNativePush().getPermission()).toBe(expectedPermission);
});

test('only Android creates the channel before the prompt', async () => {
  await createNativePush().requestPermission();

  const [promptOrder = 0] = library.requestPermissionsAsync.mock.invocationCallOrder;
  const channelOrders = library.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrders.map((order) => order < promptOrder)).toEqual(
    Platform.OS === 'android' ? [true] : [],
  );
});

test('each distinct token is reported once', async () => {
  createNativePush().subscribeToToken(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());

  for (const data of ['first', 'second']) {
    library.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data });
  }

  expect(listener.mock.calls.flat()).toEqual([
    { token: 'first', platform: Platform.OS },
    { token: 'second', platform: Platform.OS },
  ]);
});

test('the tap that launched the app is reported once and cleared', () => {
  const response = buildResponse('a', { path: '/links/plans/1' });
  library.getLastNotificationResponse.mockReturnValueOnce(response);

  createNativePush().subscribeToTaps(listener);
  emitResponse(response);

  expect(listener.mock.calls).toEqual([['/links/plans/1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap without a path is ignored', () => {
  createNativePush().subscribeToTaps(listener);

  emitResponse(buildResponse('a'));

  expect(listener).not.toHaveBeenCalled();
});
