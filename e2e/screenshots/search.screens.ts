import type { Page } from '@playwright/test';

import { test } from '../support/screenshots';

const RESULT_COUNT = /^\d+\+? activit(y|ies)$/;

async function openSearch(page: Page, buttonName: string) {
  await page.goto('/');
  await page.getByRole('button', { name: buttonName, exact: true }).first().click();
}

test('results', async ({ capture, page }) => {
  await openSearch(page, 'Search activities');
  await page.getByRole('searchbox').fill('musuem');
  await page.getByText('Showing results for').waitFor();
  await capture('corrected-text');

  await page.getByRole('searchbox').fill('museum '.repeat(30));
  await page.getByText(RESULT_COUNT).waitFor();
  await capture('text-too-long');
});

test('filters', async ({ capture, captureLargeText, page }) => {
  await openSearch(page, 'Filters');
  const sheet = page.getByRole('dialog');
  for (const name of ['Up to $30', 'Add an age']) {
    await sheet.getByRole('button', { name }).click();
  }
  await sheet.getByText('Filters').scrollIntoViewIfNeeded();
  await capture('age-picker');

  await sheet.getByRole('button', { name: 'Age 2', exact: true }).click();
  await sheet.getByRole('button', { name: /^Show \d/ }).waitFor();
  await capture('filters');
  await captureLargeText('filters');

  await sheet.getByRole('button', { name: 'Food' }).scrollIntoViewIfNeeded();
  await capture('filters-scrolled');

  await sheet.getByRole('button', { name: /^Show / }).click();
  await page.getByText(RESULT_COUNT).waitFor();
  await capture('results');
});

test('no results', async ({ capture, page }) => {
  await openSearch(page, 'Free');
  await page.getByRole('searchbox').fill('Submarine rides');
  await page.getByText('No activities match').waitFor();
  await capture('empty');

  await page.context().setOffline(true);
  await page.getByText('You’re offline').last().waitFor();
  await capture('empty-offline');
});

test('a quick filter', async ({ captureLargeText, captureStates, page }) => {
  await captureStates('results', /\/activities\?.*setting=indoor/, () =>
    openSearch(page, 'Rainy day'),
  );
  await captureLargeText('results');
});

test('a map without its markers', async ({ capture, page }) => {
  // Each change of width requests new markers, and only a 4xx status fails without retries.
  await page.route(/\/clusters\?/, (route) => route.fulfill({ status: 429 }));
  await openSearch(page, 'Map');
  await page.getByRole('alert').waitFor();
  await capture('map-error');

  await page.context().setOffline(true);
  await capture('map-offline');
});

test('map', async ({ capture, page }) => {
  await openSearch(page, 'Map');
  const pin = page.getByRole('button', { name: /^Activity, \$/ }).first();
  await pin.waitFor();
  await capture('map');

  await pin.dispatchEvent('click');
  await page.waitForLoadState('networkidle');
  await capture('map-selected');

  await page.getByRole('searchbox').fill('Submarine rides');
  await page.getByText('No activities match').waitFor();
  await capture('map-empty');
});
