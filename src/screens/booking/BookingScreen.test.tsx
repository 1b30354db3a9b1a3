import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../testing/accountBuilders';
import { buildActivityDetail, buildSession } from '../../testing/activityBuilders';
import { buildQuote } from '../../testing/bookingBuilders';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { BookingScreen } from './BookingScreen';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const SESSIONS_PATH = matchPath('/activities/activity-1/sessions');
const user = buildUser({
  children: [
    { id: 'child-1', nickname: 'Mia', birthYear: 2022, birthMonth: 3 },
    { id: 'child-2', nickname: 'Leo', birthYear: 2024, birthMonth: null },
  ],
});

beforeEach(() => {
  mockApi
    .onGet(matchPath('/activities/activity-1'))
    .reply(200, buildActivityDetail({ isBookable: true }));
  mockApi.onGet(/\/quote$/).reply(200, buildQuote(2));
  mockApi.onPost(matchPath('/bookings')).timeout();
});

async function renderBooking({
  sessions = [buildSession()],
  nextCursor = null as string | null,
} = {}) {
  mockApi.onGet(SESSIONS_PATH).reply(200, { items: sessions, nextCursor });
  await renderScreen(BookingScreen, { user, params: { activityId: 'activity-1' } });
  await screen.findByLabelText('Total: $12.00');
}

async function submitUntilTimeout() {
  const expectedCount = getRequests('/bookings').length + 1;
  fireEvent.press(screen.getByRole('button', { name: 'Pay with PayPal' }));
  await waitFor(() => expect(getRequests('/bookings')).toHaveLength(expectedCount));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Pay with PayPal' })).toBeEnabled(),
  );
  return JSON.parse(getRequests('/bookings').at(-1)?.data);
}

test('the first session with a free seat is selected', async () => {
  const sessions = [
    buildSession({ seatsLeft: 0 }),
    buildSession({ id: 'session-2', startsAt: '2099-03-24T10:30:00+09:00' }),
  ];

  await renderBooking({ sessions });

  expect(screen.getByRole('radio', { name: /10:30 AM/ })).toBeChecked();
});

test('a month on a later page can be chosen', async () => {
  const laterSession = buildSession({ id: 'session-3', startsAt: '2099-06-02T10:00:00+09:00' });
  mockApi.onGet(/cursor=page-2/).reply(200, { items: [laterSession], nextCursor: null });
  const sessions = [
    buildSession(),
    buildSession({ id: 'session-2', startsAt: '2099-03-25T10:00:00+09:00' }),
  ];
  await renderBooking({ sessions, nextCursor: 'page-2' });

  fireEvent.press(screen.getByRole('button', { name: 'March, choose a month' }));
  fireEvent.press(await screen.findByRole('button', { name: 'June 2099' }));

  expect(await screen.findByRole('radio', { name: 'Tuesday, June 2' })).toBeChecked();
});

test('the ticket count follows the selected children', async () => {
  await renderBooking();

  fireEvent.press(screen.getByRole('button', { name: /^Mia/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Leo/ }));

  expect(await submitUntilTimeout()).toMatchObject({
    qty: 2,
    childIds: ['child-1', 'child-2'],
    expectedTotalCents: 2400,
  });
});

test('a pregnancy-only class asks for no children', async () => {
  mockApi
    .onGet(matchPath('/activities/activity-1'))
    .reply(200, buildActivityDetail({ isBookable: true, participants: ['pregnancy'] }));

  await renderBooking();

  expect(screen.queryByText('Who is coming?')).toBeNull();
});

test('the ticket count stops at the seats left', async () => {
  await renderBooking();

  fireEvent.press(screen.getByRole('button', { name: 'More tickets' }));

  expect(screen.getByRole('button', { name: 'More tickets' })).toBeDisabled();
});

test('a retry repeats the clientRequestId', async () => {
  await renderBooking();
  const firstRequest = await submitUntilTimeout();

  const secondRequest = await submitUntilTimeout();

  expect(firstRequest.clientRequestId).toEqual(expect.any(String));
  expect(secondRequest).toEqual(firstRequest);
});

test('a changed booking gets a new clientRequestId', async () => {
  await renderBooking();
  const firstRequest = await submitUntilTimeout();

  fireEvent.press(screen.getByRole('button', { name: 'More tickets' }));
  const secondRequest = await submitUntilTimeout();

  expect(secondRequest.clientRequestId).not.toBe(firstRequest.clientRequestId);
});
