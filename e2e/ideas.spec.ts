import { createApiUser } from './support/apiUsers';
import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { CHICAGO } from './support/locations';
import { createActivity } from './support/reviews';

const IDEA_TEXT = 'Freeze toy dinosaurs and dig them out.';
const IDEA = { text: IDEA_TEXT, audience: 'nearby', lat: CHICAGO.lat, lng: CHICAGO.lng };

test('a shared idea appears on another family’s Home', async ({
  api,
  openSecondDevice,
  page,
  signIn,
}) => {
  await createActivity(api);
  await signIn({ displayName: 'Nora' });
  const otherPage = await openSecondDevice();
  await signIn({ displayName: 'Priya' }, otherPage);
  await page.goto('/');

  await page.getByRole('button', { name: 'Share an idea' }).click();
  await page.getByRole('textbox', { name: 'Your idea' }).fill(IDEA_TEXT);
  await pressButton(page, 'Share idea');
  await page.getByText('Your idea has been shared.').waitFor();
  await otherPage.goto('/');

  await expect(otherPage.getByRole('button', { name: IDEA_TEXT })).toContainText('Nora');
});

test('an edit shows on the idea’s screen', async ({ api, page, signIn }) => {
  await createActivity(api);
  await api.post('/ideas', { headers: (await signIn()).headers, data: IDEA });
  await page.goto('/');
  await page.getByRole('button', { name: IDEA_TEXT }).click();

  await pressButton(page, 'Your idea: options');
  await pressButton(page, 'Edit idea');
  await page.getByText('My plans', { exact: true }).click();
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Shared with plan members')).toBeVisible();
});

test.describe('another family’s idea', () => {
  test.beforeEach(async ({ api, page, signIn }) => {
    const { headers } = await createApiUser(api, 'Priya');
    await api.post('/ideas', { headers, data: { ...IDEA, activityId: await createActivity(api) } });
    await signIn();
    await page.goto('/');
    await page.getByRole('button', { name: IDEA_TEXT }).click();
    await page.getByRole('button', { name: 'Message Priya' }).waitFor();
  });

  test('its activity can be saved', async ({ page }) => {
    await page.getByRole('button', { name: 'Save Story Time' }).last().click();

    await expect(page.getByRole('button', { name: 'Remove Story Time' }).last()).toBeVisible();
  });

  test('its author can be messaged', async ({ page }) => {
    await pressButton(page, 'Message Priya');

    await expect(page.getByText('Only you and Priya are in this conversation.')).toBeVisible();
  });

  test('blocking its author returns to a Home without it', async ({ page }) => {
    await pressButton(page, 'Priya’s idea: options');
    await pressButton(page, 'Block Priya');
    await pressButton(page, 'Block');

    await expect(page.getByRole('button', { name: 'Share an idea' })).toBeVisible();
  });
});
