import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { test } from '../support/screenshots';

const getField = (page: Page) => page.getByRole('textbox', { name: 'ZIP code or city' });

async function openPicker(page: Page) {
  await page.getByRole('button', { name: /Change location/ }).click();
}

test('Location Picker', async ({ capture, captureLargeText, page }) => {
  await page.goto('/');
  for (const text of ['Orlando', 'Milwaukee', '60201', '60614']) {
    await openPicker(page);
    await getField(page).fill(text);
    await getField(page).press('Enter');
    await page.getByText('Where should we look?').waitFor({ state: 'detached' });
  }
  await openPicker(page);
  await capture('picker');
  await captureLargeText('picker');

  await pressButton(page, /^Distance/);
  await capture('distance');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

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

  await page.context().setOffline(true);
  await capture('picker-offline');
});
