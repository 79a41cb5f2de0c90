import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { i18n } from '@/i18n/i18n';
import { startTestServer, type TestServer } from './test-server';
import { createTestUser, type Credentials, type TestUser, type TestUserOptions } from './test-user';

export { expect };

export interface ProjectOptions {
  isSeeded: boolean;
  safeAreaInsets: { top: number; bottom: number };
}

interface TestFixtures {
  server: TestServer;
  /** Translates a `namespace:key` into the project's language. */
  t: (key: string, options?: Record<string, unknown>) => string;
  createUser: (options?: TestUserOptions) => Promise<TestUser>;
  /** Signs in through the screens and waits for the calendar. */
  signIn: (page: Page, credentials: Credentials) => Promise<void>;
  /** A page with its own storage, like another phone. */
  openDevice: () => Promise<Page>;
  prepareContext: (context: BrowserContext) => Promise<void>;
}

export const test = base.extend<TestFixtures, ProjectOptions & { workerServer: TestServer }>({
  isSeeded: [false, { option: true, scope: 'worker' }],
  safeAreaInsets: [
    { top: 0, bottom: 0 },
    { option: true, scope: 'worker' },
  ],

  workerServer: [
    async ({ isSeeded }, use) => {
      const server = await startTestServer(isSeeded);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: async ({ workerServer, isSeeded }, use) => {
    await use(workerServer);
    await workerServer.setNow(new Date());
    if (!isSeeded) await workerServer.deleteRates();
  },

  prepareContext: async ({ server, safeAreaInsets }, use) => {
    const uncaughtErrors: Error[] = [];
    await use(async (context) => {
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.addInitScript((globals) => Object.assign(globalThis, globals), {
        DAYTILE_API_URL: server.url,
        DAYTILE_SAFE_AREA_INSETS: safeAreaInsets,
      });
    });
    expect(uncaughtErrors).toEqual([]);
  },

  context: async ({ context, prepareContext }, use) => {
    await prepareContext(context);
    await use(context);
  },

  openDevice: async ({ browser, prepareContext }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  t: async ({ locale }, use) => {
    await use(i18n.getFixedT(locale ?? 'en') as TestFixtures['t']);
  },

  createUser: async ({ server }, use) => {
    await use((options) => createTestUser(server.url, options));
  },

  signIn: async ({ t }, use) => {
    await use(async (page, { email, password }) => {
      await page.goto('/sign-in-email');
      await page.getByRole('textbox', { name: t('auth:email') }).fill(email);
      await page.getByLabel(t('auth:password'), { exact: true }).fill(password);
      await page.getByRole('button', { name: t('auth:sign-in.submit'), exact: true }).click();
      await expect(page.getByTestId('month-total')).toBeVisible();
    });
  },
});
