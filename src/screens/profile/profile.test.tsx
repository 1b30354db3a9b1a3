import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getProfileQueryKey } from '../../api/@tanstack/react-query.gen';
import { RootNavigator } from '../../navigation/RootNavigator';
import { buildUser } from '../../testing/accountBuilders';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { ChildEditorScreen } from './ChildEditorScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';

const mia = { id: 'child-1', nickname: 'Mia', birthYear: 2022, birthMonth: 8 };
const user = buildUser({ children: [mia], dueDate: '2027-07-02' });

const pressButton = async (name: string | RegExp) =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

async function openProfileTab() {
  const result = await renderWithProviders(<RootNavigator />, { user });
  await userEvent.press(await screen.findByText('Profile'));
  return result;
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

test('an unreachable server shows a retry notice over the cached profile', async () => {
  mockApi.onGet(matchPath('/me')).networkError();
  const { queryClient } = await renderScreen(ProfileScreen, { user });

  await act(() => queryClient.refetchQueries({ queryKey: getProfileQueryKey() }));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Nora Bennett')).toBeOnTheScreen();
});

test('a refused refresh returns to Welcome without tokens', async () => {
  const { queryClient, tokenStore } = await openProfileTab();
  mockApi.onGet(matchPath('/me')).reply(401);
  mockApi.onPost(matchPath('/auth/refresh')).reply(401);

  await act(() => queryClient.refetchQueries({ queryKey: getProfileQueryKey() }));

  expect(await screen.findByText('Big days for little people')).toBeOnTheScreen();
  expect(await tokenStore.load()).toBeNull();
});

test('signing out removes the tokens and the cached profile', async () => {
  mockApi.onPost(matchPath('/auth/sign-out')).reply(204);
  const { queryClient, tokenStore } = await openProfileTab();

  await signOut();

  await screen.findByText('Big days for little people');
  expect(await tokenStore.load()).toBeNull();
  expect(queryClient.getQueryData(getProfileQueryKey())).toBeUndefined();
});

test('an offline sign-out reaches the server when the connection returns', async () => {
  mockApi.onPost(matchPath('/auth/sign-out')).reply(204);
  onlineManager.setOnline(false);
  await renderScreen(ProfileScreen, { user });
  await signOut();
  await screen.findByText('Make it yours');

  await act(async () => onlineManager.setOnline(true));

  await waitFor(() => expect(getRequests('/auth/sign-out')).toHaveLength(1));
});

test('closing an edited form asks before discarding it', async () => {
  await openProfileTab();
  await pressButton('Edit profile');
  await fireEventAsync.changeText(await screen.findByLabelText('Your name'), 'Nora B');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a saved name shows on the profile', async () => {
  mockApi.onPatch(matchPath('/me')).reply(({ data }) => [200, { ...user, ...JSON.parse(data) }]);
  await openProfileTab();
  await pressButton('Edit profile');
  await fireEventAsync.changeText(await screen.findByLabelText('Your name'), ' Nora B ');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Nora B' })).toBeOnTheScreen();
});

test('a child needs a nickname and a birth year', async () => {
  await renderScreen(ChildEditorScreen, { user });

  await pressButton('Save');

  expect(await screen.findByText('Enter a name or nickname.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a year.')).toBeOnTheScreen();
});

test("the server's problem with a field shows beside it", async () => {
  const fields = { birthMonth: 'must not be in the future' };
  mockApi.onPut().reply(422, { code: 'invalid_request', message: 'birthMonth', fields });
  await renderScreen(ChildEditorScreen, { user, params: { child: mia } });

  await pressButton('Save');

  expect(await screen.findByText('Must not be in the future')).toBeOnTheScreen();
});

test('a removed child leaves the profile', async () => {
  mockApi.onDelete(matchPath('/me/children/child-1')).reply(204);
  mockApi.onGet(matchPath('/me')).reply(200, { ...user, children: [] });
  await openProfileTab();
  await pressButton('Mia, Born Aug 2022');

  await pressButton('Remove from profile');
  await pressButton('Remove');

  expect(await screen.findByRole('button', { name: /^Children/ })).toBeOnTheScreen();
});

test('one tap clears the due date', async () => {
  mockApi.onPatch(matchPath('/me'), { dueDate: null }).reply(200, { ...user, dueDate: null });
  const { queryClient } = await renderScreen(ProfileScreen, { user });
  await pressButton('Baby, Due Jul 2');

  await pressButton('Clear due date');

  await waitFor(() => expect(queryClient.getQueryData(getProfileQueryKey()).dueDate).toBeNull());
});

test('a notification switch sends only its own setting', async () => {
  const settings = { bookings: true, reminders: true, messages: true, plans: true };
  mockApi.onGet(matchPath('/me/notification-settings')).reply(200, settings);
  mockApi.onPatch().reply(200, { ...settings, plans: false });
  await renderScreen(NotificationSettingsScreen, { user });

  await fireEventAsync(await screen.findByRole('switch', { name: 'Plans' }), 'valueChange', false);

  await waitFor(() => expect(mockApi.history.patch[0]?.data).toBe('{"plans":false}'));
});

test('an account cannot be deleted before its consequences have loaded', async () => {
  mockApi.onGet(matchPath('/me/deletion-preview')).networkError();

  await renderScreen(DeleteAccountScreen, { user });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('the switch deletes the reviews with the account', async () => {
  mockApi.onGet(matchPath('/me/deletion-preview')).reply(200, { reviewCount: 2 });
  mockApi.onDelete(matchPath('/me')).networkError();
  await renderScreen(DeleteAccountScreen, { user });
  await fireEventAsync(await screen.findByRole('switch'), 'valueChange', true);

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await waitFor(() => expect(mockApi.history.delete[0]?.url).toContain('deleteReviews=true'));
});
