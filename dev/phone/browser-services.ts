import { createSessionStore } from '@regulars/app/backend/session-store.ts';
import type { Services } from '@regulars/app/services.ts';
import type { DevConfig } from '../protocol.ts';
import { addressBook } from './address-book.ts';
import { createBackendServices } from './backend-services.ts';
import { clock } from './clock.ts';
import './covered-screens.css';
import { openBrowserDatabase } from './database.ts';
import { readBrowserLocale } from './device-locale.ts';
import { documentPicker } from './document-picker.ts';
import { fileStore } from './file-store.ts';
import { keychain } from './keychain.ts';
import { launcher } from './launcher.ts';
import { network } from './network.ts';
import { notifier } from './notifier.ts';
import { photoPicker } from './photo-picker.ts';
import { sharer } from './sharer.ts';

export function createBrowserServices({ serverUrl }: DevConfig): Services {
  const session = createSessionStore(keychain);
  const { api, billing, messageSender } = createBackendServices(serverUrl, session);
  return {
    clock,
    createId: () => crypto.randomUUID(),
    openDatabase: () => openBrowserDatabase('book.db'),
    files: fileStore,
    deviceLocale: readBrowserLocale(),
    network,
    documentPicker,
    addressBook,
    photoPicker,
    sharer,
    launcher,
    notifier,
    crashReporter: { reportError: (error, source) => console.error(`Reported ${source} error`, error) },
    session,
    api,
    billing,
    legalUrls: { terms: 'https://regulars.example/terms', privacy: 'https://regulars.example/privacy' },
    messageSender,
  };
}
