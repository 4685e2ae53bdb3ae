import { NODE_ID_LENGTH } from '@regulars/core/sync/stamp.ts';
import type { Clock } from '@regulars/core/time/clock.ts';
import { Semaphore } from 'async-mutex';
import type { FileStore } from './files/file-store.ts';
import { restoreInvariants } from './invariants.ts';
import { ensureProfile, findTimezone, type DeviceDefaults } from './profile/profile.ts';
import { createDatabase, type BookReader } from './store/database.ts';
import { logicalClockState } from './store/logical-clock.ts';
import { migrateDatabase } from './store/migrate.ts';
import { runInTransaction, type SqlDriver } from './store/sql-driver.ts';
import { BookTransaction } from './store/transaction.ts';

export interface CommitEvent {
  /** Empty if the transaction wrote only device-local tables. */
  changedCollections: ReadonlySet<string>;
  /** Whether the transaction marked records for upload. */
  hasLoggedChanges: boolean;
}

export interface Book extends BookReader {
  files: FileStore;
  clock: Clock;
  createId(): string;
  /** Runs `work` atomically. Inside it use only `tx`: `book.db` and `book.write` would deadlock. */
  write<Result>(work: (tx: BookTransaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` once after each commit. Returns the function that unsubscribes it. */
  subscribe(listener: (event: CommitEvent) => void): () => void;
  /** Rewrites the file, so that deleted rows remain neither in free pages nor in the write-ahead log. */
  compact(): Promise<void>;
  close(): Promise<void>;
}

export interface BookOptions {
  driver: SqlDriver;
  files: FileStore;
  clock: Clock;
  createId: () => string;
  deviceDefaults: DeviceDefaults;
}

/**
 * `secure_delete` overwrites the erased details of a deleted client on disk. At the default
 * `wal_autocheckpoint`, nearly every page of a first sync would cause a checkpoint. `temp_store` keeps
 * the statement journal of a bulk insert off the disk.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = FAST;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
  PRAGMA wal_autocheckpoint = 8000;`;

/** Overlapping reads do not wait for each other's round trips to the database thread. */
const MAX_CONCURRENT_READ_COUNT = 16;

export async function openBook({ driver, files, clock, createId, deviceDefaults }: BookOptions): Promise<Book> {
  await driver.executeScript(CONNECTION_PRAGMAS);
  await migrateDatabase(driver);

  // There is one connection, so a statement that ran during a transaction would become part of it.
  // A read takes one permit and a transaction takes them all. Permits are granted in order of request.
  const semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  const transactionDb = createDatabase((sql, params) => driver.executeStatement(sql, params));
  const listeners = new Set<(event: CommitEvent) => void>();

  function runExclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return semaphore.runExclusive(work, MAX_CONCURRENT_READ_COUNT);
  }

  async function createTransaction(): Promise<BookTransaction> {
    const reader = { db: transactionDb };
    const logicalClock = (await logicalClockState.read(reader)) ?? {
      nodeId: createId().slice(-NODE_ID_LENGTH),
      lastStamp: null,
      verifiedStamp: null,
      serverOffsetMs: 0,
    };
    const timezone = (await findTimezone(reader)) ?? deviceDefaults.timezone;
    return new BookTransaction({ db: transactionDb, now: clock.now(), timezone, logicalClock, createId });
  }

  async function write<Result>(work: (tx: BookTransaction) => Promise<Result>): Promise<Result> {
    const { tx, result } = await runExclusively(() =>
      runInTransaction(driver, async () => {
        const tx = await createTransaction();
        const result = await work(tx);
        await ensureProfile(tx, deviceDefaults);
        await restoreInvariants(tx);
        await logicalClockState.write(tx, tx.logicalClock);
        return { tx, result };
      }),
    );
    for (const listener of listeners) listener(tx);
    return result;
  }

  await write((tx) => ensureProfile(tx, deviceDefaults));

  return {
    db: createDatabase((sql, params) => semaphore.runExclusive(() => driver.executeStatement(sql, params))),
    files,
    clock,
    createId,
    write,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    compact: () => runExclusively(() => driver.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    close: () => runExclusively(() => driver.close()),
  };
}
