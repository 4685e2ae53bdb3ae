/** Everything that the app needs from the device and the backend. The entry point supplies it. */
import type { FileReader, FileStore } from '@regulars/book/files/file-store.ts';
import type { MessageSender } from '@regulars/book/messages/message-sender.ts';
import type { SqlDriver } from '@regulars/book/store/sql-driver.ts';
import type { ApiClient } from '@regulars/core/api/api-client.ts';
import type { Clock } from '@regulars/core/time/clock.ts';
import type { BillingService } from './backend/billing-service.ts';
import type { SessionStore } from './backend/session-store.ts';
import type { Notifier } from './features/notifications/notifier.ts';
import type { AddressBook } from './features/import/address-book.ts';
import type { PhotoPicker } from './features/photos/photo-picker.ts';
import type { Observable } from './state/observable.ts';

export interface DeviceLocale {
  locale: string;
  region: string;
  currency: string;
  timezone: string;
  /** An ISO weekday: 1 is Monday. */
  firstWeekday: number;
  uses24HourClock?: boolean;
}

export type NetworkType = 'wifi' | 'mobile' | 'offline';

export interface PickedDocument {
  name: string;
  /** Closing the reader also deletes any temporary copy of the file. */
  reader: FileReader;
}

export interface DocumentPicker {
  /** Resolves to `null` if the owner cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface SharedFile {
  /** A `FileStore` path. Its last segment is the name that the recipient sees. */
  path: string;
  mimeType: string;
}

export interface Sharer {
  /** Opens the system share sheet. Resolves to `false` if the owner dismisses it. */
  share(content: { file?: SharedFile; text?: string }): Promise<boolean>;
  copyText(text: string): Promise<void>;
}

/** Hands over to other apps on the phone. Each method rejects with a `UserError` if none can respond. */
export interface Launcher {
  startCall(phone: string): Promise<void>;
  /** Resolves to `false` if the system reports that the owner discarded the draft. */
  composeText(phone: string, body: string): Promise<boolean>;
  composeEmail(email: string, subject: string, body: string): Promise<void>;
  openWebPage(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type ErrorSource = 'render' | 'action' | 'send' | 'sync' | 'background';

export interface CrashReporter {
  reportError(error: unknown, source: ErrorSource): void;
}

export interface Services {
  clock: Clock;
  createId: () => string;
  openDatabase: () => Promise<SqlDriver>;
  files: FileStore;
  deviceLocale: DeviceLocale;
  network: Observable<NetworkType>;
  documentPicker: DocumentPicker;
  addressBook: AddressBook;
  photoPicker: PhotoPicker;
  sharer: Sharer;
  launcher: Launcher;
  notifier: Notifier;
  crashReporter: CrashReporter;
  session: SessionStore;
  api: ApiClient;
  billing: BillingService;
  legalUrls: { terms?: string; privacy?: string };
  messageSender: MessageSender;
}
