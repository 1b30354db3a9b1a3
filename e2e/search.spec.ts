import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { CHICAGO } from './support/locations';

async function openSearch(page: Page, buttonName: string) {
  await page.goto('/');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}

function getCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

test('acceptance check 3, search filters: age 2 lists only the 0–3 activity', async ({
  api,
  page,
}) => {
  await api.post('/dev/activities', {
    data: [
      { title: 'Toddler Tumble', ageMinMonths: 0, ageMaxMonths: 47 },
      { title: 'Junior Robotics', ageMinMonths: 72, ageMaxMonths: 131 },
    ],
  });
  await openSearch(page, 'Filters');

  await page.getByRole('button', { name: 'Add an age' }).click();
  await page.getByRole('button', { name: 'Age 2', exact: true }).click();
  await page.getByRole('button', { name: 'Show 1 activity' }).click();

  await expect(page.getByRole('heading', { name: '1 activity' })).toBeVisible();
  await expect(getCard(page, 'Toddler Tumble')).toBeVisible();
  await expect(getCard(page, 'Junior Robotics')).toHaveCount(0);
});

test('a typo is corrected', async ({ api, page }) => {
  await api.post('/dev/activities', { data: [{ title: 'Dinosaur Museum' }] });
  await openSearch(page, 'Search activities');

  await page.getByRole('searchbox').fill('musuem');

  await expect(page.getByText('Showing results for museum')).toBeVisible();
  await expect(getCard(page, 'Dinosaur Museum')).toBeVisible();
});

test('widening the radius finds a farther activity', async ({ api, page }) => {
  await api.post('/dev/activities', { data: [{ title: 'Farm Day', lat: CHICAGO.lat + 0.3 }] });
  await openSearch(page, 'Search activities');
  await page.getByText('No activities match; widen radius or clear filters').waitFor();

  await page.getByRole('button', { name: 'Widen to 25 miles: 1 activity' }).click();

  await expect(getCard(page, 'Farm Day')).toBeVisible();
});

test('the slider at its maximum sends a radius that the server accepts', async ({ api, page }) => {
  await api.post('/dev/activities', {
    data: [{ title: 'Story Time' }, { title: 'Farm Day', lat: CHICAGO.lat + 0.8 }],
  });
  await openSearch(page, 'Filters');
  const slider = page.getByRole('slider', { name: 'Search radius' });
  await slider.hover();

  await page.mouse.down();
  await page.mouse.move(389, (await slider.boundingBox())?.y ?? 0, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByText('Within 62 mi')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show 2 activities' })).toBeVisible();
});

test.describe('map', () => {
  test('a price pin shows its card, which opens the activity', async ({ api, page }) => {
    await api.post('/dev/activities', { data: [{ title: 'Clay Club', priceCents: 1800 }] });
    await openSearch(page, 'Map');

    await page.getByRole('button', { name: 'Activity, $18' }).click();
    await getCard(page, 'Clay Club').click();

    await expect(page.getByRole('heading', { name: 'Clay Club' })).toBeVisible();
  });

  test('a cluster zooms in to its pins', async ({ api, page }) => {
    await api.post('/dev/activities', {
      data: [
        { title: 'Clay Club', priceCents: 1800 },
        { title: 'Swim Club', priceCents: 900, lat: CHICAGO.lat + 0.002 },
        { title: 'Farm Day', lat: CHICAGO.lat + 0.15 },
      ],
    });
    await openSearch(page, 'Map');

    await page.getByRole('button', { name: '2 activities, zoom in' }).click();

    await expect(page.getByRole('button', { name: 'Activity, $18' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Activity, $9' })).toBeVisible();
  });

  test('a cluster at one venue lists its activities', async ({ api, page }) => {
    await api.post('/dev/activities', { data: [{ title: 'Clay Club' }, { title: 'Swim Club' }] });
    await openSearch(page, 'Map');

    await page.getByRole('button', { name: '2 activities, one venue' }).click();

    await expect(page.getByText('1 of 2 here')).toBeVisible();
    await expect(getCard(page, '(Clay|Swim) Club')).toHaveCount(2);
  });
});
