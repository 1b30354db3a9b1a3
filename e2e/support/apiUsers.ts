import type { APIRequestContext } from '@playwright/test';

import type { TestUser } from './accounts';

export type ApiUser = Pick<TestUser, 'headers'>;

/** Creates an account that acts through the API only, or signs in to the one with `email`. */
export async function createApiUser(
  api: APIRequestContext,
  displayName?: string,
  email?: string,
): Promise<ApiUser> {
  const response = await api.post('/dev/users', { data: { displayName, email } });
  return { headers: { Authorization: `Bearer ${(await response.json()).accessToken}` } };
}
