import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '@longbed/stack';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { createHttpClient, getApiUrl, type TestUser } from './api';
import { collectPageErrors } from './page-errors';
import { Phone, type PhoneOptions } from './phone';
import { startPreviewServer } from './preview-server';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const CONSOLE_TOKEN_KEY = 'longbed.console.token';

type TestFixtures = {
  /** The errors of every page that the test opened. The test fails unless it is empty at the end. */
  pageErrors: string[];
  /** Opens a browser context that is closed after the test, and whose errors are collected. */
  openContext: (options?: object) => Promise<BrowserContext>;
  /** Opens the app on a new phone, signed in as `user` unless it is null. */
  openApp: (user: TestUser | null, options?: PhoneOptions) => Promise<Phone>;
  /** Opens the console at a path under /console, signed in as `user` unless it is null. */
  openConsole: (user: TestUser | null, path?: string, contextOptions?: object) => Promise<Page>;
  consoleUrl: string;
  emptyMatchingPool: void;
};

type WorkerFixtures = { previewUrl: string };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, use) => {
      const server = await startPreviewServer(getApiUrl());
      await use(`http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`);
      server.close().closeAllConnections();
    },
    { scope: 'worker' },
  ],

  consoleUrl: async ({}, use) => use(`${getApiUrl()}/console`),

  // An earlier test's waiting job or Online driver would take part in this test's matching.
  emptyMatchingPool: [
    async ({}, use) => {
      await createHttpClient().post('/dev/matching/reset');
      await use();
    },
    { auto: true },
  ],

  pageErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'Errors in the browser').toEqual([]);
  },

  openContext: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      collectPageErrors(context, pageErrors);
      contexts.push(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: async ({ openContext, previewUrl }, use) => {
    await use(async (user, options = {}) =>
      Phone.open(await openContext({ baseURL: previewUrl, viewport: PHONE_VIEWPORT }), user, options),
    );
  },

  openConsole: async ({ openContext, consoleUrl }, use) => {
    await use(async (user, path = '/', contextOptions = {}) => {
      const localStorage = user ? [{ name: CONSOLE_TOKEN_KEY, value: user.token }] : [];
      const context = await openContext({
        ...contextOptions,
        storageState: { cookies: [], origins: [{ origin: getApiUrl(), localStorage }] },
      });
      const page = await context.newPage();
      await page.goto(consoleUrl + path);
      return page;
    });
  },
});
