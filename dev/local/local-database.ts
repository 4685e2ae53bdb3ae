import { runInTransaction, type SqlDriver } from '@regulars/book/store/sql-driver.ts';
import { Mutex } from 'es-toolkit';

const SCHEMA = `
  pragma foreign_keys = on;
  create table if not exists accounts (
    id text primary key,
    email text not null unique,
    password_digest text not null,
    created_at text not null,
    purchases text not null default '[]',
    entitlements text
  );
  create table if not exists sender_profiles (
    owner_id text primary key references accounts on delete cascade,
    profile text not null
  );
  create table if not exists messages (
    revision integer primary key autoincrement,
    owner_id text not null references accounts on delete cascade,
    id text not null,
    message text not null,
    unique (owner_id, id)
  );`;

/** The SQLite database that stands in for the server's. It is separate from the book. */
export interface LocalDatabase {
  runTransaction<Result>(work: (driver: SqlDriver) => Promise<Result>): Promise<Result>;
}

export function createLocalDatabase(openDriver: () => Promise<SqlDriver>): LocalDatabase {
  const mutex = new Mutex();
  let openedDriver: SqlDriver | undefined;

  async function openDatabase(): Promise<SqlDriver> {
    const driver = await openDriver();
    await driver.executeScript(SCHEMA);
    return driver;
  }

  return {
    async runTransaction(work) {
      await mutex.acquire();
      try {
        openedDriver ??= await openDatabase();
        const driver = openedDriver;
        return await runInTransaction(driver, () => work(driver));
      } finally {
        mutex.release();
      }
    },
  };
}
