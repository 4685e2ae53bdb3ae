/**
 * Bulk reads and writes of records. Rows are bound as one JSON parameter per batch: drizzle's
 * insert builder and the native bridge both cost time per parameter.
 */
import type { SyncRecord } from '@regulars/core/sync/record.ts';
import { asc, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { chunk } from 'es-toolkit';
import type { Collection, Row } from './collection.ts';
import { isInList, type BookReader, type Database } from './database.ts';
import { toRecord } from './record-mapping.ts';

const WRITE_BATCH_SIZE = 1000;
const NO_LIMIT = -1;

async function selectRecords(
  { db }: BookReader,
  collection: Collection,
  where: SQL,
  limit: number,
): Promise<SyncRecord[]> {
  const { table } = collection;
  const rows = await db.select(getTableColumns(table)).from(table).where(where).orderBy(asc(table.id)).limit(limit);
  return rows.map((row) => toRecord(collection, row as Row & SyncRecord));
}

/** Includes tombstones. Unknown ids are absent from the result. */
export async function loadRecords(
  reader: BookReader,
  collection: Collection,
  ids: readonly string[],
): Promise<Map<string, SyncRecord>> {
  const records = await selectRecords(reader, collection, isInList(collection.table.id, ids), NO_LIMIT);
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns up to `limit` records, tombstones included, in id order. Start with an `afterId` of "". */
export function listRecords(
  reader: BookReader,
  collection: Collection,
  afterId: string,
  limit: number,
): Promise<SyncRecord[]> {
  return selectRecords(reader, collection, gt(collection.table.id, afterId), limit);
}

/** Inserts or updates `rows`, which must all have the same keys. Other columns keep their values. */
export async function upsertRows(db: Database, collection: Collection, rows: readonly Row[]): Promise<void> {
  const keys = Object.keys(rows[0] ?? {});
  const columns = keys.map((key) => `"${toSnakeCase(key)}"`);
  const selections = keys.map((_key, index) => `value ->> ${index}`);
  const assignments = columns.filter((column) => column !== '"id"').map((column) => `${column} = excluded.${column}`);

  for (const batch of chunk(rows, WRITE_BATCH_SIZE)) {
    const json = JSON.stringify(batch.map((row) => keys.map((key) => row[key])));
    await db.run(sql`
      insert into ${collection.table} (${sql.raw(columns.join())})
      select ${sql.raw(selections.join())} from jsonb_each(${json}) where true
      on conflict (id) do update set ${sql.raw(assignments.join())}`);
  }
}
