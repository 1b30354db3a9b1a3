import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { test } from '../support/screenshots';

const HOME_REQUESTS = /\/(activities|highlights)\?/;

async function openHome(page: Page) {
  await page.goto('/');
  await page.getByText('Best of Chicago').waitFor();
  await page.waitForLoadState('networkidle');
}

test('Home', async ({ capture, captureLargeText, captureStates, page }) => {
  await captureStates('home', HOME_REQUESTS, () => page.goto('/'));
  await capture('home');
  await captureLargeText('home');

  await page
    .getByRole('heading', { name: 'Near you' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('scrolled');
  await captureLargeText('scrolled');
});

test.describe('far from any activity', () => {
  test.use({ searchLocation: { lat: 39.77, lng: -86.16, label: 'Indianapolis, IN' } });

  test('Home', async ({ capture, page }) => {
    await page.goto('/');
    await page.getByText('Nearest places with things to do').waitFor();
    await capture('empty');
  });
});

test('a best-of list', async ({ capture, captureStates, page }) => {
  await openHome(page);
  await captureStates('best-of-list', /\/lists\//, () =>
    pressButton(page, 'See all of Best of Chicago'),
  );
  await capture('best-of-list');
});

test('a campaign', async ({ capture, page }) => {
  await openHome(page);
  await page
    .getByText(/ideas until/)
    .first()
    .click();
  await page.getByText('In season').waitFor();
  await capture('campaign');
});

test('a removed list', async ({ capture, page }) => {
  await page.goto(`/links/lists/${crypto.randomUUID()}`);
  await page.getByText('This list is no longer available').waitFor();
  await capture('removed-list');
});
