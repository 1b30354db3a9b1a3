import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Availability } from '../../api';
import { buildUser } from '../../testing/accountBuilders';
import { buildActivityDetail, buildSession } from '../../testing/activityBuilders';
import { buildActivityCard } from '../../testing/builders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { CHICAGO } from '../../testing/renderWithProviders';
import { ActivityDetailScreen } from './ActivityDetailScreen';

const tripDates = { fromDate: '2099-07-01', toDate: '2099-07-05' };
const julySession = buildSession({ id: 'july-session', startsAt: '2099-07-02T10:00:00+09:00' });
const julyAvailability: Availability = {
  kind: 'session',
  sessionId: julySession.id,
  startsAt: julySession.startsAt,
  endsAt: null,
};

/** The activity's next session is in March; the one in July is on the second page. */
async function renderDuringTrip(availability: Availability) {
  mockApi.onGet(/cursor=page-2/).reply(200, { items: [julySession], nextCursor: null });
  mockApi
    .onGet(matchPath('/activities/activity-1/sessions'))
    .reply(200, { items: [buildSession()], nextCursor: 'page-2' });
  mockApi
    .onGet(matchPath('/activities/activity-1'))
    .reply(200, buildActivityDetail({ isBookable: true }));
  mockApi
    .onGet(/\/activities\/cards.*fromDate=2099-07-01/)
    .reply(200, { items: [buildActivityCard({ availability })] });
  return renderScreen(ActivityDetailScreen, {
    params: { activityId: 'activity-1' },
    location: { ...CHICAGO, tripDates },
    user: buildUser(),
  });
}

test('the sessions start at the first day of the trip', async () => {
  await renderDuringTrip(julyAvailability);
  await screen.findByText('Sessions from Jul 1');

  expect(await screen.findByText('Thu, Jul 2')).toBeOnTheScreen();
  expect(screen.queryByText('Tue, Mar 24')).toBeNull();
});

test('Book starts with the session during the trip', async () => {
  const { onNavigate } = await renderDuringTrip(julyAvailability);
  await screen.findByText('Sessions from Jul 1');

  fireEvent.press(screen.getByRole('button', { name: 'Book' }));

  expect(onNavigate).toHaveBeenCalledWith('Booking', {
    activityId: 'activity-1',
    sessionId: julySession.id,
  });
});

test('All dates shows the sessions before the trip', async () => {
  await renderDuringTrip(julyAvailability);

  fireEvent.press(await screen.findByRole('button', { name: 'All dates' }));

  expect(await screen.findByText('Tue, Mar 24')).toBeOnTheScreen();
});

test('an activity that ends before the trip stays bookable', async () => {
  const { queryClient } = await renderDuringTrip({ kind: 'noDates', startsAt: null, endsAt: null });
  await screen.findByText('Tue, Mar 24');

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.getByRole('button', { name: 'Book' })).toBeOnTheScreen();
});
