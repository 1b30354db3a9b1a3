import type { APIRequestContext, Page } from '@playwright/test';

import { NORA, openTab } from '../support/accounts';
import { pressButton } from '../support/buttons';
import { CHICAGO } from '../support/locations';
import { choosePhotos } from '../support/photos';
import {
  fillReview,
  openReviewComposer,
  postReview,
  reportFromNewAccounts,
} from '../support/reviews';
import { test } from '../support/screenshots';

async function findActivityId(api: APIRequestContext): Promise<string> {
  const params = { lat: CHICAGO.lat, lng: CHICAGO.lng, q: 'Little Dino Diggers' };
  return (await (await api.get('/activities', { params })).json()).items[0].id;
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '130px';
    heading.scrollIntoView({ block: 'start' });
  });
}

test('reviews of an activity', async ({ api, capture, captureLargeText, page, signIn }) => {
  await signIn();
  await page.goto(`/links/activities/${await findActivityId(api)}`);
  await page.getByText(/Confirmed by/).waitFor();
  await scrollToHeading(page, 'Amenities');
  await capture('amenities');
  await scrollToHeading(page, 'Reviews and tips');
  await capture('section');
  await pressButton(page, 'See all reviews and tips');
  await capture('list');
  await captureLargeText('list');
  await page
    .getByRole('button', { name: /^Photo 2 of \d by/ })
    .first()
    .click();
  await capture('photo-viewer');
  await pressButton(page, 'Next photo');
  await page.getByText('3 of 3').waitFor();
  await pressButton(page, 'Zoom in');
  await capture('photo-zoomed');
  await pressButton(page, 'Close photos');
  await page
    .getByRole('button', { name: /review: options/ })
    .first()
    .click();
  await capture('menu');
  await pressButton(page, 'Report this review');
  await capture('report');
});

test('the composer', async ({ api, capture, captureLargeText, page, signIn }) => {
  const activityId = await findActivityId(api);
  const user = await signIn();
  await openReviewComposer(page, activityId);
  await pressButton(page, 'Post review');
  await capture('composer-invalid');
  await fillReview(page, 'Mia still talks about her fossil. Small groups and kind guides.');
  await choosePhotos(page);
  await pressButton(page, 'Stroller access: Yes');
  await capture('composer');
  await page.getByRole('button', { name: 'Baby changing: No' }).scrollIntoViewIfNeeded();
  await captureLargeText('composer');
  await postReview(api, user, activityId);
  await pressButton(page, 'Post review');
  await page.getByText('Use what I just wrote').scrollIntoViewIfNeeded();
  await capture('composer-duplicate');
  await page.context().setOffline(true);
  await capture('composer-offline');
});

test('own posts', async ({ api, capture, page, signIn }) => {
  const review = await postReview(api, await signIn(NORA), await findActivityId(api));
  await reportFromNewAccounts(api, { targetType: 'review', targetId: review.id }, 3);
  await page.goto('/');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Reviews: \d/ }).click();
  await page.getByText('Hidden for now').waitFor();
  await capture('own-reviews');
});

test('ideas', async ({ capture, captureLargeText, page, signIn }) => {
  await signIn(NORA);
  await page.goto('/');
  await page.getByRole('button', { name: 'See all ideas' }).waitFor();
  await scrollToHeading(page, 'Ideas from parents');
  await capture('ideas-rail');
  await pressButton(page, 'See all ideas');
  await capture('ideas');
  await captureLargeText('ideas');
  await page
    .getByRole('button')
    .filter({ has: page.locator('img') })
    .first()
    .click();
  await capture('idea');
  await pressButton(page, 'Back');
  await pressButton(page, 'New idea');
  await capture('idea-composer');
  await captureLargeText('idea-composer');
});

test('no posts', async ({ capture, page, signIn }) => {
  await signIn();
  await page.goto('/');
  await openTab(page, 'Profile');
  await pressButton(page, 'My reviews, tips and ideas');
  await page.getByText('Ideas', { exact: true }).click();
  await page.getByText('You haven’t shared an idea yet').waitFor();
  await capture('own-ideas-empty');
});

test('reviews that fail to load', async ({ api, capture, page }) => {
  await page.route('**/review-summary', (route) => route.abort());
  await page.goto(`/links/activities/${await findActivityId(api)}`);
  await scrollToHeading(page, 'Reviews and tips');
  await page.getByRole('alert').waitFor();
  await capture('section-error');
});

test('the states of own posts', async ({ captureStates, page, signIn }) => {
  await signIn(NORA);
  await page.goto('/');
  await openTab(page, 'Profile');
  await pressButton(page, 'My reviews, tips and ideas');
  await captureStates('own-ideas', /\/me\/ideas/, () =>
    page.getByRole('radio', { name: 'Ideas' }).click(),
  );
});

test('the states of the list', async ({ api, captureStates, page }) => {
  await page.goto(`/links/activities/${await findActivityId(api)}`);
  await pressButton(page, 'See all reviews and tips');
  await captureStates('tips', /\/reviews\?kind=tip/, () =>
    page.getByRole('radio', { name: 'Tips' }).click(),
  );
});
