import {
  test as baseTest,
  expect,
  type APIRequestContext,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import type { SearchLocation } from '../../src/contexts/SearchLocationContext';
import type { Coordinate } from '../../src/services/map/types';
import { signInPage, type TestUser, type UserOptions } from './accounts';
import { startApiServer, type ApiServer } from './apiServer';
import { CHICAGO, createStorageState } from './locations';
import { startPreviewServer, type RunningServer } from './previewServer';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const API_STARTUP_TIMEOUT_MS = 300_000;

interface TestFixtures {
  /** The search location saved on the device; null is a fresh install. */
  searchLocation: SearchLocation | null;
  /** The position that the device reports; null denies the location permission. */
  deviceLocation: Coordinate | null;
  /** Sends requests to this worker's API server; a status outside 2xx and 3xx throws. */
  api: APIRequestContext;
  /** Opens a blank page on another device, which has its own storage. */
  openSecondDevice: () => Promise<Page>;
  /** Call before `goto`: the page, by default the first device's, then launches signed in. */
  signIn: (options?: UserOptions, targetPage?: Page) => Promise<TestUser>;
  preparePage: (page: Page) => Promise<Page>;
  apiState: void;
}

interface WorkerFixtures {
  /** True keeps the development seed; false empties the database before each test. */
  isSeeded: boolean;
  apiServer: ApiServer;
  previewServer: RunningServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { option: true, scope: 'worker' }],
  searchLocation: [CHICAGO, { option: true }],
  deviceLocation: [null, { option: true }],

  apiServer: [
    async ({ isSeeded }, provide) => {
      const server = await startApiServer(isSeeded);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: API_STARTUP_TIMEOUT_MS },
  ],

  previewServer: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewServer }, provide) => provide(previewServer.url),

  storageState: ({ previewServer, searchLocation }, provide) =>
    provide(createStorageState(previewServer.url, searchLocation)),

  geolocation: ({ deviceLocation }, provide) =>
    provide(
      deviceLocation ? { latitude: deviceLocation.lat, longitude: deviceLocation.lng } : undefined,
    ),

  permissions: ({ deviceLocation }, provide) =>
    provide(deviceLocation ? ['geolocation'] : undefined),

  api: async ({ playwright, apiServer }, provide) => {
    const api = await playwright.request.newContext({
      baseURL: apiServer.url,
      failOnStatusCode: true,
    });
    await provide(api);
    await api.dispose();
  },

  apiState: [
    async ({ api, apiServer, isSeeded }, provide, testInfo) => {
      if (!isSeeded) {
        await api.post('/dev/reset');
      }
      apiServer.takeLog();
      await provide();
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('api.log'), apiServer.takeLog());
      }
    },
    { auto: true },
  ],

  preparePage: async ({ apiServer }, provide) => {
    const pageErrors: Error[] = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.addInitScript((apiUrl) => (window.puddlehopApiUrl = apiUrl), apiServer.url);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      return page;
    });
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  page: async ({ page, preparePage }, provide) => provide(await preparePage(page)),

  signIn: ({ api, page }, provide) =>
    provide((options = {}, targetPage = page) => signInPage(api, targetPage, options)),

  openSecondDevice: async ({ browser, preparePage }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return preparePage(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
