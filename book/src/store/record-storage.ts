/**
 * Bulk reads and writes of records. Rows cross the driver as JSON: drizzle's builders and the native
 * bridge both cost time per value.
 */
import type { SyncRecord } from '@regulars/core/sync/record.ts';
import { gt, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { chunk, memoize, partition } from 'es-toolkit';
import type { Collection, Row } from './collection.ts';
import { isInList, type BookReader, type Database } from './database.ts';
import { toRecord } from './record-mapping.ts';

const WRITE_BATCH_SIZE = 1000;
const NO_LIMIT = -1;

const quoteColumn = memoize((key: string) => `"${toSnakeCase(key)}"`);

/** An expression for the JSON text that `parseRecord` takes. */
export const selectRecordJson = memoize((collection: Collection): SQL => {
  const values = collection.storedColumns.map(({ key, dataType }) =>
    dataType === 'json' ? `json(${quoteColumn(key)})` : quoteColumn(key),
  );
  return sql.raw(`json_array(${values.join()})`);
});

export function parseRecord(collection: Collection, json: string): SyncRecord {
  const values = JSON.parse(json) as unknown[];
  const row = { ...collection.blankRow };
  collection.storedColumns.forEach(({ key, dataType }, index) => {
    const value = values[index];
    row[key] = dataType === 'boolean' && value !== null ? value === 1 : value;
  });
  return toRecord(collection, row as Row & SyncRecord);
}

/** Returns the records that match `where`, in id order. */
export async function selectRecords(
  { db }: BookReader,
  collection: Collection,
  where: SQL,
  limit = NO_LIMIT,
): Promise<SyncRecord[]> {
  const rows = await db.values<[string]>(
    sql`select ${selectRecordJson(collection)} from ${collection.table} where ${where} order by id limit ${limit}`,
  );
  return rows.map(([json]) => parseRecord(collection, json));
}

/** Includes tombstones. Unknown ids are absent from the result. */
export async function loadRecords(
  reader: BookReader,
  collection: Collection,
  ids: readonly string[],
): Promise<Map<string, SyncRecord>> {
  if (ids.length === 0) return new Map();
  const records = await selectRecords(reader, collection, isInList(collection.table.id, ids));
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

async function upsertBatch(db: Database, collection: Collection, rows: readonly Row[]): Promise<void> {
  const [firstRow = {}] = rows;
  // Most columns hold their default in every row. Such a value is encoded and decoded only once.
  const [sharedKeys, varyingKeys] = partition(Object.keys(firstRow), (key) =>
    rows.every((row) => row[key] === firstRow[key]),
  );
  const varyingJson = JSON.stringify(rows.map((row) => varyingKeys.map((key) => row[key])));
  const selections = [
    ...sharedKeys.map((key) => sql`${JSON.stringify(firstRow[key] ?? null)} ->> '$'`),
    ...varyingKeys.map((_key, index) => sql.raw(`value ->> ${index}`)),
  ];
  const columns = [...sharedKeys, ...varyingKeys].map((key) => quoteColumn(key));
  const assignments = columns.filter((column) => column !== '"id"').map((column) => `${column} = excluded.${column}`);

  await db.run(sql`
    insert into ${collection.table} (${sql.raw(columns.join())})
    select ${sql.join(selections, sql`, `)} from jsonb_each(${varyingJson}) where true
    on conflict (id) do update set ${sql.raw(assignments.join())}`);
}

/** Inserts or updates `rows`, which must all have the same keys. Other columns keep their values. */
export async function upsertRows(db: Database, collection: Collection, rows: readonly Row[]): Promise<void> {
  for (const batch of chunk(rows, WRITE_BATCH_SIZE)) await upsertBatch(db, collection, batch);
}
