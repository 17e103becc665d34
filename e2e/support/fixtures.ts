import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/browser/preview';
import { TOKEN_KEY } from '../../dev/browser/storage';
import { createDevServerClient, type DevServerClient } from '../../dev/devServer';
import { setSafeAreaInsets } from './device';
import { getServerAddress, PREVIEW_URL, TIME_ZONE } from './environment';
import { startServer } from './server';
import { completeProfile, signInUser, type TestUser } from './users';

interface OpenAppOptions extends Omit<PreviewOptions, 'apiUrl'> {
  deviceLocale?: string;
  timeZone?: string;
  insets?: { top: number; bottom: number };
  /** Runs before the app loads: intercept requests or set `page.clock` here. */
  beforeLoad?(page: Page): Promise<unknown>;
}

interface Fixtures {
  /** Starts the server with its demo data: `test.use({ isSeeded: true })`. */
  isSeeded: boolean;
  /** This test's own dev server, with its own database, clock and rate limits. */
  server: DevServerClient;
  /** Creates an account with a finished profile. */
  signUp(displayName: string, email?: string): Promise<TestUser>;
  /** Signs in a seeded account, or creates one without a profile. */
  signIn(email: string): Promise<TestUser>;
  /** Opens the link `path` on a new device, signed in as `user` unless that is null. */
  openApp(user: TestUser | null, path?: string, options?: OpenAppOptions): Promise<Page>;
}

const PHONE_INSETS = { top: 44, bottom: 20 };

function createStorageState(user: TestUser | null) {
  const localStorage = user ? [{ name: TOKEN_KEY, value: user.token }] : [];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = base.extend<Fixtures>({
  isSeeded: [false, { option: true }],

  server: async ({ isSeeded }, use, testInfo) => {
    const server = await startServer(getServerAddress(testInfo.parallelIndex), isSeeded);
    await use(createDevServerClient(server.url));
    await server.stop();
    if (testInfo.status !== 'passed')
      await testInfo.attach('server.log', { body: server.getLog() });
  },

  signIn: ({ server }, use) => use((email) => signInUser(server, email)),

  signUp: async ({ signIn }, use) => {
    let userCount = 0;
    await use(async (displayName, email = `user${++userCount}@example.com`) =>
      completeProfile(await signIn(email), displayName),
    );
  },

  openApp: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (user, path = '/', options = {}) => {
      const { deviceLocale = 'en-PK', timeZone = TIME_ZONE, insets = PHONE_INSETS } = options;
      const { hideControls = true, permissions, beforeLoad } = options;
      const context = await browser.newContext({
        locale: deviceLocale,
        timezoneId: timeZone,
        storageState: createStorageState(user),
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      const previewOptions = { apiUrl: server.url, hideControls, permissions };
      await page.addInitScript((value) => (window.previewOptions = value), previewOptions);
      await setSafeAreaInsets(page, insets);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    for (const context of contexts) {
      for (const page of context.pages()) await page.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
