import type { APIRequestContext, Page } from '@playwright/test';

import type { Role, SignInResponse, UserProfile } from '../../src/api';

/** The email of an existing user, such as a seeded login, signs in as that user. */
export interface UserOptions {
  email?: string;
  displayName?: string;
  role?: Role;
}

export interface TestUser extends UserProfile {
  /** For requests as this user: `api.get('/me', { headers: user.headers })`. */
  headers: { Authorization: string };
}

export const NORA: UserOptions = { email: 'nora@example.com' };

/** Writes the tokens to the preview's token store, once, so that a later sign-out lasts. */
export async function signInPage(
  api: APIRequestContext,
  page: Page,
  options: UserOptions,
): Promise<TestUser> {
  const response = await api.post('/dev/users', { data: options });
  const { accessToken, refreshToken, user }: SignInResponse = await response.json();
  await page.addInitScript(
    ({ marker, tokens }) => {
      if (location.protocol === 'http:' && !localStorage.getItem(marker)) {
        localStorage.setItem(marker, 'true');
        localStorage.setItem('authTokens', JSON.stringify(tokens));
      }
    },
    {
      marker: `e2e-${crypto.randomUUID()}`,
      tokens: { userId: user.id, accessToken, refreshToken },
    },
  );
  return { ...user, headers: { Authorization: `Bearer ${accessToken}` } };
}

/** Creates a user for `api` requests only. */
export async function createFamily(
  api: APIRequestContext,
  displayName = 'Chris M.',
): Promise<TestUser> {
  const { user, accessToken } = await (
    await api.post('/dev/users', { data: { displayName } })
  ).json();
  return { ...user, headers: { Authorization: `Bearer ${accessToken}` } };
}

export async function getEmailedCode(api: APIRequestContext, email: string): Promise<string> {
  const { items } = await (await api.get('/dev/emails', { params: { to: email } })).json();
  return items[0].body.match(/\b\d{6}\b/)[0];
}

/** Goes from Welcome to code entry. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByText('Check your email').waitFor();
}

export async function enterCode(api: APIRequestContext, page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await getEmailedCode(api, email));
}

/** Signs in from Welcome. An account without a name then sees the family set-up. */
export async function signInByEmail(api: APIRequestContext, page: Page, email: string) {
  await requestCode(page, email);
  await enterCode(api, page, email);
}

export async function browseAsGuest(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Browse as a guest' }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
