import { openSqliteDriver } from '@regulars/app/device/sqlite-driver.ts';
import type { SqlDriver } from '@regulars/book/store/sql-driver.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';

/** After a reload, the previous document releases the lock within this time. */
const LOCK_TIMEOUT_MS = 3000;

let storageLock: Promise<void> | undefined;

/** SQLite's browser storage admits one tab per origin. The lock is held until this tab closes. */
function acquireStorageLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('sqlite-storage', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => new Promise(() => resolve()))
      .catch(() => {
        storageLock = undefined;
        reject(new UserError('This book is open in another tab. Close that tab, then try again.'));
      });
  });
}

export async function openBrowserDatabase(fileName: string): Promise<SqlDriver> {
  storageLock ??= acquireStorageLock();
  await storageLock;
  return openSqliteDriver(fileName);
}
