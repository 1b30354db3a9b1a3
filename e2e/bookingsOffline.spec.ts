import type { Page } from '@playwright/test';

import { openTab } from './support/accounts';
import { bookSeat, createBookableSession } from './support/bookings';
import { readStorage, relaunchOffline, waitUntilStored } from './support/device';
import { expect, test } from './support/fixtures';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

function getBookingCard(page: Page) {
  return page.getByRole('button', { name: /Confirmed.*Clay Club/ });
}

test.beforeEach(async ({ api, page, signIn }) => {
  const user = await signIn();
  const { activityId, sessionId } = await createBookableSession(api);
  await bookSeat(api, user, sessionId);
  await page.goto(`/links/activities/${activityId}`);
  await waitUntilStored(page, 'listActivitySessions');
  await waitUntilStored(page, 'listBookings');
});

test('acceptance check 11: offline', async ({ page }) => {
  await relaunchOffline(page);

  await openTab(page, 'Bookings');
  await getBookingCard(page).click();

  await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  await getBookingCard(page).click();
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toBeDisabled();
  await expect(page.getByText('Connect to book', { exact: true })).toBeVisible();
});

test('bookings outlast a failed refetch and three days offline', async ({ page }) => {
  await page.route(/\/bookings\?/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'failed' } }),
  );
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Bookings');
  await page.getByText('Couldn’t refresh').waitFor();

  await page.clock.setSystemTime(Date.now() + THREE_DAYS_MS);
  await relaunchOffline(page);
  await openTab(page, 'Bookings');

  await expect(getBookingCard(page)).toBeVisible();
  await expect(page.getByText(/cancel\. Last updated \w{3} \d+/)).toBeVisible();
});

test('no booking remains after sign-out and an immediate close', async ({ page }) => {
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Bookings');
  await getBookingCard(page).waitFor();

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Browse as a guest' }).waitFor();
  await relaunchOffline(page);
  await openTab(page, 'Bookings');

  await expect(page.getByText('Keep your tickets in one place')).toBeVisible();
  expect(await readStorage(page)).not.toContain('paymentOrderId');
});
