import { onlineManager } from '@tanstack/react-query';
import MockAdapter from 'axios-mock-adapter';

import { client } from '../api/client.gen';
import { configureHttpClient } from '../services/httpClient';

const API_URL = 'http://api.test';

/** Answers the generated client's requests. It is reset before each test of an importing file. */
export const mockApi = new MockAdapter(client.instance);

/** Matches the URL of `path` with any query string: `mockApi.onGet(matchPath('/highlights'))`. */
export function matchPath(path: string): RegExp {
  return new RegExp(`^(${API_URL})?${path}(\\?|$)`);
}

export function getQueryParameters(request: { url?: string }): URLSearchParams {
  return new URL(client.instance.getUri(request), API_URL).searchParams;
}

/** The requests to `path` so far, oldest first. */
export function getRequests(path: string) {
  return mockApi.history.filter(({ url = '' }) => matchPath(path).test(url));
}

beforeEach(() => {
  mockApi.reset();
  configureHttpClient(API_URL);
  onlineManager.setOnline(true);
});
