import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { nativeAppleSignIn } from './nativeAppleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const tokens = { identityToken: 'identity', authorizationCode: 'code' };

test('only iOS offers Sign in with Apple', () => {
  expect(nativeAppleSignIn !== null).toBe(Platform.OS === 'ios');
});

if (nativeAppleSignIn) {
  const { requestCredential } = nativeAppleSignIn;

  test('the nonce reaches Apple unhashed', async () => {
    signInAsync.mockResolvedValue(tokens);

    await requestCredential('nonce-1');

    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
  });

  test.each([
    [{ givenName: 'Nora', familyName: 'Bennett' }, 'Nora Bennett'],
    [{ givenName: null, familyName: null }, null],
  ])('the name %j is sent as %p', async (fullName, expectedName) => {
    signInAsync.mockResolvedValue({ ...tokens, fullName });

    expect(await requestCredential('nonce-1')).toEqual({ ...tokens, fullName: expectedName });
  });

  test('cancelling is not an error', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await requestCredential('nonce-1')).toBeNull();
  });

  test('any other failure rejects', async () => {
    signInAsync.mockRejectedValue(new Error('ERR_REQUEST_FAILED'));

    await expect(requestCredential('nonce-1')).rejects.toThrow('ERR_REQUEST_FAILED');
  });
}
