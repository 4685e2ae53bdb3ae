import { test as baseTest, expect } from '@playwright/test';
import { WEB_EXPORT_DIRECTORY } from '@regulars/dev/host/expo-cli.ts';
import { startWebHost } from '@regulars/dev/host/web-host.ts';
import { startTestBackend } from '../../support/backend.ts';
import { TEST_NOW } from '../../support/clock.ts';
import { Phone } from './phone.ts';

export { expect };

/** Chromium logs every 4xx response and every request made offline, including those that the app handles. */
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

export function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errors.push(message.text());
  });
}

/** The prompt would otherwise cover the app as soon as a test gives a client a due date. */
function grantNotifications() {
  if (location.pathname === '/phone') localStorage.setItem('permission:notifications', 'granted');
}

export const test = baseTest.extend({
  /** The real server and its stand-ins. The tests of one worker share it, each with its own owner. */
  backend: [
    async ({}, use) => {
      const backend = await startTestBackend();
      await use(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  webHost: [
    async ({ backend }, use) => {
      const webHost = await startWebHost({ exportDirectory: WEB_EXPORT_DIRECTORY }, backend);
      await use(webHost);
      await webHost.close();
    },
    { scope: 'worker' },
  ],

  /** Starts a fresh install on `page`. A console error on it fails the test. */
  installApp: async ({ backend, webHost }, use) => {
    const errors = [];
    backend.clock.setTime(TEST_NOW);
    await use(async (page, { isFramed = false, asksForNotifications = false } = {}) => {
      collectErrors(page, errors);
      if (!asksForNotifications) await page.addInitScript(grantNotifications);
      await page.clock.setSystemTime(backend.clock.now());
      if (isFramed) await page.setViewportSize({ width: 1400, height: 900 });
      await page.goto(isFramed ? webHost.url : `${webHost.url}/phone`);
      const phone = new Phone(page, isFramed ? page.frameLocator('iframe[title="Phone"]') : page);
      await phone.waitForHome();
      return phone;
    });
    expect(errors).toEqual([]);
  },

  phone: async ({ page, installApp }, use) => use(await installApp(page)),

  /** The phone inside the dev page, beside the mail and text panels. */
  framedPhone: async ({ page, installApp }, use) => use(await installApp(page, { isFramed: true })),

  secondPhone: async ({ browser, installApp }, use) => {
    const context = await browser.newContext();
    await use(await installApp(await context.newPage()));
    await context.close();
  },
});
