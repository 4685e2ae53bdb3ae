/** Tasks that need the database closed. They run after a reload, before the app starts. */
import type { Services } from '@regulars/app/services.ts';
import { openBook } from '@regulars/book/book.ts';
import { retry } from 'es-toolkit';
import type { SetupTask } from '../protocol.ts';
import { loadSampleBook, type SampleSize } from '../sample/sample-book.ts';
import { KEYCHAIN_PREFIX } from './keychain.ts';
import { addTourRecords } from './tour-records.ts';

const STORAGE_KEY = 'pendingSetup';

/** The keychain survives, as it does on iOS. */
function erasePreferences(): void {
  for (const key of Object.keys(localStorage)) {
    if (!key.startsWith(KEYCHAIN_PREFIX)) localStorage.removeItem(key);
  }
}

export function restartWithSetup(task: SetupTask): void {
  if (task.type === 'reinstall') erasePreferences();
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(task));
  location.reload();
}

async function eraseFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys())) {
    // The previous document's SQLite worker holds its files for a moment after the reload.
    await retry(() => root.removeEntry(name, { recursive: true }), { retries: 50, delay: 100 });
  }
}

async function addSampleBook(services: Services, size: SampleSize, hasTourRecords = false): Promise<void> {
  const book = await openBook({
    ...services,
    driver: await services.openDatabase(),
    deviceDefaults: services.deviceLocale,
  });
  await loadSampleBook(book, size);
  if (hasTourRecords) await addTourRecords(book);
  await book.close();
}

export async function runPendingSetup(services: Services): Promise<void> {
  const task = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as SetupTask | null;
  sessionStorage.removeItem(STORAGE_KEY);
  if (task?.type === 'reinstall') await eraseFiles();
  if (task?.type === 'loadSampleBook') await addSampleBook(services, task.size, task.hasTourRecords);
}
