import { screen, userEvent } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { buildActivityCard, buildBestOfList, buildCampaign } from '../../testing/builders';
import { getQueryParameters, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { CHICAGO } from '../../testing/renderWithProviders';
import { HomeScreen } from './HomeScreen';

jest.mock('expo-location');

const orlando = { lat: 28.5, lng: -81.4, label: 'Orlando, FL' };
const nearbyActivity = buildActivityCard({ id: 'swim', title: 'Duckling Swim Club' });

function mockActivitiesAt({ lat }: { lat: number }) {
  mockApi.onGet(matchPath('/activities')).reply((request) => {
    const items = Number(getQueryParameters(request).get('lat')) === lat ? [nearbyActivity] : [];
    return [200, { items, nextCursor: null }];
  });
}

beforeEach(() => {
  mockActivitiesAt(CHICAGO);
  mockApi
    .onGet(matchPath('/highlights'))
    .reply(200, { campaigns: [buildCampaign()], lists: [buildBestOfList()] });
  mockApi.onGet(matchPath('/activities/nearest-places')).reply(200, {
    items: [{ ...CHICAGO, distanceKm: 1600, count: 60, isCapped: false }],
  });
});

test.each([
  [/^Duckling Swim Club/, 'ActivityDetail', { activityId: 'swim' }],
  ['Winter wonders', 'Campaign', { campaignId: 'campaign-1' }],
  ['See all of Best of Chicago', 'BestOfList', { listId: 'list-1' }],
  ['Rainy day', 'Search', { filters: { setting: 'indoor' } }],
  ['Music', 'Search', { filters: { category: ['music'] } }],
  ['Map', 'Search', { view: 'map' }],
  ['Filters', 'Search', { openFilters: true }],
  ['Change location, Chicago, IL', 'LocationPicker', undefined],
])('%s opens %s', async (name, expectedRoute, expectedParams) => {
  const { onNavigate } = await renderScreen(HomeScreen);

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

test('nearby activities show when the highlights fail', async () => {
  mockApi.onGet(matchPath('/highlights')).reply(500);

  await renderScreen(HomeScreen);

  expect(await screen.findByText('Our seasonal picks didn’t load.')).toBeOnTheScreen();
  expect(await screen.findByText('Duckling Swim Club')).toBeOnTheScreen();
});

test('an empty place offers the nearest place with activities', async () => {
  await renderScreen(HomeScreen, { location: orlando });

  await userEvent.press(await screen.findByRole('button', { name: /^Chicago, IL, 60 activities/ }));

  expect(await screen.findByText('Duckling Swim Club')).toBeOnTheScreen();
});

test('a search centre from the phone follows it to another city', async () => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  (Location.getCurrentPositionAsync as jest.Mock).mockResolvedValue({
    coords: { latitude: orlando.lat, longitude: orlando.lng },
  });
  mockApi.onGet(matchPath('/geo/nearest')).reply(200, { label: orlando.label });

  await renderScreen(HomeScreen, { location: { ...CHICAGO, isDevicePosition: true } });

  expect(
    await screen.findByRole('button', { name: 'Change location, Orlando, FL' }),
  ).toBeOnTheScreen();
});

test('a revoked permission keeps the saved location without a prompt', async () => {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  await renderScreen(HomeScreen, { location: { ...CHICAGO, isDevicePosition: true } });

  expect(await screen.findByText('Duckling Swim Club')).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
