import { openTab, signInByEmail } from './support/accounts';
import { createApiUser } from './support/apiUsers';
import { advanceClock, createBookableSession, holdSeat } from './support/bookings';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/photos';
import {
  createActivity,
  fillReview,
  getReviewInput,
  getReviews,
  openReviewComposer,
  postReview,
  reportFromNewAccounts,
  reportReview,
  REVIEW_TEXT,
} from './support/reviews';

const NEW_TEXT = 'Even better on our second visit.';
const THREE_DAYS_IN_SECONDS = 3 * 24 * 60 * 60;

test('acceptance check 7: duplicate review', async ({ api, page, signIn }) => {
  const activityId = await createActivity(api);
  const review = await postReview(api, await signIn(), activityId);

  await openReviewComposer(page, activityId);
  await expect(getReviewInput(page)).toHaveValue(REVIEW_TEXT);
  await fillReview(page, NEW_TEXT);
  await pressButton(page, 'Save changes');

  await expect(page.getByLabel('Average 4.0 from 1 review')).toBeVisible();
  expect(await getReviews(api, activityId)).toMatchObject([{ id: review.id, text: NEW_TEXT }]);
});

test('submitting a second review opens the one posted meanwhile', async ({ api, page, signIn }) => {
  const activityId = await createActivity(api);
  const user = await signIn();
  await openReviewComposer(page, activityId);
  await fillReview(page, NEW_TEXT);
  await postReview(api, user, activityId);

  await pressButton(page, 'Post review');

  await expect(getReviewInput(page)).toHaveValue(REVIEW_TEXT);
  await expect(page.getByRole('button', { name: 'Save changes' })).toBeEnabled();
});

test('a failed upload keeps the review draft', async ({ api, page, signIn }) => {
  const activityId = await createActivity(api);
  await signIn();
  await openReviewComposer(page, activityId);
  await fillReview(page, NEW_TEXT);
  await page.route('**/media', (route) => route.abort(), { times: 1 });

  await choosePhotos(page);
  await page.getByRole('button', { name: 'Retry photo' }).click();
  await pressButton(page, 'Post review');

  await expect(page.getByText('Your review has been posted.')).toBeVisible();
  expect(await getReviews(api, activityId)).toMatchObject([
    { rating: 4, text: NEW_TEXT, photoUrls: [expect.any(String)] },
  ]);
});

test('a guest signs in and continues to the composer', async ({ api, page }) => {
  await api.post('/dev/users', { data: { email: 'dan@example.com', displayName: 'Dan' } });
  await openReviewComposer(page, await createActivity(api));

  await signInByEmail(api, page, 'dan@example.com');

  await expect(getReviewInput(page)).toBeVisible();
});

test('an amenity answer confirms the amenity', async ({ api, page, signIn }) => {
  await signIn();
  await openReviewComposer(page, await createActivity(api));
  await fillReview(page, NEW_TEXT);

  await pressButton(page, 'Stroller access: Yes');
  await pressButton(page, 'Post review');

  await expect(page.getByText('Confirmed by 1 family')).toBeVisible();
});

test('a past booking prompts a review that is marked attended', async ({ api, page, signIn }) => {
  const { sessionId, activityId } = await createBookableSession(api, { priceCents: 0 });
  await holdSeat(api, await signIn(), sessionId);
  await advanceClock(api, THREE_DAYS_IN_SECONDS);
  await page.goto('/');
  await openTab(page, 'Bookings');
  await page.getByText('Past', { exact: true }).click();

  await page.getByRole('radio', { name: '3 stars' }).click();
  await getReviewInput(page).fill(NEW_TEXT);
  await pressButton(page, 'Post review');

  await expect(page.getByText('How was Clay Club?')).toHaveCount(0);
  expect(await getReviews(api, activityId)).toMatchObject([{ rating: 3, attended: true }]);
});

test('an author deletes a review from Profile', async ({ api, page, signIn }) => {
  await postReview(api, await signIn(), await createActivity(api));
  await page.goto('/');
  await openTab(page, 'Profile');
  await pressButton(page, 'Reviews: 1');

  await pressButton(page, 'Your review: options');
  await pressButton(page, 'Delete review');
  await pressButton(page, 'Delete');

  await expect(page.getByText('You haven’t written a review yet')).toBeVisible();
});

test.describe('a one-star and a five-star review', () => {
  let activityId: string;
  let targetId: string;

  test.beforeEach(async ({ api, signIn }) => {
    activityId = await createActivity(api);
    await postReview(api, await createApiUser(api, 'Priya'), activityId, { text: NEW_TEXT });
    const review = await postReview(api, await createApiUser(api, 'Dan'), activityId, {
      rating: 1,
    });
    targetId = review.id;
    await signIn();
  });

  test('three reports from one account hide nothing', async ({ page }) => {
    await page.goto(`/links/activities/${activityId}`);

    await reportReview(page, 'Dan');
    await reportReview(page, 'Dan');
    await reportReview(page, 'Dan');
    await page.goto(`/links/activities/${activityId}`);

    await expect(page.getByText(REVIEW_TEXT)).toBeVisible();
    await expect(page.getByLabel('Average 3.0 from 2 reviews')).toBeVisible();
  });

  test('three accounts hide the review and change the rating', async ({ api, page }) => {
    await reportFromNewAccounts(api, { targetType: 'review', targetId }, 2);
    await page.goto(`/links/activities/${activityId}`);

    await reportReview(page, 'Dan');

    await expect(page.getByLabel('Average 5.0 from 1 review')).toBeVisible();
    await expect(page.getByText(REVIEW_TEXT)).toBeHidden();
  });

  test('blocking an author hides their review', async ({ page }) => {
    await page.goto(`/links/activities/${activityId}`);

    await pressButton(page, 'Dan’s review: options');
    await pressButton(page, 'Block Dan');
    await pressButton(page, 'Block');

    await expect(page.getByText(REVIEW_TEXT)).toBeHidden();
    await expect(page.getByText(NEW_TEXT)).toBeVisible();
  });
});
