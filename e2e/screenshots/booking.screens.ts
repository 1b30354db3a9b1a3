import type { APIRequestContext } from '@playwright/test';

import { NORA, openTab } from '../support/accounts';
import {
  advanceClock,
  answerPayPal,
  approveOrder,
  bookSeat,
  createBookableSession,
  declineNotifications,
  HOLD_EXPIRY_SECONDS,
  holdSeat,
  openBookingScreen,
  openPayPal,
} from '../support/bookings';
import { CHICAGO } from '../support/locations';
import { test } from '../support/screenshots';

const CAPTURE_REQUEST = /\/capture$/;

async function findSeededActivityId(api: APIRequestContext): Promise<string> {
  const params = { q: 'Little Dino Diggers', lat: CHICAGO.lat, lng: CHICAGO.lng };
  return (await (await api.get('/activities', { params })).json()).items[0].id;
}

test('checkout', async ({ api, capture, captureLargeText, page, signIn }) => {
  test.slow();
  await signIn(NORA);
  await page.goto(`/links/activities/${await findSeededActivityId(api)}`);
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: /^Mia, / }).click();
  await page.getByRole('button', { name: /^Leo, / }).click();
  await capture('form');
  await captureLargeText('form');
  await page.getByRole('button', { name: /choose a month/ }).click();
  await capture('months');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Leo has a nut allergy.');
  await capture('form-end');
  await page.getByLabel(/^Total: /).scrollIntoViewIfNeeded();
  await captureLargeText('form-total');

  const popup = await openPayPal(page);
  await capture('waiting');
  await answerPayPal(popup, 'Cancel');
  await page.getByText('Payment failed').waitFor();
  await capture('failed');
  await captureLargeText('failed');
  await page.getByRole('button', { name: 'View my bookings' }).click();
  await page.getByRole('button', { name: 'Finish paying' }).waitFor();
  await capture('list');
  await captureLargeText('list');
  await page.getByRole('button', { name: /Seats held/ }).click();
  await capture('detail-hold');

  await answerPayPal(await openPayPal(page, 'Finish paying'), 'Approve');
  await declineNotifications(page);
  await capture('confirmed');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).waitFor();
  await capture('detail');
  await captureLargeText('detail');
});

test('Home and past bookings', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await page.goto('/');
  await page.getByText('Your next booking').waitFor();
  await capture('home');
  await openTab(page, 'Bookings');
  await page.getByRole('radio', { name: 'Past' }).click();
  await capture('past');
  await page
    .getByRole('button', { name: /Checked in/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Book again' }).waitFor();
  await capture('detail-past');
});

test('the list’s states', async ({ captureStates, page, signIn }) => {
  await signIn(NORA);
  await captureStates('list', /\/bookings\?/, async () => {
    await page.goto('/');
    await openTab(page, 'Bookings');
  });
});

test('a booking’s states', async ({ api, captureStates, page, signIn }) => {
  const { id } = await bookSeat(api, await signIn(), (await createBookableSession(api)).sessionId);
  // The overview and the list would cache the booking.
  await page.route(/\/bookings\?|\/booking-overview/, () => undefined);
  await captureStates('detail', `**/bookings/${id}`, () => page.goto(`/links/bookings/${id}`));
});

test('the form’s states', async ({ api, captureStates, page, signIn }) => {
  await signIn();
  const { activityId } = await createBookableSession(api);
  await captureStates('form', /\/sessions(\?|$)/, () => openBookingScreen(page, activityId));
});

test('a guest', async ({ capture, page }) => {
  await page.goto('/');
  await openTab(page, 'Bookings');
  await capture('guest');
});

test('no bookings, then a full session', async ({ api, capture, page, signIn }) => {
  const user = await signIn();
  await page.goto('/');
  await openTab(page, 'Bookings');
  await page.getByText('Nothing booked yet').waitFor();
  await capture('empty');

  const { activityId, sessionId } = await createBookableSession(api, {
    capacity: 1,
    priceCents: 0,
  });
  await openBookingScreen(page, activityId);
  await page.getByLabel('Total: Free').waitFor();
  await capture('free');
  await holdSeat(api, user, sessionId);
  await page.getByRole('button', { name: 'Confirm free booking' }).click();
  await page.getByText('This session is full').waitFor();
  await capture('full');
});

test('cancellation and refund', async ({ api, capture, page, signIn }) => {
  const booking = await bookSeat(api, await signIn(), (await createBookableSession(api)).sessionId);
  await page.goto(`/links/bookings/${booking.id}`);
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await capture('cancel');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await page.getByText('You canceled this booking.').waitFor();
  await capture('refund');
});

test('a payment under review', async ({ api, capture, page, signIn }) => {
  const booking = await holdSeat(api, await signIn(), (await createBookableSession(api)).sessionId);
  await approveOrder(api, booking);
  await api.post('/dev/paypal/faults', { data: { operation: 'capture', fault: 'pending' } });
  await page.goto('/');
  await page.getByText('PayPal is reviewing your payment').waitFor();
  await capture('under-review');
});

test('a declined payment', async ({ api, capture, page, signIn }) => {
  const booking = await holdSeat(api, await signIn(), (await createBookableSession(api)).sessionId);
  await approveOrder(api, booking);
  await api.post('/dev/paypal/faults', { data: { operation: 'capture', fault: 'declined' } });
  await page.goto('/');
  await page.getByText('Payment declined').waitFor();
  await capture('declined');
});

test('an unreachable server, then an expired hold', async ({ api, capture, page, signIn }) => {
  await holdSeat(api, await signIn(), (await createBookableSession(api)).sessionId);
  await page.route(CAPTURE_REQUEST, (route) => route.abort());
  await page.goto('/');
  await page.getByRole('alert').waitFor();
  await capture('checking');

  await advanceClock(api, HOLD_EXPIRY_SECONDS);
  await page.unroute(CAPTURE_REQUEST);
  await page.getByText('Booking failed').waitFor();
  await capture('expired');
});
