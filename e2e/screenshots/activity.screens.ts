import type { Page } from '@playwright/test';

import { test } from '../support/screenshots';

const DETAIL_REQUEST = /\/activities\/[\da-f-]{36}\?/;

async function openActivity(page: Page, cardName: RegExp) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Search activities' }).click();
  await page.getByText(/^\d+ activities$/).waitFor();
  await page.getByRole('searchbox').fill(cardName.source);
  await page.getByText(/^\d activit(y|ies)$/).waitFor();
  await page.getByRole('button', { name: cardName }).first().click();
}

async function scrollToEnd(page: Page) {
  await page
    .getByRole('button', { name: 'Directions' })
    .evaluate((button) => button.scrollIntoView({ block: 'start' }));
}

test('an activity with sessions', async ({ capture, page }) => {
  await openActivity(page, /Little Dino Diggers/);
  await page
    .getByText(/seats left/)
    .first()
    .waitFor();
  await capture('detail');

  await scrollToEnd(page);
  await capture('sessions');

  await page.getByRole('button', { name: /Verified provider|See all their/ }).click();
  await page.getByRole('heading', { name: 'Activities', exact: true }).waitFor();
  await capture('provider');
});

test('a drop-in activity', async ({ capture, page }) => {
  await openActivity(page, /Playground/);
  await page.getByText('Opening hours').waitFor();
  await capture('drop-in');

  await scrollToEnd(page);
  await capture('opening-hours');
});

test('a long listing without dates', async ({ capture, page }) => {
  await page.route(DETAIL_REQUEST, async (route) => {
    const response = await route.fetch();
    const activity = await response.json();
    const json = {
      ...activity,
      title:
        'Little Dino Diggers: a hands-on introduction to paleontology for curious preschoolers',
      description: `${activity.description} `.repeat(5),
      url: 'https://example.com/listing',
      availability: { kind: 'noDates', startsAt: null, endsAt: null },
    };
    await route.fulfill({ response, json });
  });
  await openActivity(page, /Little Dino Diggers/);
  await page.getByText('View listing').waitFor();
  await capture('long-listing');

  await scrollToEnd(page);
  await capture('no-dates');
});

test('loading', async ({ capture, page }) => {
  await page.route(DETAIL_REQUEST, () => {});
  await openActivity(page, /Little Dino Diggers/);
  await capture('loading');
});

test('an unreachable server, then no connection', async ({ capture, page }) => {
  await page.route(DETAIL_REQUEST, (route) => route.abort());
  await openActivity(page, /Little Dino Diggers/);
  await page.getByRole('alert').waitFor();
  await capture('error');

  await page.context().setOffline(true);
  await capture('offline');
});

test('a removed activity', async ({ capture, page }) => {
  await page.route(DETAIL_REQUEST, (route) =>
    route.fulfill({ status: 404, json: { code: 'activity_not_found', message: 'not found' } }),
  );
  await openActivity(page, /Little Dino Diggers/);
  await page.getByText('This activity is no longer listed').waitFor();
  await capture('removed');
});
