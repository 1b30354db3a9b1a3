import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { createFakePush } from '../../dev/fakes/createFakePush';
import { Button } from '../components/Button';
import { PushPermissionNotice } from '../components/PushPermissionNotice';
import type { PushPermission } from '../services/push/types';
import { buildUser } from '../testing/accountBuilders';
import { getRequests, matchPath, mockApi } from '../testing/mockApi';
import { renderWithProviders } from '../testing/renderWithProviders';
import { useAuth } from './AuthContext';
import { useOfferNotifications } from './NotificationOfferContext';

const device = { token: 'T', platform: 'ios' } as const;

function Actions() {
  const offerNotifications = useOfferNotifications();
  return (
    <>
      <Button label="Book" onPress={() => offerNotifications('booking')} />
      <Button label="Sign out" onPress={useAuth().signOut} />
      <PushPermissionNotice />
    </>
  );
}

async function renderActions(permission: PushPermission, isSignedIn = true) {
  mockApi.onPost(matchPath('/(me/device-tokens|auth/sign-out)')).reply(204);
  const push = createFakePush({ permission, device });
  const user = isSignedIn ? buildUser() : undefined;
  await renderWithProviders(<Actions />, { user, services: { push } });
  return push;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await act(async () => undefined);
}

afterEach(() => jest.useRealTimers());

test('a signed-in user’s device token is registered', async () => {
  await renderActions('granted');

  await waitFor(() => expect(getRequests('/me/device-tokens')).toHaveLength(1));
  expect(JSON.parse(getRequests('/me/device-tokens')[0]?.data)).toEqual(device);
});

test('a guest’s device token is not registered', async () => {
  await renderActions('denied', false);

  await screen.findByText('Notifications are off on this phone');

  expect(getRequests('/me/device-tokens')).toEqual([]);
});

test('sign-out unregisters the device', async () => {
  const unregister = jest.spyOn(await renderActions('granted'), 'unregister');

  await pressButton('Sign out');

  expect(unregister).toHaveBeenCalled();
});

describe('after an offline sign-out', () => {
  async function signOutOffline() {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const push = await renderActions('granted');
    const unregister = jest.spyOn(push, 'unregister').mockRejectedValueOnce(new Error('offline'));
    await act(async () => onlineManager.setOnline(false));
    await pressButton('Sign out');
    unregister.mockClear();
    return push;
  }

  test('reconnecting unregisters the device', async () => {
    const push = await signOutOffline();

    await act(async () => onlineManager.setOnline(true));

    expect(push.unregister).toHaveBeenCalledTimes(1);
  });

  test('the next launch unregisters the device', async () => {
    const push = await signOutOffline();
    await screen.unmountAsync();
    onlineManager.setOnline(true);

    await renderWithProviders(<Actions />, { services: { push } });

    await waitFor(() => expect(push.unregister).toHaveBeenCalledTimes(1));
  });
});

test('the system prompt follows only the accepted explanation', async () => {
  const push = await renderActions('undetermined');

  await pressButton('Book');
  expect(await push.getPermission()).toBe('undetermined');
  await pressButton('Turn on notifications');

  expect(await push.getPermission()).toBe('granted');
});

test.each([
  [13, 0],
  [15, 1],
])('%i days after "Not now", %i offers are shown', async (dayCount, expectedCount) => {
  await renderActions('undetermined');
  await pressButton('Book');
  await pressButton('Not now');

  jest.useFakeTimers({ now: addDays(new Date(), dayCount), advanceTimers: true });
  await pressButton('Book');

  expect(screen.queryAllByText('Want a reminder?')).toHaveLength(expectedCount);
});

test.each(['granted', 'denied'] as const)('nothing is offered once %s', async (permission) => {
  await renderActions(permission);

  await pressButton('Book');

  expect(screen.queryByText('Want a reminder?')).toBeNull();
});

test('a denied permission offers Settings', async () => {
  await renderActions('denied');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
