import type { SyncRecord } from '@regulars/core/sync/record.ts';
import type { Stamp } from '@regulars/core/sync/stamp.ts';
import { count, sql } from 'drizzle-orm';
import type { Collection } from '../store/collection.ts';
import type { BookReader, Database } from '../store/database.ts';
import { parseRecord, selectRecordJson } from '../store/record-storage.ts';
import { changeLog } from '../store/tables.ts';

/** An entry of the change log with its record. */
export interface PendingChange {
  collection: string;
  record: SyncRecord;
  baseStamps: Record<string, Stamp>;
  version: string;
  /** Approximately the length of the record's JSON. */
  jsonLength: number;
}

/** Yields the pending changes of `collection` in id order. One statement reads an entry and its record. */
export async function* readPendingChanges(
  { db }: BookReader,
  collection: Collection,
  batchSize: number,
): AsyncGenerator<PendingChange[]> {
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const rows: [string, string, string][] = await db.values(sql`
      select ${changeLog.version}, ${changeLog.baseStamps}, ${selectRecordJson(collection)}
      from ${changeLog} join ${collection.table} on ${collection.table.id} = ${changeLog.recordId}
      where ${changeLog.collection} = ${collection.name} and ${changeLog.recordId} > ${afterId}
      order by ${changeLog.recordId} limit ${batchSize}`);
    const changes = rows.map(([version, baseStamps, json]) => ({
      collection: collection.name,
      record: parseRecord(collection, json),
      baseStamps: JSON.parse(baseStamps) as Record<string, Stamp>,
      version,
      jsonLength: json.length,
    }));
    yield changes;
    afterId = changes[batchSize - 1]?.record.id;
  }
}

/** Removes `changes` from the change log, except those whose record has been written again since. */
export async function acknowledgeChanges(db: Database, changes: readonly PendingChange[]): Promise<void> {
  const keys = JSON.stringify(changes.map(({ collection, record, version }) => [collection, record.id, version]));
  await db.run(sql`
    delete from ${changeLog} where (collection, record_id, version) in (
      select value ->> 0, value ->> 1, value ->> 2 from jsonb_each(${keys}))`);
}

export async function countPendingChanges({ db }: BookReader): Promise<number> {
  return (await db.select({ count: count() }).from(changeLog).get())?.count ?? 0;
}
