import type { APIRequestContext, Page } from '@playwright/test';

import { openTab } from './support/accounts';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import {
  addChild,
  addHours,
  chooseDestination,
  createClass,
  fillTripDates,
  formatChicagoDate,
  setChicagoHour,
} from './support/matching';

const UNDER_SEVENS = { title: 'Clay Club', ageMinMonths: 0, ageMaxMonths: 83, priceCents: 1200 };
const PRESCHOOLERS = { title: 'Junior Chess', ageMinMonths: 48, ageMaxMonths: 83 };
const ORLANDO = { lat: 28.54, lng: -81.38 };

test.describe('fit', () => {
  test.beforeEach(async ({ api, page, signIn }) => {
    const user = await signIn({ displayName: 'Nora' });
    await addChild(api, user, 'Mia', 5);
    await addChild(api, user, 'Leo', 2);
    await api.post('/dev/activities', { data: [UNDER_SEVENS, PRESCHOOLERS] });
    await page.goto('/');
  });

  test('a card names the children that it fits', async ({ page }) => {
    await expect(page.getByRole('button', { name: /^Clay Club, Fits Mia and Leo,/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Junior Chess, Fits Mia,/ })).toBeVisible();
  });

  test('Activity Detail says when a child will be old enough', async ({ page }) => {
    await pressButton(page, /^Junior Chess/);

    await expect(page.getByText(/^Leo will be old enough in January \d{4}\.$/)).toBeVisible();
  });

  test('a child’s chip filters the search', async ({ page }) => {
    await pressButton(page, 'Filters');

    await pressButton(page, /^Leo, /);
    await pressButton(page, 'Show 1 activity');

    await expect(page.getByRole('heading', { name: '1 activity' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Remove filter: Leo' })).toBeVisible();
  });

  test('removing a child updates the cards', async ({ page }) => {
    await page.getByText('Fits Mia and Leo').waitFor();
    await openTab(page, 'Profile');

    await pressButton(page, /^Leo/);
    await pressButton(page, /^Remove/);
    await page
      .getByRole('button', { name: /^Remove/ })
      .last()
      .click();
    await openTab(page, 'Home');

    await expect(page.getByRole('button', { name: /^Clay Club, Fits Mia,/ })).toBeVisible();
  });
});

test.describe('today', () => {
  test('a result shows the party’s total and books its session', async ({ api, page, signIn }) => {
    const now = await setChicagoHour(api, page, 9);
    const user = await signIn({ displayName: 'Nora' });
    await addChild(api, user, 'Mia', 5);
    await addChild(api, user, 'Leo', 2);
    await createClass(api, UNDER_SEVENS, addHours(now, 2));
    await createClass(api, PRESCHOOLERS, addHours(now, 2));
    await page.goto('/');

    await pressButton(page, 'What can we do today?');
    await expect(page.getByText(/ total$/)).toHaveText(['$24 total']);
    await pressButton(page, 'Book Clay Club, Today 11:00 AM');

    await expect(page.getByLabel('tickets: 2')).toBeVisible();
  });

  test('a guest gives ages in place of children', async ({ api, page }) => {
    const now = await setChicagoHour(api, page, 9);
    await createClass(api, UNDER_SEVENS, addHours(now, 2));
    await page.goto('/');
    await pressButton(page, 'What can we do today?');

    await pressButton(page, /^Who’s coming/);
    await pressButton(page, 'Age 3');
    await pressButton(page, 'Add an age');
    await pressButton(page, 'Age 3');
    await pressButton(page, 'Show what’s on');

    await expect(page.getByText('$24 total')).toBeVisible();
  });

  test('the nap time is still avoided after a restart', async ({ api, page }) => {
    const now = await setChicagoHour(api, page, 11);
    await createClass(api, UNDER_SEVENS, addHours(now, 2));
    await page.goto('/');
    await pressButton(page, 'What can we do today?');
    await page.getByText('$12 total').waitFor();
    await pressButton(page, /^Nap time/);
    await pressButton(page, 'Avoid this time');

    await page.reload();
    await pressButton(page, 'What can we do today?');

    await expect(page.getByText('Nothing in the next 4 hours')).toBeVisible();
  });

  test('the evening leads to tomorrow’s activities', async ({ api, page }) => {
    const now = await setChicagoHour(api, page, 21);
    await createClass(api, UNDER_SEVENS, addHours(now, 13));
    await page.goto('/');
    await pressButton(page, 'What can we do today?');
    await page.getByText('That’s it for today').waitFor();

    await pressButton(page, 'See what’s on tomorrow');

    await expect(page.getByRole('heading', { name: '1 activity' })).toBeVisible();
  });
});

test('an empty search offers the change that helps most', async ({ api, page }) => {
  await api.post('/dev/activities', { data: [UNDER_SEVENS, { ...PRESCHOOLERS, priceCents: 900 }] });
  await page.goto('/');
  await pressButton(page, 'Free');
  await page.getByText('No activities match; widen radius or clear filters').waitFor();

  await pressButton(page, 'Try any price: 2 activities');

  await expect(page.getByRole('heading', { name: '2 activities' })).toBeVisible();
});

test('a card found by date opens its activity at that date', async ({ api, page }) => {
  const now = await setChicagoHour(api, page, 21);
  const activityId = await createClass(api, UNDER_SEVENS, addHours(now, 1));
  await api.post('/dev/sessions', { data: { activityId, startsAt: addHours(now, 13) } });
  await page.goto('/');
  await pressButton(page, 'Filters');
  await pressButton(page, 'Pick a date');
  await page.locator('input[aria-label="Which day?"]').fill(formatChicagoDate(addHours(now, 13)));
  await pressButton(page, 'Done');
  await pressButton(page, 'Show 1 activity');

  await pressButton(page, /^Clay Club, Tomorrow/);

  await page.getByRole('heading', { name: /^Sessions from/ }).waitFor();
  await expect(page.getByLabel('Upcoming sessions').getByRole('button')).toHaveText([/^Tomorrow/]);
});

test.describe('trips', () => {
  async function planTrip(api: APIRequestContext, page: Page) {
    await createClass(api, { title: 'Before the trip', ...ORLANDO }, addHours(new Date(), 48));
    await createClass(api, { title: 'During the trip', ...ORLANDO }, addHours(new Date(), 24 * 11));
    await page.goto('/');
    await chooseDestination(page, 'Orlando');
    await page.getByText('Before the trip').waitFor();
    await pressButton(page, 'Add trip dates');
    await fillTripDates(page, 9, 13);
    await pressButton(page, 'Save dates');
    // A click that the closing sheet intercepts is retried with a scroll, which pins the search bar.
    await page.getByLabel('Bottom sheet backdrop').waitFor({ state: 'detached' });
  }

  test('Home and Search list only what is on during the trip', async ({ api, page }) => {
    await planTrip(api, page);

    await expect(page.getByText('During the trip')).toBeVisible();
    await expect(page.getByText('Before the trip')).toHaveCount(0);
    await pressButton(page, 'Search activities');
    await expect(page.getByRole('heading', { name: '1 activity' })).toBeVisible();
  });

  test('one tap goes back home, also after a restart', async ({ api, page }) => {
    await planTrip(api, page);
    await page.reload();

    await pressButton(page, 'Back home to Chicago, IL');

    await expect(
      page.getByRole('button', { name: 'Change location, Chicago, IL', exact: true }),
    ).toBeVisible();
  });
});
