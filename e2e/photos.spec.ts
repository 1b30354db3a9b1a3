import { openTab } from './support/accounts';
import { expect, test } from './support/fixtures';
import { choosePhotos } from './support/photos';

test('a failed photo upload keeps the draft and succeeds on retry', async ({
  api,
  page,
  signIn,
}) => {
  const user = await signIn({ displayName: 'Nora' });
  await page.goto('/');
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Nora Bennett');
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });

  await choosePhotos(page, 'Add a photo');
  await expect(page.getByRole('alert')).toContainText('We can’t reach Puddlehop');
  await expect(saveButton).toBeDisabled();
  await page.getByRole('button', { name: 'Retry photo' }).click();
  await saveButton.click();

  await expect(page.getByRole('heading', { name: 'Nora Bennett' })).toBeVisible();
  const { avatarUrl } = await (await api.get('/me', { headers: user.headers })).json();
  expect((await api.get(avatarUrl)).headers()['content-type']).toBe('image/jpeg');
});
