import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { ActivityDetail } from '../../api';
import { buildActivityDetail, buildSession } from '../../testing/activityBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { ActivityDetailScreen } from './ActivityDetailScreen';

const ACTIVITY_PATH = matchPath('/activities/activity-1');
const SESSIONS_PATH = matchPath('/activities/activity-1/sessions');
const params = { activityId: 'activity-1' };

async function renderActivity(overrides: Partial<ActivityDetail> = {}) {
  mockApi.onGet(ACTIVITY_PATH).reply(200, buildActivityDetail(overrides));
  mockApi.onGet(SESSIONS_PATH).reply(200, { items: [buildSession()], nextCursor: null });
  await renderScreen(ActivityDetailScreen, { params, location: null });
  await screen.findByText('Where it is');
}

test('a session shows venue time and the seats left', async () => {
  await renderActivity();

  expect(await screen.findByLabelText('Tue, Mar 24, 10:00 AM, 8 seats left')).toBeOnTheScreen();
});

test('the end of the sessions loads the next page', async () => {
  const fullSession = buildSession({ id: 'session-2', seatsLeft: 0 });
  mockApi.onGet(/cursor=page-2/).reply(200, { items: [fullSession], nextCursor: null });
  mockApi.onGet(SESSIONS_PATH).replyOnce(200, { items: [buildSession()], nextCursor: 'page-2' });
  await renderActivity();

  fireEvent(await screen.findByLabelText('Upcoming sessions'), 'endReached');

  expect(await screen.findByText('Full')).toBeOnTheScreen();
});

test('a drop-in activity shows its weekly hours', async () => {
  await renderActivity({
    availability: { kind: 'opensLater', startsAt: '2099-03-23T09:00:00Z', endsAt: null },
    openingHours: [{ weekday: 1, opensAt: '09:00:00', closesAt: '17:00:00' }],
  });

  expect(screen.getByText('9:00 AM–5:00 PM')).toBeOnTheScreen();
  expect(screen.getAllByText('Closed')).toHaveLength(6);
});

test('a drop-in activity’s main action is directions', async () => {
  await renderActivity({ availability: { kind: 'opensLater', startsAt: null, endsAt: null } });

  expect(screen.getByRole('button', { name: 'Get directions' })).toBeOnTheScreen();
});

test('an activity without dates says so in its schedule and its price bar', async () => {
  await renderActivity({ availability: { kind: 'noDates', startsAt: null, endsAt: null } });

  expect(screen.getAllByText('No upcoming dates')).toHaveLength(2);
});

test('an unrated activity shows no rating', async () => {
  await renderActivity({ ratingAvg: 0, ratingCount: 0 });

  expect(screen.queryByLabelText(/^Rated/)).toBeNull();
});

test('More expands a long description', async () => {
  const description = 'Dig for fossils.'.repeat(20);
  await renderActivity({ description });

  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  expect(screen.getByText(description).props.numberOfLines).toBeUndefined();
});

test('Directions opens the platform’s maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderActivity();

  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));

  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41.92,-87.64',
      android: 'https://www.google.com/maps/dir/?api=1&destination=41.92,-87.64',
    }),
  );
});

test('View listing opens the listing’s own page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderActivity({ url: 'https://example.com/dinos' });

  fireEvent.press(screen.getByRole('button', { name: 'View listing' }));

  expect(openUrl).toHaveBeenLastCalledWith('https://example.com/dinos');
});

test('Retry loads the activity after a failure', async () => {
  mockApi.onGet(ACTIVITY_PATH).networkErrorOnce();
  mockApi.onGet(ACTIVITY_PATH).reply(200, buildActivityDetail());
  await renderScreen(ActivityDetailScreen, { params });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Little Dino Diggers')).toBeOnTheScreen();
});

test('an unknown activity says that it is not listed', async () => {
  mockApi.onGet().reply(404, { code: 'activity_not_found', message: 'no such row' });

  await renderScreen(ActivityDetailScreen, { params });

  expect(await screen.findByText('This activity is no longer listed')).toBeOnTheScreen();
});
