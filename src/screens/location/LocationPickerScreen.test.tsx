import { screen, userEvent } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { LocationPickerScreen } from './LocationPickerScreen';

jest.mock('expo-location');

const evanston = { lat: 42.05, lng: -87.69, label: 'Evanston, IL', postalCode: '60201' };
const requestPermission = Location.requestForegroundPermissionsAsync as jest.Mock;
const getPosition = Location.getCurrentPositionAsync as jest.Mock;

const getField = () => screen.getByLabelText('ZIP code or city');
const pressUseMyLocation = () =>
  userEvent.press(screen.getByRole('button', { name: 'Use my location' }));

test('a submitted postal code becomes the search location', async () => {
  mockApi.onGet(matchPath('/geo/resolve')).reply(200, evanston);
  const { onNavigate } = await renderScreen(LocationPickerScreen);

  await userEvent.type(getField(), '60201', { submitEditing: true });

  expect(await screen.findByLabelText('Map of Evanston, IL')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('GO_BACK', undefined);
});

test('an unknown place asks again and keeps the text', async () => {
  mockApi
    .onGet(matchPath('/geo/resolve'))
    .reply(404, { code: 'location_not_found', message: 'no match' });
  await renderScreen(LocationPickerScreen);

  await userEvent.type(getField(), 'Zzz', { submitEditing: true });

  expect(await screen.findByRole('alert')).toHaveTextContent(/We don’t know that place/);
  expect(getField()).toHaveDisplayValue('Zzz');
});

test('a suggestion can be chosen while typing', async () => {
  mockApi.onGet(matchPath('/geo/suggestions')).reply(200, { items: [evanston] });
  await renderScreen(LocationPickerScreen);
  await userEvent.type(getField(), 'Eva');

  await userEvent.press(
    await screen.findByRole('button', { name: 'Evanston, IL, 60201' }, { timeout: 10_000 }),
  );

  expect(screen.getByLabelText('Map of Evanston, IL')).toBeOnTheScreen();
});

test('a denied permission explains how to enable it', async () => {
  requestPermission.mockResolvedValue({ granted: false });
  await renderScreen(LocationPickerScreen);

  await pressUseMyLocation();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('disabled location services suggest typing a place', async () => {
  requestPermission.mockResolvedValue({ granted: true });
  getPosition.mockRejectedValue(new Error('Location services are disabled'));
  await renderScreen(LocationPickerScreen);

  await pressUseMyLocation();

  expect(await screen.findByText('We couldn’t find you')).toBeOnTheScreen();
});

test('the position is used even when its city cannot be looked up', async () => {
  requestPermission.mockResolvedValue({ granted: true });
  getPosition.mockResolvedValue({ coords: { latitude: 42.05, longitude: -87.69 } });
  mockApi.onGet(matchPath('/geo/nearest')).networkError();
  await renderScreen(LocationPickerScreen);

  await pressUseMyLocation();

  expect(await screen.findByLabelText('Map of My location')).toBeOnTheScreen();
});
