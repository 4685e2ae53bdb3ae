import { systemClock } from '@regulars/core/time/clock.ts';
import { randomUUID } from 'expo-crypto';
import { createHttpClient } from '../backend/http-client.ts';
import { createMessageSender } from '../backend/message-sender.ts';
import { createSessionStore } from '../backend/session-store.ts';
import { createStoreBilling } from '../backend/store-billing.ts';
import type { Services } from '../services.ts';
import { addressBook } from './address-book.ts';
import { createAppStore } from './app-store.ts';
import { createCrashReporter } from './crash-reporter.ts';
import { readDeviceLocale } from './device-locale.ts';
import { documentPicker } from './document-picker.ts';
import { fileStore } from './file-store.ts';
import { keychain } from './keychain.ts';
import { launcher } from './launcher.ts';
import { observeNetwork } from './network.ts';
import { createNotifier } from './notifier.ts';
import { photoPicker } from './photo-picker.ts';
import { sharer } from './sharer.ts';
import { openSqliteDriver } from './sqlite-driver.ts';

/** `EXPO_PUBLIC_` variables are inlined when the bundle is built. */
export function createDeviceServices(): Services {
  const session = createSessionStore(keychain);
  const api = createHttpClient({ serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '', session, fetch });
  const store = createAppStore({
    ios: process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY,
    android: process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY,
  });
  return {
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    clock: systemClock,
    createId: randomUUID,
    openDatabase: () => openSqliteDriver('book.db'),
    files: fileStore,
    deviceLocale: readDeviceLocale(),
    network: observeNetwork(),
    documentPicker,
    addressBook,
    photoPicker,
    sharer,
    launcher,
    notifier: createNotifier(),
    session,
    api,
    billing: createStoreBilling({ api, session, store }),
    legalUrls: { terms: process.env.EXPO_PUBLIC_TERMS_URL, privacy: process.env.EXPO_PUBLIC_PRIVACY_URL },
    messageSender: createMessageSender(api),
  };
}
