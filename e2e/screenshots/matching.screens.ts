import type { Page } from '@playwright/test';

import { NORA } from '../support/accounts';
import { advanceClock } from '../support/bookings';
import { pressButton } from '../support/buttons';
import { chooseDestination, fillTripDates, setChicagoHour } from '../support/matching';
import { test as baseTest } from '../support/screenshots';

const test = baseTest.extend<{ setHour: (hour: number) => Promise<void> }>({
  // Scenarios share one server, so its clock is restored afterwards.
  setHour: async ({ api, page }, provide) => {
    let offsetMs = 0;
    await provide(async (hour) => {
      offsetMs = (await setChicagoHour(api, page, hour)).getTime() - Date.now();
    });
    await advanceClock(api, -offsetMs / 1000);
  },
});

async function openToday(page: Page) {
  await page.goto('/');
  await pressButton(page, 'What can we do today?');
}

test('fit', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await page.goto('/');
  await page
    .getByText(/^Fits /)
    .first()
    .waitFor();
  await capture('home');
  await page.getByTestId('activity-list').evaluate((list) => (list.scrollTop = 600));
  await capture('home-scrolled');
  await page
    .getByRole('button', { name: /, Fits Mia,/ })
    .first()
    .click();
  await page.getByText(/will be old enough/).waitFor();
  await capture('detail');
});

test('filters and suggestion', async ({ capture, page, signIn }) => {
  await signIn(NORA);
  await page.goto('/');
  await pressButton(page, 'Filters');
  await pressButton(page, 'Up to $30');
  await pressButton(page, /^Mia, /);
  await pressButton(page, /^Leo, /);
  await capture('filters');
  await pressButton(page, /^Show /);
  await page.getByRole('heading', { name: /^\d+ activities/ }).waitFor();
  await capture('results');
  await page.getByRole('searchbox').fill('prenatal yoga');
  await page.getByRole('button', { name: /: \d+ activit/ }).waitFor();
  await capture('suggestion');
});

test('today', async ({ capture, captureLargeText, captureStates, page, setHour, signIn }) => {
  await setHour(9);
  await signIn(NORA);
  await captureStates('today', '**/activities/today?*', () => openToday(page));
  await capture('today');
  await captureLargeText('today');
  await pressButton(page, /^Who’s coming/);
  await capture('today-party');
  await pressButton(page, 'Show what’s on');
  await pressButton(page, /^Nap time/);
  await capture('today-nap');
});

test('today for a guest, late in the day', async ({ capture, page, setHour }) => {
  await setHour(23);
  await page.route('**/activities/today?*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openToday(page);
  await page.getByText('That’s it for today').waitFor();
  await capture('today-late');
  await pressButton(page, /^Who’s coming/);
  await capture('today-guest-ages');
});

test('trip', async ({ capture, page }) => {
  await page.goto('/');
  await chooseDestination(page, 'Orlando');
  await pressButton(page, 'Add trip dates');
  await fillTripDates(page, 9, 13);
  await capture('trip-dates');
  await pressButton(page, 'Save dates');
  await page.waitForLoadState('networkidle');
  await capture('trip-home');
  await pressButton(page, /^Change location/);
  await capture('trip-picker');
});
