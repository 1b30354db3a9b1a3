import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../testing/accountBuilders';
import { buildActivityDetail, buildSession } from '../../testing/activityBuilders';
import { buildQuote, buildWaitlistEntry } from '../../testing/bookingBuilders';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import type { WaitlistEntryDetail } from '../../api';
import { BookingScreen } from './BookingScreen';

const ENTRY_PATH = '/sessions/session-1/waitlist';

async function renderBooking(seatsLeft: number, initialEntries: WaitlistEntryDetail[] = []) {
  let entries = initialEntries;
  mockApi
    .onGet(matchPath('/activities/activity-1'))
    .reply(200, buildActivityDetail({ isBookable: true }));
  mockApi
    .onGet(matchPath('/activities/activity-1/sessions'))
    .reply(200, { items: [buildSession({ seatsLeft })], nextCursor: null });
  mockApi.onGet(/\/quote$/).reply(200, buildQuote(seatsLeft));
  mockApi.onGet(/\/alternatives/).reply(200, { items: [] });
  mockApi.onGet(matchPath('/me/waitlist')).reply(() => [200, { items: entries }]);
  mockApi.onPost(matchPath(ENTRY_PATH)).reply(() => {
    entries = [buildWaitlistEntry()];
    return [200, entries[0]];
  });
  mockApi.onDelete(matchPath(ENTRY_PATH)).reply(() => {
    entries = [];
    return [204];
  });
  await renderScreen(BookingScreen, { user: buildUser(), params: { activityId: 'activity-1' } });
}

test('joining the waitlist of a full session shows the position', async () => {
  await renderBooking(0);

  fireEvent.press(await screen.findByRole('button', { name: 'Join the waitlist' }));

  expect(await screen.findByText('You’re 2nd in line')).toBeOnTheScreen();
});

test('a request on a session with seats starts above the seats left', async () => {
  await renderBooking(1);

  fireEvent.press(await screen.findByRole('button', { name: 'Join waitlist' }));
  fireEvent.press(screen.getByRole('button', { name: 'Join the waitlist' }));
  await screen.findByText('You’re 2nd in line');

  expect(JSON.parse(getRequests(ENTRY_PATH)[0]?.data)).toEqual({ qty: 2 });
});

test('leaving the waitlist allows joining again', async () => {
  await renderBooking(0, [buildWaitlistEntry()]);
  await screen.findByText('You’re 2nd in line');

  fireEvent.press(screen.getByRole('button', { name: 'Leave waitlist' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Yes, leave' }));

  expect(await screen.findByRole('button', { name: 'Join the waitlist' })).toBeOnTheScreen();
});
