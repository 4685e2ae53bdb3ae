import { getFieldStamp, type SyncRecord } from '@regulars/core/sync/record.ts';
import type { Stamp } from '@regulars/core/sync/stamp.ts';
import { UNSET_BASE_STAMP } from '@regulars/core/sync/sync-routes.ts';
import { sql } from 'drizzle-orm';
import type { Collection } from './collection.ts';
import type { Database } from './database.ts';
import { changeLog } from './tables.ts';

export interface RecordChange {
  previous: SyncRecord | undefined;
  current: SyncRecord;
}

function getTextStamp(record: SyncRecord | undefined, field: string): Stamp {
  return record && field in record.fields ? getFieldStamp(record, field) : UNSET_BASE_STAMP;
}

function getBaseStamps(collection: Collection, { previous, current }: RecordChange): Record<string, Stamp> {
  const editedFields = collection.freeTextFields.filter(
    (field) => getTextStamp(current, field) !== getTextStamp(previous, field),
  );
  return Object.fromEntries(editedFields.map((field) => [field, getTextStamp(previous, field)]));
}

/** Marks records for upload. A text that is edited again before the upload keeps its first base stamp. */
export async function logChanges(
  db: Database,
  collection: Collection,
  changes: readonly RecordChange[],
  version: Stamp,
): Promise<void> {
  const entries = JSON.stringify(changes.map((change) => [change.current.id, getBaseStamps(collection, change)]));
  await db.run(sql`
    insert into ${changeLog} (collection, record_id, version, base_stamps)
    select ${collection.name}, value ->> 0, ${version}, value ->> 1 from jsonb_each(${entries}) where true
    on conflict do update set version = excluded.version, base_stamps = json_patch(excluded.base_stamps, base_stamps)`);
}

/** Marks every record of `collection` for upload. Existing entries keep their base stamps. */
export async function logAllRecords(db: Database, collection: Collection, version: Stamp): Promise<void> {
  await db.run(sql`
    insert or ignore into ${changeLog} (collection, record_id, version, base_stamps)
    select ${collection.name}, id, ${version}, '{}' from ${collection.table}`);
}
