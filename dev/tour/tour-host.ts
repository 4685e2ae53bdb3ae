import { chromium, type Page } from '@playwright/test';
import { startBackend, type Backend } from '../host/backend.ts';
import { getChromiumLaunchOptions } from '../host/chromium.ts';
import { WEB_EXPORT_DIRECTORY } from '../host/expo-cli.ts';
import { createTemporaryDatabase } from '../host/postgres.ts';
import { startWebHost } from '../host/web-host.ts';
import { TOUR_START } from './tour-phone.ts';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

interface TourHost extends AsyncDisposable {
  backend: Backend;
  webHostUrl: string;
  page: Page;
}

/** Starts the server, a host for the exported bundle and a blank page, for commands outside the test runner. */
export async function startTourHost(deviceScaleFactor = 1): Promise<TourHost> {
  await using resources = new AsyncDisposableStack();

  const database = await createTemporaryDatabase();
  resources.defer(() => database.drop());

  const backend = await startBackend({ databaseUrl: database.url, clock: { now: () => TOUR_START } });
  resources.defer(() => backend.close());

  const webHost = await startWebHost({ exportDirectory: WEB_EXPORT_DIRECTORY }, backend);
  resources.defer(() => webHost.close());

  // A temporary profile keeps files on disk. An incognito context sends each SQLite page to the browser process.
  const context = await chromium.launchPersistentContext('', {
    ...getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor,
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  resources.use(context);
  const page = await context.newPage();

  const runningResources = resources.move();
  return { backend, webHostUrl: webHost.url, page, [Symbol.asyncDispose]: () => runningResources.disposeAsync() };
}
