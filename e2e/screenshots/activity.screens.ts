import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import { CHICAGO } from '../support/locations';
import { getChicagoDate } from '../support/matching';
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

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

test('an activity with sessions', async ({ capture, captureLargeText, captureStates, page }) => {
  await captureStates('detail', DETAIL_REQUEST, () => openActivity(page, /Little Dino Diggers/));
  await capture('detail');
  await captureLargeText('detail');

  await scrollToHeading(page, 'Sessions');
  await capture('sessions');
  await captureLargeText('sessions');

  await scrollToHeading(page, 'Where it is');
  await capture('address');
});

test('the photo viewer', async ({ capture, page }) => {
  await openActivity(page, /Little Dino Diggers/);
  await pressButton(page, 'Photo 1 of 3');
  await capture('photo-viewer');
});

test('a provider’s page', async ({ capture, captureLargeText, captureStates, page }) => {
  await openActivity(page, /Little Dino Diggers/);
  await captureStates('provider', /\/providers\/[\da-f-]{36}$/, () =>
    pressButton(page, /Verified provider$/),
  );
  await capture('provider');
  await captureLargeText('provider');
});

test.describe('during a trip', () => {
  const tripDates = { fromDate: getChicagoDate(9), toDate: getChicagoDate(16) };
  test.use({ searchLocation: { ...CHICAGO, tripDates } });

  test('an activity', async ({ capture, page }) => {
    await openActivity(page, /Little Dino Diggers/);
    await page
      .getByRole('button', { name: 'All dates' })
      .evaluate((button) => button.scrollIntoView({ block: 'center' }));
    await capture('trip-sessions');
  });
});

test('a drop-in activity', async ({ capture, page }) => {
  await openActivity(page, /Playground/);
  await scrollToHeading(page, 'Opening hours');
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

  await scrollToHeading(page, 'Sessions');
  await capture('no-dates');
});

test('a removed activity', async ({ capture, page }) => {
  await page.route(DETAIL_REQUEST, (route) =>
    route.fulfill({ status: 404, json: { code: 'activity_not_found', message: 'not found' } }),
  );
  await openActivity(page, /Little Dino Diggers/);
  await page.getByText('This activity is no longer listed').waitFor();
  await capture('removed');
});
