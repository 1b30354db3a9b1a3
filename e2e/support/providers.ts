import type { APIRequestContext, Page } from '@playwright/test';

import { signInPage, type TestUser } from './accounts';

export const PROVIDER_EMAIL = 'maya@example.com';
export const PROVIDER_NAME = 'Tiny Tumblers';
export const SEEDED_PROVIDER_EMAIL = 'elena@example.com';

/** Launches the app in provider mode as `email`, who must own a business. */
export async function openDashboard(
  api: APIRequestContext,
  page: Page,
  email: string,
): Promise<TestUser> {
  const user = await signInPage(api, page, { email });
  await page.addInitScript(() => {
    if (location.protocol === 'http:' && !localStorage.getItem('appMode')) {
      localStorage.setItem('appMode', '"provider"');
    }
  });
  await page.goto('/');
  return user;
}

export async function createProvider(api: APIRequestContext): Promise<void> {
  await api.post('/dev/providers', {
    data: { email: PROVIDER_EMAIL, displayName: 'Maya Ortiz', providerName: PROVIDER_NAME },
  });
}

/** Fills in and submits the business set-up. */
export async function setUpBusiness(page: Page, name = PROVIDER_NAME): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya Ortiz');
  await page.getByRole('textbox', { name: 'Business name' }).fill(name);
  await page.getByRole('button', { name: 'Create my business' }).click();
}
