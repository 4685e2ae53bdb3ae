import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '@regulars/dev/host/chromium.ts';

export default defineConfig({
  testDir: 'browser',
  outputDir: '../test-results',
  globalSetup: './browser/support/global-setup.ts',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
