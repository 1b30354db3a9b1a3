import type { APIRequestContext } from '@playwright/test';

import { createFamily, openTab } from './support/accounts';
import {
  addPhotos,
  chooseArea,
  fillBasics,
  getButton,
  getInput,
  openStep,
  pickValue,
} from './support/activityEditor';
import { bookSeat, createBookableSession } from './support/bookings';
import { confirmAction } from './support/buttons';
import {
  createFailedRefund,
  EDITOR,
  fileReports,
  openConsole,
  openTool,
  pickActivities,
} from './support/editorConsole';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/photos';
import { openDashboard, PROVIDER_EMAIL } from './support/providers';

async function createActivities(api: APIRequestContext, titles: string[]): Promise<string[]> {
  const response = await api.post('/dev/activities', { data: titles.map((title) => ({ title })) });
  return (await response.json()).map(({ id }: { id: string }) => id);
}

/** Returns the id of the reviewed activity. */
async function createReportedReview(api: APIRequestContext, reportCount: number): Promise<string> {
  const [activityId] = await createActivities(api, ['Story Time']);
  const { headers } = await createFamily(api);
  const data = { rating: 1, text: 'Message me for cheaper lessons.' };
  const review = await api.post(`/activities/${activityId}/reviews`, { headers, data });
  await fileReports(api, 'review', (await review.json()).id, reportCount);
  return activityId!;
}

async function getRatingCount(api: APIRequestContext, activityId: string): Promise<number> {
  return (await (await api.get(`/activities/${activityId}`)).json()).ratingCount;
}

test('a family’s Profile has no console', async ({ page, signIn }) => {
  await signIn({ displayName: 'Nora Lee' });

  await page.goto('/');
  await openTab(page, 'Profile');

  await expect(page.getByText('My family')).toBeVisible();
  await expect(page.getByText('Editor Console')).toHaveCount(0);
});

test.describe('as an editor', () => {
  test.beforeEach(async ({ signIn }) => {
    await signIn(EDITOR);
  });

  test('a new list appears on a family’s Home in the editor’s order', async ({
    api,
    openSecondDevice,
    page,
    signIn,
  }) => {
    await createActivities(api, ['Story Time', 'Splash Pad']);
    await openConsole(page, 'Lists');

    await getButton(page, 'New list').click();
    await getInput(page, 'Title').fill('Rainy day rescues');
    await chooseArea(page, '60614');
    await getButton(page, 'Change region').waitFor();
    await getButton(page, 'Add activities').click();
    await pickActivities(page, ['Story Time', 'Splash Pad']);
    await getButton(page, 'Move Splash Pad').click();
    await getButton(page, 'Move to the top').click();
    await getButton(page, 'Save list').click();
    await page.getByText('Live', { exact: true }).waitFor();

    const familyPage = await openSecondDevice();
    await signIn({}, familyPage);
    await familyPage.goto('/');
    await getButton(familyPage, 'See all of Rainy day rescues').click();
    await expect(getButton(familyPage, /^(Splash Pad|Story Time)/)).toHaveText([
      /Splash Pad/,
      /Story Time/,
    ]);
  });

  test('a new campaign with a trending activity appears on a family’s Home', async ({
    api,
    openSecondDevice,
    page,
    signIn,
  }) => {
    const [activityId] = await createActivities(api, ['Splash Pad']);
    const familyPage = await openSecondDevice();
    const { headers } = await signIn({}, familyPage);
    await api.put(`/me/saved-activities/${activityId}`, { headers });
    await openConsole(page, 'Campaigns');

    await getButton(page, 'New campaign').click();
    await getInput(page, 'Title').fill('Summer splash');
    await choosePhotos(page);
    await pickValue(page, 'First day', '2020-06-01');
    await pickValue(page, 'Last day', '2038-08-31');
    await getButton(page, 'Add activities').click();
    await page.getByRole('radio', { name: 'Trending' }).click();
    await pickActivities(page, ['Splash Pad 1 save']);
    await getButton(page, 'Save campaign').click();
    await getButton(page, 'Edit Summer splash').waitFor();

    await familyPage.goto('/');
    await expect(familyPage.getByText('Summer splash')).toBeVisible();
  });

  test('a campaign keeps its picture through an edit', async ({ api, page }) => {
    const activityIds = await createActivities(api, ['Splash Pad']);
    await api.post('/dev/campaigns', { data: { title: 'Summer', activityIds } });
    await openConsole(page, 'Campaigns');

    await getButton(page, 'Edit Summer').click();
    await getInput(page, 'Title').fill('High summer');
    await getButton(page, 'Save campaign').click();

    await expect(getButton(page, 'Edit High summer')).toBeVisible();
  });

  test('a deleted list leaves the console', async ({ api, page }) => {
    const activityIds = await createActivities(api, ['Splash Pad']);
    await api.post('/dev/lists', { data: { title: 'Top ten', activityIds } });
    await openConsole(page, 'Lists');

    await getButton(page, 'Delete Top ten').click();
    await confirmAction(page, 'Delete');

    await expect(page.getByText('No lists yet')).toBeVisible();
  });

  test('closing an edited list asks first', async ({ page }) => {
    await openConsole(page, 'Lists');
    await getButton(page, 'New list').click();
    await getInput(page, 'Title').fill('Top ten');

    await getButton(page, 'Close').click();
    await confirmAction(page, 'Keep editing');

    await expect(getInput(page, 'Title')).toHaveValue('Top ten');
  });

  test('restoring a hidden review returns it to the rating', async ({ api, page }) => {
    const activityId = await createReportedReview(api, 3);
    await openConsole(page);

    await getButton(page, 'Restore Review of Story Time').click();

    await expect(page.getByText('All clear')).toBeVisible();
    expect(await getRatingCount(api, activityId)).toBe(1);
  });

  test('removing a review takes it out of the rating', async ({ api, page }) => {
    const activityId = await createReportedReview(api, 1);
    await openConsole(page);

    await getButton(page, 'Remove Review of Story Time').click();
    await confirmAction(page, 'Remove');

    await expect(page.getByText('All clear')).toBeVisible();
    expect(await getRatingCount(api, activityId)).toBe(0);
  });

  test('the audit log names the editor who decided', async ({ api, page }) => {
    await createReportedReview(api, 1);
    await openConsole(page);
    await getButton(page, 'Keep Review of Story Time').click();
    await page.getByText('All clear').waitFor();

    await openTool(page, 'Audit log');

    await expect(page.getByText('Kept a review')).toBeVisible();
    await expect(page.getByText(/By Jo Park · .+ at /)).toBeVisible();
  });

  test('a suspended author can be restored', async ({ api, page }) => {
    await createReportedReview(api, 1);
    await openConsole(page);
    await getButton(page, /^Details of Review/).click();
    await getButton(page, 'Suspend Chris M.').click();
    await confirmAction(page, 'Suspend');

    await openTool(page, 'Suspended accounts');
    await getButton(page, 'Restore Chris M.').click();
    await confirmAction(page, 'Restore');

    await expect(page.getByText('No one is suspended')).toBeVisible();
  });

  test('the owner of a removed activity sees that it was removed', async ({
    api,
    openSecondDevice,
    page,
  }) => {
    const { provider } = await (
      await api.post('/dev/providers', { data: { email: PROVIDER_EMAIL } })
    ).json();
    const [{ id }] = await (
      await api.post('/dev/activities', { data: [{ title: 'Clay Club', providerId: provider.id }] })
    ).json();
    await fileReports(api, 'activity', id);
    await openConsole(page);

    await getButton(page, 'Remove Clay Club').click();
    await confirmAction(page, 'Remove');

    const ownerPage = await openSecondDevice();
    await openDashboard(api, ownerPage, PROVIDER_EMAIL);
    await openTab(ownerPage, 'Activities');
    await expect(ownerPage.getByText('Removed by Puddlehop')).toBeVisible();
  });

  test('a provider with a balance leaves the list once verified', async ({ api, page }) => {
    const { sessionId } = await createBookableSession(api);
    await bookSeat(api, await createFamily(api), sessionId);
    await openConsole(page);
    await openTool(page, 'Providers to verify');
    await page
      .getByText(/^\$\d+\.\d\d$/)
      .last()
      .waitFor();

    await getButton(page, 'Verify Little Acorns').click();
    await confirmAction(page, 'Verify');

    await expect(page.getByText('Everyone is verified')).toBeVisible();
  });

  test('retrying a failed refund repays the family', async ({ api, page }) => {
    const { paymentOrderId } = await createFailedRefund(api);
    await openConsole(page);
    await openTool(page, 'Failed refunds');

    await getButton(page, 'Retry Clay Club').click();
    await confirmAction(page, 'Retry refund');

    await expect(page.getByText('No failed refunds')).toBeVisible();
    await expect
      .poll(async () => (await api.get(`/dev/paypal/orders/${paymentOrderId}`)).json())
      .toMatchObject({ refundCount: 1 });
  });

  test('the first drop-in place of an empty database reaches a guest’s Home', async ({
    openSecondDevice,
    page,
  }) => {
    await openConsole(page);
    await openTool(page, 'Drop-in places');

    await getButton(page, 'Add a place').click();
    await fillBasics(page, 'Oz Park');
    await openStep(page, 'Photos');
    await addPhotos(page);
    await openStep(page, 'Where');
    await chooseArea(page, '60614');
    await getButton(page, 'Change area').waitFor();
    await openStep(page, 'Hours');
    await openStep(page, 'Publish');
    await getButton(page, 'Publish').click();
    await page.getByText('Free · Drop-in').waitFor();
    await page.getByRole('radio', { name: 'Published 1', checked: true }).waitFor();

    const guestPage = await openSecondDevice();
    await guestPage.goto('/');
    await expect(getButton(guestPage, /^Oz Park/)).toContainText(/Open/);
  });
});
