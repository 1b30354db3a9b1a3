import { addDays } from 'date-fns';

import { openTab, signInByEmail } from './support/accounts';
import {
  advanceClock,
  answerPayPal,
  approveOrder,
  bookSeat,
  createBookableSession,
  declineNotifications,
  getLatestBooking,
  getSessions,
  HOLD_EXPIRY_SECONDS,
  holdSeat,
  openBookingScreen,
  openPayPal,
} from './support/bookings';
import { openLink } from './support/device';
import { expect, test } from './support/fixtures';

const CONFIRMED_TITLE = 'You’re booked!';

test('acceptance check 5: paid booking', async ({ api, page, signIn }) => {
  await signIn();
  const { activityId } = await createBookableSession(api, { capacity: 2 });
  await openBookingScreen(page, activityId);

  await page.getByRole('button', { name: 'More tickets' }).click();
  await answerPayPal(await openPayPal(page), 'Approve');
  await declineNotifications(page);

  await expect(page.getByText(CONFIRMED_TITLE)).toBeVisible();
  await expect(page.getByText('2 tickets · $24.00').last()).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: /, Full$/ })).toBeVisible();
});

test('acceptance check 6: payment cancelled', async ({ api, page, signIn }) => {
  await signIn();
  const { activityId } = await createBookableSession(api, { capacity: 2 });
  await openBookingScreen(page, activityId);
  await page.getByRole('button', { name: 'More tickets' }).click();

  await answerPayPal(await openPayPal(page), 'Cancel');
  await page.getByText(/You were not charged/).waitFor();
  await advanceClock(api, HOLD_EXPIRY_SECONDS);
  await page.getByRole('button', { name: 'View my bookings' }).click();

  await expect(page.getByRole('button', { name: /Failed.*Clay Club/ })).toBeVisible();
  expect(await getSessions(api, activityId)).toMatchObject([{ seatsLeft: 2 }]);
});

test('a cancelled payment can be retried during the hold', async ({ api, page, signIn }) => {
  await signIn();
  await openBookingScreen(page, (await createBookableSession(api)).activityId);
  await answerPayPal(await openPayPal(page), 'Cancel');

  await answerPayPal(await openPayPal(page, 'Try again with PayPal'), 'Approve');

  await expect(page.getByText(CONFIRMED_TITLE)).toBeVisible();
});

test('an approval after the hold has expired is not charged', async ({ api, page, signIn }) => {
  const user = await signIn();
  const { activityId, sessionId } = await createBookableSession(api, { capacity: 1 });
  await openBookingScreen(page, activityId);
  const popup = await openPayPal(page);
  const { paymentOrderId } = await getLatestBooking(api, user);
  await advanceClock(api, HOLD_EXPIRY_SECONDS);
  const { accessToken } = await (await api.post('/dev/users', { data: {} })).json();
  await holdSeat(api, { headers: { Authorization: `Bearer ${accessToken}` } }, sessionId);

  await answerPayPal(popup, 'Approve');

  await expect(page.getByText('Booking failed')).toBeVisible();
  await expect(page.getByText(/You were not charged/)).toBeVisible();
  const order = await (await api.get(`/dev/paypal/orders/${paymentOrderId}`)).json();
  expect(order.captureCount).toBe(0);
});

test('a payment approved before the app closed resumes at launch', async ({
  api,
  page,
  signIn,
}) => {
  const user = await signIn();
  const { sessionId } = await createBookableSession(api);
  await approveOrder(api, await holdSeat(api, user, sessionId));

  await page.goto('/');

  await expect(page.getByText(CONFIRMED_TITLE)).toBeVisible();
});

test('a return link that reaches the navigator opens no second screen', async ({
  api,
  page,
  signIn,
}) => {
  const user = await signIn();
  await openBookingScreen(page, (await createBookableSession(api)).activityId);
  await openPayPal(page);
  const booking = await getLatestBooking(api, user);
  await approveOrder(api, booking);

  await openLink(page, `puddlehop://links/bookings/${booking.id}?payment=approved`);
  await declineNotifications(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeVisible();
});

test('a free booking is confirmed without PayPal', async ({ api, page, signIn }) => {
  const user = await signIn();
  await openBookingScreen(page, (await createBookableSession(api, { priceCents: 0 })).activityId);
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Nut allergy');

  await page.getByRole('button', { name: 'Confirm free booking' }).click();

  await expect(page.getByText(CONFIRMED_TITLE)).toBeVisible();
  expect(await getLatestBooking(api, user)).toMatchObject({
    paymentOrderId: null,
    note: 'Nut allergy',
  });
});

test('a double tap books once', async ({ api, page, signIn }) => {
  await signIn();
  const { activityId } = await createBookableSession(api, { priceCents: 0 });
  await openBookingScreen(page, activityId);

  await page.getByRole('button', { name: 'Confirm free booking' }).dblclick();

  await expect(page.getByText(CONFIRMED_TITLE)).toBeVisible();
  expect(await getSessions(api, activityId)).toMatchObject([{ booked: 1 }]);
});

test('a session tile opens Booking on that session', async ({ api, page, signIn }) => {
  await signIn();
  const { activityId } = await createBookableSession(api);
  const startsAt = addDays(new Date(), 40).toISOString();
  await api.post('/dev/sessions', { data: { activityId, startsAt, capacity: 7 } });
  await page.goto(`/links/activities/${activityId}`);

  await page.getByRole('button', { name: /7 seats left/ }).click();

  await expect(page.getByRole('radio', { name: /7 seats left/ })).toBeChecked();
});

test('a guest who presses Book signs in and continues', async ({ api, page }) => {
  await api.post('/dev/users', { data: { email: 'ada@example.com', displayName: 'Ada' } });
  await openBookingScreen(page, (await createBookableSession(api)).activityId);

  await signInByEmail(api, page, 'ada@example.com');

  await expect(page.getByRole('button', { name: 'Pay with PayPal' })).toBeEnabled();
});

test('a cancelled booking is refunded', async ({ api, page, signIn }) => {
  const user = await signIn();
  await bookSeat(api, user, (await createBookableSession(api)).sessionId);
  await page.goto('/');
  await page.getByRole('button', { name: /Your next booking/ }).click();

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await page.getByText('You canceled this booking.').waitFor();
  await advanceClock(api, 1);

  await expect(page.getByText('Refunded in full', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Bookings');
  await expect(page.getByRole('button', { name: /Refunded.*Clay Club/ })).toBeVisible();
});

test.describe('on a fresh install', () => {
  test.use({ searchLocation: null });

  test('a booking made from a link leads to its detail', async ({ api, page, signIn }) => {
    await signIn();
    const { activityId } = await createBookableSession(api, { priceCents: 0 });
    await openBookingScreen(page, activityId);
    await page.getByRole('button', { name: 'Confirm free booking' }).click();
    await declineNotifications(page);

    await page.getByRole('button', { name: 'View booking' }).click();

    await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeVisible();
  });
});
