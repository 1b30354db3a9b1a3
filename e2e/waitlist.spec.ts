import { openTab } from './support/accounts';
import { createApiUser } from './support/apiUsers';
import {
  advanceClock,
  answerPayPal,
  bookSeat,
  declineNotifications,
  getLatestBooking,
  getSessions,
  openBookingScreen,
  openPayPal,
} from './support/bookings';
import { pressButtons } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createMiddaySession, getMidday, joinWaitlist, occupySeat } from './support/waitlists';

test('a waiting family pays for the offer of a freed seat', async ({ api, page, signIn }) => {
  await signIn();
  const { activityId, sessionId } = await createMiddaySession(api);
  const releaseSeat = await occupySeat(api, sessionId);
  await page.goto(`/links/activities/${activityId}`);

  await page.getByRole('button', { name: 'Join waitlist' }).click();
  await page.getByRole('button', { name: 'Join the waitlist' }).click();
  await declineNotifications(page);
  await page.getByText('You’re 1st in line').waitFor();
  await releaseSeat();
  await page.goto('/');
  await page.getByRole('button', { name: 'See offer' }).click();
  await answerPayPal(await openPayPal(page), 'Approve');

  await expect(page.getByText('You’re booked!')).toBeVisible();
});

test('a free offer stays open at launch until it is accepted', async ({ api, page, signIn }) => {
  const user = await signIn();
  const { sessionId } = await createMiddaySession(api, { priceCents: 0 });
  const releaseSeat = await occupySeat(api, sessionId);
  await joinWaitlist(api, user, sessionId);
  await releaseSeat();

  await page.goto('/');
  await page.getByRole('button', { name: 'See offer' }).click();
  await page.getByText('It’s your turn').waitFor();
  const offer = await getLatestBooking(api, user);
  await page.getByRole('button', { name: 'Accept', exact: true }).click();

  expect(offer.isOpenOffer).toBe(true);
  await expect(page.getByText('You’re booked!')).toBeVisible();
});

test('a declined offer passes to the next family', async ({ api, page, signIn }) => {
  const nextFamily = await createApiUser(api);
  const { sessionId } = await createMiddaySession(api);
  const releaseSeat = await occupySeat(api, sessionId);
  await joinWaitlist(api, await signIn(), sessionId);
  await joinWaitlist(api, nextFamily, sessionId);
  await releaseSeat();
  await page.goto('/');

  await pressButtons(page, 'Decline', 'Yes, decline');
  await page.getByText('You’ve declined the offer.').waitFor();
  await advanceClock(api, 1);

  expect(await getLatestBooking(api, nextFamily)).toMatchObject({ isOpenOffer: true });
});

test('a family leaves a waitlist from the Bookings tab', async ({ api, page, signIn }) => {
  const user = await signIn();
  const { sessionId } = await createMiddaySession(api);
  await occupySeat(api, sessionId);
  await joinWaitlist(api, user, sessionId);
  await page.goto('/');
  await openTab(page, 'Bookings');

  await page.getByRole('button', { name: 'Leave waitlist' }).click();
  await page.getByRole('button', { name: 'Yes, leave' }).click();

  await expect(page.getByText('Nothing booked yet')).toBeVisible();
});

test('a booking moves to another session with its payment', async ({ api, page, signIn }) => {
  const user = await signIn();
  const { activityId, sessionId } = await createMiddaySession(api);
  await api.post('/dev/sessions', { data: { activityId, startsAt: getMidday(5) } });
  const { id, paymentOrderId } = await bookSeat(api, user, sessionId);
  await page.goto(`/links/bookings/${id}`);

  await page.getByRole('button', { name: 'Change session' }).click();
  await page.getByRole('button', { name: 'Move booking' }).click();

  await expect(page.getByText(/^Moved to /)).toBeVisible();
  expect(await getSessions(api, activityId)).toMatchObject([{ booked: 0 }, { booked: 1 }]);
  expect(await getLatestBooking(api, user)).toMatchObject({ status: 'confirmed', paymentOrderId });
});

test('a booking that its provider cancelled leads to an alternative', async ({
  api,
  page,
  signIn,
}) => {
  const { sessionId, ownerHeaders } = await createMiddaySession(api);
  await createMiddaySession(api, { title: 'Paint Party', priceCents: 900 });
  const { id } = await bookSeat(api, await signIn(), sessionId);
  await api.post(`/sessions/${sessionId}/cancel`, {
    headers: ownerHeaders,
    data: { reason: 'The kiln is broken.' },
  });
  await page.goto(`/links/bookings/${id}`);

  await page.getByRole('button', { name: /^Book Paint Party/ }).click();

  await expect(page.getByLabel('Total: $9.00')).toBeVisible();
});

test('Booking warns about a chosen child outside the age range', async ({ api, page, signIn }) => {
  const { headers } = await signIn();
  const child = { nickname: 'Mia', birthYear: new Date().getFullYear() - 5, birthMonth: 1 };
  await api.post('/me/children', { headers, data: child });
  const { activityId } = await createMiddaySession(api, { ageMinMonths: 0, ageMaxMonths: 24 });
  await openBookingScreen(page, activityId);

  await page.getByRole('button', { name: /^Mia, / }).click();

  await expect(page.getByText(/Mia is older than this age range\. Check with/)).toBeVisible();
});
