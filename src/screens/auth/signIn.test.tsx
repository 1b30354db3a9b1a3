import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '../../components/Button';
import { RootNavigator } from '../../navigation/RootNavigator';
import { buildSignInResponse, buildUser } from '../../testing/accountBuilders';
import { pressAndroidBack } from '../../testing/androidBack';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

const EMAIL = 'nora@example.com';

const launchApp = (options = {}) =>
  renderWithProviders(<RootNavigator />, { location: null, ...options });
const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));
const enterText = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const onVerify = () => mockApi.onPost(matchPath('/auth/email/verify'));

function storeFlow({ ageSeconds = 0, ...flow } = {}) {
  const codeRequest = { email: EMAIL, sentAt: Date.now() - ageSeconds * 1000 };
  return AsyncStorage.setItem('signInFlow', JSON.stringify({ codeRequest, ...flow }));
}

beforeEach(() => {
  mockApi.onGet(matchPath('/me/provider')).reply(403, { code: 'provider_required', message: '' });
});

test('an email address is trimmed and lowercased', async () => {
  mockApi.onPost(matchPath('/auth/email/request')).reply(204);
  await launchApp();

  await enterText('Email address', ' Nora@Example.com ');
  await pressButton('Email me a code');

  await screen.findByText('Check your email');
  expect(JSON.parse(getRequests('/auth/email/request')[0].data)).toEqual({ email: EMAIL });
});

test('a refused code request is explained inline', async () => {
  mockApi
    .onPost(matchPath('/auth/email/request'))
    .reply(429, { code: 'too_many_codes', message: 'limit=5' });
  await launchApp();

  await enterText('Email address', EMAIL);
  await pressButton('Email me a code');

  expect(await screen.findByText(/a lot of codes/)).toBeOnTheScreen();
});

test('offline, sign-in is disabled with the reason', async () => {
  onlineManager.setOnline(false);

  await launchApp();

  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Connect to sign in.')).toBeOnTheScreen();
});

test('an incorrect code is explained inline', async () => {
  onVerify().reply(422, { code: 'code_incorrect', message: 'code does not match' });
  await storeFlow();
  await launchApp();

  await enterText('6-digit code', '123 456');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test.each([
  [5, false],
  [31, true],
])('%i seconds after a code was sent, resending is offered: %p', async (ageSeconds, isOffered) => {
  await storeFlow({ ageSeconds });

  await launchApp();

  await screen.findByText('Check your email');
  expect(screen.queryByRole('button', { name: 'Send a new code' }) !== null).toBe(isOffered);
});

test('a stored target opens after sign-in and is then forgotten', async () => {
  onVerify().reply(200, buildSignInResponse());
  await storeFlow({ target: { name: 'SavedActivities' } });
  await launchApp();

  await enterText('6-digit code', '123456');

  expect(await screen.findByRole('heading', { name: 'Saved activities' })).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('signInFlow')).toBe('null');
});

test('browsing as a guest forgets the target', async () => {
  await storeFlow({ target: { name: 'SavedActivities' } });
  await launchApp();

  await pressButton('Back');
  await pressButton('Browse as a guest');

  await waitFor(async () => expect(await AsyncStorage.getItem('signInFlow')).toBe('null'));
});

test.each([
  ['family', 'What should we call you?'],
  ['provider', 'Introduce yourself'],
])('a new %s account continues with "%s"', async (role, expectedTitle) => {
  onVerify().reply(200, buildSignInResponse({ user: buildUser({ displayName: '' }) }));
  await storeFlow({ role });
  await launchApp();

  await enterText('6-digit code', '123456');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('the Android back button returns to the previous set-up step', async () => {
  onVerify().reply(200, buildSignInResponse({ user: buildUser({ displayName: '' }) }));
  mockApi.onPatch(matchPath('/me')).reply(200, buildUser());
  await storeFlow();
  await launchApp();
  await enterText('6-digit code', '123456');
  await enterText('Your name', 'Nora');
  await pressButton('Continue');
  await screen.findByText('Who’s coming along?');

  await pressAndroidBack();

  expect(screen.getByText('What should we call you?')).toBeOnTheScreen();
});

test("Sign in with Apple stores the tokens for the server's nonce", async () => {
  const credential = { identityToken: 'identity', authorizationCode: 'code', fullName: 'Nora' };
  const appleSignIn = {
    Button: ({ onPress }) => <Button label="Continue with Apple" onPress={onPress} />,
    requestCredential: async (nonce) => (nonce === 'nonce-1' ? credential : null),
  };
  mockApi.onPost(matchPath('/auth/apple/nonce')).reply(200, { nonce: 'nonce-1' });
  mockApi.onPost(matchPath('/auth/apple'), credential).reply(200, buildSignInResponse());
  const { tokenStore } = await launchApp({ services: { appleSignIn } });

  await pressButton('Continue with Apple');

  await screen.findByText('What should we call you?');
  expect(await tokenStore.load()).toMatchObject({ refreshToken: 'refresh-1' });
});
