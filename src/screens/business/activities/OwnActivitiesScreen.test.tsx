import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ManagedActivity } from '../../../api';
import { buildUser } from '../../../testing/accountBuilders';
import { buildManagedActivity } from '../../../testing/listingBuilders';
import { getRequests, matchPath, mockApi } from '../../../testing/mockApi';
import { renderScreen } from '../../../testing/renderScreen';
import { OwnActivitiesScreen } from './OwnActivitiesScreen';

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openActions(overrides: Partial<ManagedActivity>) {
  const activity = buildManagedActivity(overrides);
  const counts = { published: 0, draft: 0, archived: 0, [activity.status]: 1 };
  const shareLink = jest.fn().mockResolvedValue(undefined);

  mockApi
    .onGet(matchPath('/me/activities'))
    .reply(200, { items: [activity], nextCursor: null, counts });
  const { onNavigate } = await renderScreen(OwnActivitiesScreen, {
    user: buildUser(),
    services: { shareLink },
  });
  fireEvent.press(await screen.findByRole('button', { name: /^Actions for/ }));
  return { onNavigate, shareLink };
}

test('publishing an incomplete draft lists what is missing, once each', async () => {
  await openActions({ missingFields: ['lat', 'lng'] });

  pressButton('Publish');

  expect(screen.getAllByText('Put it on the map')).toHaveLength(1);
  expect(getRequests('/activities/activity-1/publish')).toHaveLength(0);
});

test('the list of missing details leads to the editor', async () => {
  const { onNavigate } = await openActions({ missingFields: ['photoUrls'] });

  pressButton('Publish');
  pressButton('Finish the details');

  expect(onNavigate).toHaveBeenCalledWith('ActivityEditor', {
    activityId: 'activity-1',
    step: 'publish',
  });
});

test('unpublishing with booked seats explains the refusal', async () => {
  mockApi
    .onPost(matchPath('/activities/activity-1/unpublish'))
    .reply(409, { code: 'activity_has_bookings', message: 'booked=3' });
  await openActions({ status: 'published', isDeletable: false });

  pressButton('Unpublish');
  pressButton('Unpublish');

  expect(await screen.findByText(/Families have booked seats/)).toBeOnTheScreen();
});

test('a draft that was once published has no delete action', async () => {
  await openActions({ isDeletable: false });

  expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
});

test('Share passes the public link to the share sheet', async () => {
  const { shareLink } = await openActions({ status: 'published' });

  pressButton('Share');

  expect(shareLink.mock.calls[0][0].url).toMatch(/\/links\/activities\/activity-1$/);
});

test('commands are disabled offline', async () => {
  await openActions({});

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a refusal for booked seats leads to the activity’s sessions', async () => {
  const refusal = { code: 'activity_has_bookings', message: '' };
  mockApi.onPost(matchPath('/activities/activity-1/archive')).reply(409, refusal);
  const { onNavigate } = await openActions({ status: 'published' });
  pressButton('Archive');
  pressButton('Archive');

  fireEvent.press(await screen.findByRole('button', { name: 'See who has booked' }));

  expect(onNavigate).toHaveBeenCalledWith('OwnSessions', { activityId: 'activity-1' });
});

test('a published activity leads to its dates', async () => {
  const { onNavigate } = await openActions({ status: 'published' });

  pressButton('Add or change dates');

  expect(onNavigate).toHaveBeenCalledWith('ActivityEditor', {
    activityId: 'activity-1',
    step: 'sessions',
  });
});

test('a published activity leads to its bookings', async () => {
  const { onNavigate } = await openActions({ status: 'published' });

  pressButton('Sessions and bookings');

  expect(onNavigate).toHaveBeenCalledWith('OwnSessions', { activityId: 'activity-1' });
});
