import type { Page } from '@playwright/test';

import { browseAsGuest } from '../support/accounts';
import { test } from '../support/screenshots';

const getField = (page: Page) => page.getByRole('textbox', { name: 'ZIP code or city' });

async function openPicker(page: Page) {
  await page.getByRole('button', { name: /Change location/ }).click();
}

test.describe('fresh install', () => {
  test.use({ searchLocation: null });

  test('first launch', async ({ capture, page }) => {
    await page.goto('/');
    await browseAsGuest(page);
    await page.getByText('Find fun close to home').waitFor();
    await capture('first-launch');

    await page.getByRole('button', { name: 'Use my location' }).click();
    await page.getByText('Location is off').waitFor();
    await capture('permission-denied');
  });
});

test('Location Picker', async ({ capture, page }) => {
  await page.goto('/');
  for (const text of ['Orlando', 'Milwaukee', '60201', '60614']) {
    await openPicker(page);
    await getField(page).fill(text);
    await getField(page).press('Enter');
    await page.getByText('Where should we look?').waitFor({ state: 'detached' });
  }
  await openPicker(page);
  await capture('picker');

  await getField(page).fill('Spring');
  await page
    .getByText(/^Springfield/)
    .first()
    .waitFor();
  await capture('suggestions');

  await getField(page).fill('Qqqzzz');
  await getField(page).press('Enter');
  await page.getByRole('alert').waitFor();
  await capture('unknown-place');
});
