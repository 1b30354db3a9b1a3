import { NORA, openTab } from '../support/accounts';
import { bookSeat, declineNotifications, openBookingScreen } from '../support/bookings';
import { pressButtons } from '../support/buttons';
import { test } from '../support/screenshots';
import { createMiddaySession, getMidday, occupySeat } from '../support/waitlists';

test('a waitlist and its offer', async ({ api, capture, captureLargeText, page, signIn }) => {
  test.slow();
  await signIn(NORA);
  const { activityId, sessionId } = await createMiddaySession(api);
  const releaseSeat = await occupySeat(api, sessionId);
  await page.goto(`/links/activities/${activityId}`);
  await page.getByRole('button', { name: 'Join waitlist' }).click();
  await page.getByText('This session is full').waitFor();
  await capture('full');
  await page.getByRole('button', { name: 'Join the waitlist' }).click();
  await declineNotifications(page);
  await page.getByText('You’re 1st in line').waitFor();
  await capture('position');
  await page.getByText('You’re 1st in line').scrollIntoViewIfNeeded();
  await captureLargeText('position');

  await releaseSeat();
  await page.goto('/');
  await page.getByRole('button', { name: 'See offer' }).click();
  await capture('offer');
  await captureLargeText('offer');
  await page.context().setOffline(true);
  await capture('offer-offline');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Bookings');
  await page.getByRole('button', { name: 'Leave waitlist' }).waitFor();
  await capture('list');
  await pressButtons(page, 'Decline');
  await capture('decline');
});

test('too few seats, and the age warning', async ({ api, capture, page, signIn }) => {
  await signIn(NORA);
  const { activityId, sessionId } = await createMiddaySession(api, {
    capacity: 2,
    ageMinMonths: 36,
    ageMaxMonths: 96,
  });
  await occupySeat(api, sessionId);
  await openBookingScreen(page, activityId);
  await page.getByRole('button', { name: /^Mia, / }).click();
  await page.getByRole('button', { name: /^Leo, / }).click();
  await capture('age-warning');
});

test('a move, then a cancellation by the provider', async ({
  api,
  capture,
  captureLargeText,
  page,
  signIn,
}) => {
  test.slow();
  const { activityId, sessionId, ownerHeaders } = await createMiddaySession(api);
  await createMiddaySession(api, { title: 'Paint Party', capacity: 8 });
  await api.post('/dev/sessions', { data: { activityId, startsAt: getMidday(5) } });
  const { id } = await bookSeat(api, await signIn(), sessionId);
  await page.goto(`/links/bookings/${id}`);
  await page.getByRole('button', { name: 'Change session' }).click();
  await page.getByText(/^Moving to/).waitFor();
  await capture('move');
  await captureLargeText('move');

  await api.post(`/sessions/${sessionId}/cancel`, {
    headers: ownerHeaders,
    data: { reason: 'The kiln is broken.' },
  });
  await page.goto(`/links/bookings/${id}`);
  await page.getByText('Paint Party').last().waitFor();
  await capture('alternatives');
});

test('a move’s states, without another session', async ({
  api,
  capture,
  captureStates,
  page,
  signIn,
}) => {
  const { id } = await bookSeat(api, await signIn(), (await createMiddaySession(api)).sessionId);
  await page.goto(`/links/bookings/${id}`);
  await captureStates('move', /\/sessions(\?|$)/, () => pressButtons(page, 'Change session'));
  await capture('move-empty');
});
