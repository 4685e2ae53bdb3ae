import { UserError } from '@regulars/core/errors/user-error.ts';
import { areRecordsEqual, eraseIfDeleted, mergeRecords } from '@regulars/core/sync/merge.ts';
import { getLatestStamp, isTombstone, type SyncRecord } from '@regulars/core/sync/record.ts';
import type { Stamp } from '@regulars/core/sync/stamp.ts';
import { logChanges, type RecordChange } from './change-log.ts';
import type { Collection, Row } from './collection.ts';
import type { Database } from './database.ts';
import { advanceClock, observeStamp, type LogicalClockState } from './logical-clock.ts';
import { createRecord, diffFields, stampFields } from './record-edits.ts';
import { findInvalidField, toRow } from './record-mapping.ts';
import { loadRecords, upsertRows } from './record-storage.ts';

export type NewValues<Fields> = Partial<Fields> & { id?: string };
export type Patch<Fields> = Partial<Fields> & { id: string };

/** Thrown before any record of the call is written. */
export class InvalidRecordError extends TypeError {
  override name = 'InvalidRecordError';
}

interface TransactionContext {
  db: Database;
  now: Date;
  timezone: string;
  logicalClock: LogicalClockState;
  createId: () => string;
}

/**
 * The write path for collections: each method stores the rows, stamps the changed fields and
 * updates the change log. Device-local tables are written directly through `db`.
 */
export class BookTransaction {
  readonly db: Database;
  readonly now: Date;
  /** The owner's time zone when the transaction began. */
  readonly timezone: string;
  readonly logicalClock: LogicalClockState;
  readonly createId: () => string;
  readonly changedCollections = new Set<string>();
  /** Clients that were written, or that gained, lost or changed a record with a `clientId`. */
  readonly affectedClientIds = new Set<string>();
  /** The records that `insert` created, as opposed to those that arrived from the server or an archive. */
  readonly insertions: { collection: Collection; ids: string[] }[] = [];
  hasLoggedChanges = false;

  constructor(context: TransactionContext) {
    this.db = context.db;
    this.now = context.now;
    this.timezone = context.timezone;
    this.logicalClock = context.logicalClock;
    this.createId = context.createId;
  }

  createStamp(): Stamp {
    return advanceClock(this.logicalClock, this.now);
  }

  async insert<Fields extends Row>(
    collection: Collection<Fields>,
    values: NewValues<NoInfer<Fields>>,
  ): Promise<string> {
    const id = values.id ?? this.createId();
    await this.insertMany(collection, [{ ...values, id }]);
    return id;
  }

  /** Returns the ids in input order. An id that already exists, even as a tombstone, is left unchanged. */
  async insertMany<Fields extends Row>(
    collection: Collection<Fields>,
    rows: readonly NewValues<NoInfer<Fields>>[],
  ): Promise<string[]> {
    const stamp = this.createStamp();
    const records = rows.map((values) => createRecord(collection, values.id ?? this.createId(), values, stamp));
    const existing = await loadRecords(
      this,
      collection,
      rows.flatMap(({ id }) => id ?? []),
    );
    const changes = records.filter(({ id }) => !existing.has(id)).map((current) => ({ previous: undefined, current }));
    await this.saveChanges(collection, changes);
    this.insertions.push({ collection, ids: changes.map(({ current }) => current.id) });
    return records.map(({ id }) => id);
  }

  /** Stamps only the fields whose value changes. Throws if the record does not exist or is deleted. */
  async update<Fields extends Row>(
    collection: Collection<Fields>,
    id: string,
    patch: Partial<NoInfer<Fields>>,
  ): Promise<void> {
    const matchCount = await this.updateMany(collection, [{ ...patch, id }]);
    if (matchCount === 0)
      throw new UserError('This has been deleted, perhaps on another phone, so the change was not saved.');
  }

  /** Takes one patch per id and skips missing and deleted records. Returns the number of live records matched. */
  async updateMany<Fields extends Row>(
    collection: Collection<Fields>,
    patches: readonly Patch<NoInfer<Fields>>[],
  ): Promise<number> {
    const records = await loadRecords(
      this,
      collection,
      patches.map(({ id }) => id),
    );
    const stamp = this.createStamp();
    const changes: RecordChange[] = [];
    let matchCount = 0;

    for (const patch of patches) {
      const previous = records.get(patch.id);
      if (!previous || isTombstone(previous)) continue;
      matchCount += 1;
      const changedFields = diffFields(collection, previous, patch);
      if (Object.keys(changedFields).length > 0)
        changes.push({ previous, current: stampFields(previous, changedFields, stamp) });
    }
    await this.saveChanges(collection, changes);
    return matchCount;
  }

  /** Replaces records with blank tombstones. `mergedInto` is the only field that a tombstone keeps. */
  async delete(
    collection: Collection,
    ids: readonly string[],
    retainedFields: { mergedInto?: string } = {},
  ): Promise<void> {
    await this.updateMany(
      collection,
      ids.map((id) => ({ ...retainedFields, id, deleted: true })),
    );
  }

  /**
   * Merges records that carry their own stamps, one per id. A record from the server is marked for
   * upload only if the merged version differs from the server's.
   */
  async merge(collection: Collection, records: readonly SyncRecord[], origin: 'server' | 'local'): Promise<void> {
    const existing = await loadRecords(
      this,
      collection,
      records.map(({ id }) => id),
    );
    const changes: RecordChange[] = [];
    const uploads: RecordChange[] = [];

    for (const incoming of records) {
      observeStamp(this.logicalClock, getLatestStamp(incoming));
      const previous = existing.get(incoming.id);
      const current = previous ? mergeRecords(previous, incoming) : eraseIfDeleted(incoming);
      if (!previous || !areRecordsEqual(previous, current)) changes.push({ previous, current });
      if (previous && !areRecordsEqual(incoming, current)) uploads.push({ previous: incoming, current });
    }
    await this.saveChanges(collection, changes, origin === 'server' ? uploads : changes);
  }

  /** Stores `changes` as they are and marks `uploads` in the change log. The other methods build on it. */
  async saveChanges(collection: Collection, changes: readonly RecordChange[], uploads = changes): Promise<void> {
    const rows = changes.map(({ previous, current }) => {
      const invalidField = findInvalidField(collection, current);
      if (invalidField)
        throw new InvalidRecordError(`Invalid value for field "${invalidField}" in collection "${collection.name}"`);
      this.trackClient(collection, previous);
      this.trackClient(collection, current);
      const row = toRow(collection, current);
      return Object.assign(row, collection.deriveColumns(row, this.timezone));
    });
    if (rows.length > 0) {
      await upsertRows(this.db, collection, rows);
      this.changedCollections.add(collection.name);
    }
    if (uploads.length > 0) {
      await logChanges(this.db, collection, uploads, this.createStamp());
      this.hasLoggedChanges = true;
    }
  }

  private trackClient(collection: Collection, record: SyncRecord | undefined): void {
    const clientId = collection.name === 'clients' ? record?.id : record?.fields.clientId;
    if (typeof clientId === 'string') this.affectedClientIds.add(clientId);
  }
}
