import { browseAsGuest } from '../support/accounts';
import { test } from '../support/screenshots';

test.use({ searchLocation: null });

test('first launch', async ({ capture, page }) => {
  await page.goto('/');
  await browseAsGuest(page);
  await page.getByText('Find fun close to home').waitFor();
  await capture('first-launch');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByText('Location is off').waitFor();
  await capture('location-denied');
});
