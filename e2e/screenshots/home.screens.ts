import type { Page } from '@playwright/test';

import { test } from '../support/screenshots';

const HOME_REQUESTS = /\/(activities|highlights)\?/;

async function openHome(page: Page) {
  await page.goto('/');
  await page.getByText('Best of Chicago').waitFor();
  await page.waitForLoadState('networkidle');
}

test('Home', async ({ capture, page }) => {
  await openHome(page);
  await capture('home');

  const { y } = await page.getByText('Near you').boundingBox();
  await page.getByTestId('activity-list').evaluate((list, top) => (list.scrollTop = top), y - 136);
  await capture('scrolled');

  await page.getByTestId('activity-list').evaluate((list) => (list.scrollTop = 0));
  await page.context().setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await capture('offline');
});

test('Home while loading', async ({ capture, page }) => {
  await page.route(HOME_REQUESTS, () => {});
  await page.goto('/');
  await page.getByText('Near you').waitFor();
  await capture('loading');
});

test('Home when the server is unreachable', async ({ capture, page }) => {
  await page.route(HOME_REQUESTS, (route) => route.abort());
  await page.goto('/');
  await page.getByText('That didn’t load').waitFor();
  await capture('error');
});

test.describe('far from any activity', () => {
  test.use({ searchLocation: { lat: 39.77, lng: -86.16, label: 'Indianapolis, IN' } });

  test('Home', async ({ capture, page }) => {
    await page.goto('/');
    await page.getByText('Nearest places with things to do').waitFor();
    await capture('empty');
  });
});

test('a best-of list', async ({ capture, page }) => {
  await openHome(page);
  await page.getByRole('button', { name: 'See all of Best of Chicago' }).click();
  await page.getByText(/^\d+ activities$/).waitFor();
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
  await page.route(/\/lists\//, (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/lists\/[^?]+/, `lists/${crypto.randomUUID()}`),
    }),
  );
  await openHome(page);
  await page.getByRole('button', { name: 'See all of Best of Chicago' }).click();
  await page.getByText('This list is no longer available').waitFor();
  await capture('removed-list');
});
