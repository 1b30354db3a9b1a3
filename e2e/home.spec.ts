import type { APIRequestContext, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getChicagoDate } from './support/matching';

const ACTIVITY_COUNT = 45;
const SECONDS_PER_DAY = 86_400;
const titles = Array.from({ length: ACTIVITY_COUNT }, (_, index) => `Class ${index + 1}`);

async function createActivities(api: APIRequestContext, activityTitles: string[]) {
  const response = await api.post('/dev/activities', {
    data: activityTitles.map((title) => ({ title })),
  });
  return (await response.json()).map(({ id }) => id);
}

function recordSearchRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).pathname === '/activities') {
      urls.push(request.url());
    }
  });
  return urls;
}

/** Scrolls to the end and returns the title in each row. The list renders only a few at a time. */
async function collectRowTitles(page: Page) {
  const list = page.getByTestId('activity-list');
  const titlesByOffset = new Map<number, string>();
  // The ideas section loads after the first page, and changes the offset of every row below it.
  await page.getByRole('button', { name: /^Share an idea/ }).waitFor();

  await expect(async () => {
    const { rows, remainingHeight } = await list.evaluate((element) => {
      const titleElements = [...element.querySelectorAll('div')].filter(
        (div) => div.childElementCount === 0 && /^Class \d+$/.test(div.textContent),
      );
      const visibleRows = titleElements
        .map((div) => ({ top: div.getBoundingClientRect().top, title: div.textContent }))
        .filter(({ top }) => top > 0 && top < window.innerHeight)
        .map(({ top, title }) => ({ offset: top + element.scrollTop, title }));
      // Measured before the scroll, so that the rows at the very end are read too.
      const remainingHeight = element.scrollHeight - element.scrollTop - element.clientHeight;
      // Scrolling past rows that are not rendered yet would skip them.
      if (visibleRows.length >= 2 || element.scrollTop === 0) {
        element.scrollTop += 300;
      }
      return { rows: visibleRows, remainingHeight };
    });
    rows.forEach(({ offset, title }) => titlesByOffset.set(Math.round(offset / 50), title));
    expect(titlesByOffset.size).toBeGreaterThanOrEqual(ACTIVITY_COUNT);
    expect(remainingHeight).toBeLessThan(2);
  }).toPass({ intervals: [100], timeout: 60_000 });

  return [...titlesByOffset.values()];
}

test('acceptance check 4: infinite scroll', async ({ api, page }) => {
  await createActivities(api, titles);
  const searchUrls = recordSearchRequests(page);
  await page.goto('/');
  await page
    .getByText(/^Class \d+$/)
    .first()
    .waitFor();

  const rowTitles = await collectRowTitles(page);

  expect(rowTitles.toSorted()).toEqual(titles.toSorted());
  expect(searchUrls).toHaveLength(3);
});

test('paging across midnight and a new listing shows each activity once', async ({ api, page }) => {
  await createActivities(api, titles);
  const searchUrls = recordSearchRequests(page);
  await page.goto('/');
  await page
    .getByText(/^Class \d+$/)
    .first()
    .waitFor();
  await createActivities(api, ['Class 46']);
  await api.post('/dev/clock/advance', { data: { seconds: SECONDS_PER_DAY } });

  const rowTitles = await collectRowTitles(page);

  expect(rowTitles.filter((title) => title !== 'Class 46').toSorted()).toEqual(titles.toSorted());
  expect(searchUrls).toHaveLength(3);
});

test('acceptance check 12: campaign window', async ({ api, page }) => {
  const activityIds = await createActivities(api, ['Story Time']);
  const startsOn = getChicagoDate(-7);
  await api.post('/dev/campaigns', {
    data: { title: 'Ended yesterday', activityIds, startsOn, endsOn: getChicagoDate(-1) },
  });
  await api.post('/dev/campaigns', {
    data: { title: 'Ends today', activityIds, startsOn, endsOn: getChicagoDate(0) },
  });

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Ends today' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ended yesterday' })).toHaveCount(0);
});

test('a best-of list opens from Home', async ({ api, page }) => {
  const activityIds = await createActivities(api, ['Story Time', 'Soft Play']);
  await api.post('/dev/lists', { data: { title: 'Best of Chicago', activityIds } });
  await page.goto('/');

  await page.getByRole('button', { name: 'See all of Best of Chicago' }).click();

  await expect(page.getByText('2 activities')).toBeVisible();
});

test('the search bar stays in view when Home is scrolled', async ({ api, page }) => {
  await createActivities(api, titles.slice(0, 10));
  await page.goto('/');
  await page
    .getByText(/^Class \d+$/)
    .first()
    .waitFor();

  await page.getByTestId('activity-list').evaluate((list) => (list.scrollTop = 1000));

  await expect(page.getByRole('heading', { name: 'Let’s go play' })).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Search activities' })).toBeInViewport();
});
