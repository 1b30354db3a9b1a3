import { pressButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { createProviderSession } from './support/rosters';

test('Activity Detail shows the seats left in a session', async ({ api, page }) => {
  const response = await api.post('/dev/activities', { data: [{ title: 'Clay Club' }] });
  const [{ id: activityId }] = await response.json();
  await api.post('/dev/sessions', { data: { activityId, capacity: 10, booked: 7 } });
  await page.goto('/');

  await page.getByRole('button', { name: /^Clay Club,/ }).click();

  await expect(page.getByText('3 seats left')).toBeVisible();
});

test('the provider page lists the provider’s other activities', async ({ api, page }) => {
  const response = await api.post('/dev/activities', { data: [{ title: 'Clay Club' }] });
  const [{ id: activityId }] = await response.json();
  const { provider } = await (await api.get(`/activities/${activityId}`)).json();
  await api.post('/dev/activities', { data: [{ title: 'Paint Club', providerId: provider.id }] });
  await page.goto('/');
  await page.getByRole('button', { name: /^Clay Club,/ }).click();

  await page.getByRole('button', { name: provider.name }).click();

  await expect(page.getByRole('heading', { name: provider.name })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Paint Club,/ })).toBeVisible();
});

test('an activity removed after its card loaded says so', async ({ api, page }) => {
  await api.post('/dev/activities', { data: [{ title: 'Clay Club' }] });
  await page.goto('/');
  const card = page.getByRole('button', { name: /^Clay Club,/ });
  await card.waitFor();
  await api.post('/dev/reset');

  await card.click();

  await expect(page.getByText('This activity is no longer listed')).toBeVisible();
});

test('a tapped card’s data shows while the detail request is pending', async ({ api, page }) => {
  await api.post('/dev/activities', { data: [{ title: 'Clay Club', priceCents: 1800 }] });
  await page.route(/\/activities\/[\da-f-]{36}/, () => {});
  await page.goto('/');

  await page.getByRole('button', { name: /^Clay Club,/ }).click();

  await expect(page.getByRole('heading', { name: 'Clay Club' })).toBeVisible();
  await expect(page.getByText('$18 per ticket')).toBeVisible();
});

test('a family reports a provider from its page', async ({ api, page, signIn }) => {
  await createProviderSession(api);
  await signIn({ displayName: 'Nora' });
  await page.goto('/');
  await page.getByRole('button', { name: /^Clay Club,/ }).click();

  await page.getByRole('button', { name: /See all their activities/ }).click();
  for (const name of ['Report this provider', 'Spam or scam', 'Send report']) {
    await pressButton(page, name);
  }

  await expect(page.getByText('Our editors will take a look')).toBeVisible();
});
