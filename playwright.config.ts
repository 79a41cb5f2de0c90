import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';
import type { ProjectOptions } from './test/support/fixtures';
import { TEST_TIME_ZONE } from './test/support/test-user';

const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

const SCREENSHOT_VARIANTS = {
  'light-en': { ...REGULAR_PHONE, colorScheme: 'light', locale: 'en-US' },
  'light-ko': { ...REGULAR_PHONE, colorScheme: 'light', locale: 'ko-KR' },
  'dark-en': { ...REGULAR_PHONE, colorScheme: 'dark', locale: 'en-US' },
  'dark-ko': { ...REGULAR_PHONE, colorScheme: 'dark', locale: 'ko-KR' },
  'small-light-en': { ...SMALL_PHONE, colorScheme: 'light', locale: 'en-US' },
  'small-light-ko': { ...SMALL_PHONE, colorScheme: 'light', locale: 'ko-KR' },
  'small-dark-en': { ...SMALL_PHONE, colorScheme: 'dark', locale: 'en-US' },
  'small-dark-ko': { ...SMALL_PHONE, colorScheme: 'dark', locale: 'ko-KR' },
} as const;

export default defineConfig<object, ProjectOptions>({
  globalSetup: './test/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.E2E_APP_URL,
    launchOptions: getChromiumLaunchOptions(),
    timezoneId: TEST_TIME_ZONE,
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { ...REGULAR_PHONE, locale: 'en-US' } },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, variant]) => ({
      name: `screenshots-${name}`,
      testDir: 'test/screenshots',
      use: { ...variant, isSeeded: true, deviceScaleFactor: 2 },
    })),
  ],
});
