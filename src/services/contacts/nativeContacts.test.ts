import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Linking, Platform } from 'react-native';

import { nativeContacts } from './nativeContacts';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const presentPicker = presentContactPickerAsync as jest.Mock;
const requestPermission = requestPermissionsAsync as jest.Mock;
const isIos = Platform.OS === 'ios';

beforeEach(() => {
  presentPicker.mockReset().mockResolvedValue(null);
  requestPermission.mockReset().mockResolvedValue({ granted: true });
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

test('a picked contact yields each phone number and email address once', async () => {
  presentPicker.mockResolvedValue({
    phoneNumbers: [{ number: '555-0142' }, { number: '555-0142' }, {}],
    emails: [{ email: 'dan@example.com' }],
  });

  expect(await nativeContacts.pickContact()).toEqual({
    status: 'picked',
    addresses: [
      { kind: 'phone', value: '555-0142' },
      { kind: 'email', value: 'dan@example.com' },
    ],
  });
});

test('closing the picker is a cancellation', async () => {
  expect(await nativeContacts.pickContact()).toEqual({ status: 'cancelled' });
});

test('only Android needs the contacts permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  const { status } = await nativeContacts.pickContact();

  expect(status).toBe(isIos ? 'cancelled' : 'denied');
  expect(requestPermission).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test('a text message has the bare phone number and the encoded text', async () => {
  await nativeContacts.composeMessage({ kind: 'phone', value: '+1 (312) 555-0142;12' }, 'A & B?');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `sms:+13125550142${isIos ? '&' : '?'}body=A%20%26%20B%3F`,
  );
});

test('an email address opens the mail composer', async () => {
  await nativeContacts.composeMessage({ kind: 'email', value: 'dan+kids@example.com' }, 'Hi');

  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:dan%2Bkids@example.com?body=Hi');
});
