import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { ProviderProfile } from '../../api';
import { buildProvider } from '../../testing/activityBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { ProviderScreen } from './ProviderScreen';

const params = { providerId: '1' };

async function renderProvider(overrides: Partial<ProviderProfile>) {
  mockApi.onGet(matchPath('/providers/1')).reply(200, buildProvider(overrides));
  mockApi.onGet(matchPath('/providers/1/activities')).reply(200, { items: [], nextCursor: null });
  await renderScreen(ProviderScreen, { params });
  await screen.findByText('Nothing listed right now');
}

test.each([
  ['+1 (312) 555-0142', 'tel:+13125550142'],
  ['312.555.0142 ext. 7', 'tel:3125550142,7'],
])('Call dials %j as %j', async (phone, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderProvider({ phone });

  fireEvent.press(screen.getByRole('button', { name: /^Call/ }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a device that cannot call shows the number', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler for tel:'));
  await renderProvider({ phone: '312-555-0142' });

  fireEvent.press(screen.getByRole('button', { name: /^Call/ }));

  expect(await screen.findByText('This device can’t call 312-555-0142.')).toBeOnTheScreen();
});

test('a provider without contact details has no contact actions', async () => {
  await renderProvider({ phone: null, website: null });

  expect(screen.queryByRole('button', { name: /Call|Website/ })).toBeNull();
});

test('an unverified provider has no verified mark', async () => {
  await renderProvider({ verified: false });

  expect(screen.queryByText('Verified provider')).toBeNull();
});

test('an unknown provider says that it is not listed', async () => {
  mockApi.onGet().reply(404, { code: 'provider_not_found', message: 'no such row' });

  await renderScreen(ProviderScreen, { params });

  expect(await screen.findByText('This provider is no longer listed')).toBeOnTheScreen();
});
