import { screen } from '@testing-library/react-native';

import { buildUser } from '../../testing/accountBuilders';
import { buildActivityCard } from '../../testing/builders';
import { getQueryParameters, getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { CHICAGO } from '../../testing/renderWithProviders';
import { SavedActivitiesScreen } from './SavedActivitiesScreen';

const SAVED_PATH = '/me/saved-activities';
const tripDates = { fromDate: '2099-07-01', toDate: '2099-07-05' };

function renderDuringTrip(items = [buildActivityCard({ title: 'Story Time' })]) {
  mockApi.onGet(matchPath(SAVED_PATH)).reply(200, { items, nextCursor: null });
  return renderScreen(SavedActivitiesScreen, {
    user: buildUser(),
    location: { ...CHICAGO, tripDates },
  });
}

test("the list is requested with the trip's dates", async () => {
  await renderDuringTrip();

  await screen.findByText('Story Time');

  const parameters = getQueryParameters(getRequests(SAVED_PATH).at(-1) ?? {});
  expect(Object.fromEntries(parameters)).toMatchObject(tripDates);
});

test("a notice names the trip's dates", async () => {
  await renderDuringTrip();

  expect(await screen.findByText('Showing dates from your trip, Jul 1–5.')).toBeOnTheScreen();
});

test('an empty list has no trip notice', async () => {
  await renderDuringTrip([]);

  await screen.findByText('Nothing saved yet');

  expect(screen.queryByText(/from your trip/)).toBeNull();
});
