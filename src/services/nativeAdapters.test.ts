import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import { createCrashReporter } from './createCrashReporter';
import { shareLink } from './shareLink';
import { subscribeToLinks } from './subscribeToLinks';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => 'puddlehop://launch'),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test('Crashlytics starts before the first error', () => {
  createCrashReporter();

  expect(getCrashlytics).toHaveBeenCalled();
});

test('an error is recorded in Crashlytics', () => {
  const error = new Error('Render failed');

  createCrashReporter()(error);

  expect(recordError).toHaveBeenCalledWith('instance', error);
});

test('the share sheet gets the link in the key that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareLink({ title: 'Zoo', url: 'https://example.com/zoo' });

  expect(share.mock.lastCall?.[0]).toEqual(
    Platform.OS === 'ios'
      ? { message: 'Zoo', url: 'https://example.com/zoo' }
      : { title: 'Zoo', message: 'Zoo\nhttps://example.com/zoo' },
  );
});

test('the launch URL and a later one are each reported and cleared', () => {
  const listener = jest.fn();

  subscribeToLinks(listener);
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'puddlehop://later' });

  expect(listener.mock.calls.flat()).toEqual(['puddlehop://launch', 'puddlehop://later']);
  expect(Linking.clearInitialURL).toHaveBeenCalledTimes(2);
});
