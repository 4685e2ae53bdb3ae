import { randomBytes } from 'node:crypto';
import type { Interval } from '@regulars/core/appointments/intervals.ts';
import { recordIdSchema, type SyncRecord } from '@regulars/core/sync/record.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection.ts';
import { getLatestCommit, type Commit } from './commits.ts';
import { cloudCommits, cloudRecords } from './tables.ts';
import type { TextHistory } from './text-conflicts.ts';

export interface StoredRecord {
  record: SyncRecord;
  textHistory?: TextHistory;
}

export interface RecordWrite extends StoredRecord {
  collection: string;
  /** `record` serialized. */
  json: string;
  runId?: string;
}

function matchCollection(ownerId: string, collection: string): SQL | undefined {
  return and(eq(cloudRecords.ownerId, ownerId), eq(cloudRecords.collection, collection));
}

/** Returns up to `limit` records, tombstones included, in id order. Start with an `afterId` of "". */
export async function listRecords(
  db: Database,
  ownerId: string,
  collection: string,
  afterId: string,
  limit: number,
): Promise<SyncRecord[]> {
  const rows = await db
    .select({ json: cloudRecords.json })
    .from(cloudRecords)
    .where(and(matchCollection(ownerId, collection), gt(cloudRecords.id, afterId)))
    .orderBy(cloudRecords.id)
    .limit(limit);
  return rows.map(({ json }) => JSON.parse(json) as SyncRecord);
}

export async function listChildRecords(
  db: Database,
  ownerId: string,
  collection: string,
  parentIds: string[],
): Promise<SyncRecord[]> {
  const rows = await db
    .select({ json: cloudRecords.json })
    .from(cloudRecords)
    .where(and(matchCollection(ownerId, collection), inArray(cloudRecords.parentId, parentIds)));
  return rows.map(({ json }) => JSON.parse(json) as SyncRecord);
}

/** Includes tombstones. Unknown ids are absent from the result. */
export async function loadRecords(
  db: Database,
  ownerId: string,
  collection: string,
  ids: readonly string[],
): Promise<Map<string, StoredRecord>> {
  // The lateral subquery forces one index lookup per id. During a first sync the statistics say that
  // the owner has no rows, and `id = any(...)` can then scan all of them for every page.
  const match = db
    .select({ id: cloudRecords.id, json: cloudRecords.json, textHistory: cloudRecords.textHistory })
    .from(cloudRecords)
    .where(and(matchCollection(ownerId, collection), eq(cloudRecords.id, sql`requested_id`)))
    .limit(1)
    .as('match');
  const rows = await db
    .select({ id: match.id, json: match.json, textHistory: match.textHistory })
    .from(sql`unnest(${sql.param(ids)}::text[]) as requested_id`)
    .crossJoinLateral(match);

  return new Map(
    rows.map(({ id, json, textHistory }) => [
      id,
      {
        record: JSON.parse(json) as SyncRecord,
        textHistory: textHistory === null ? undefined : (JSON.parse(textHistory) as TextHistory),
      },
    ]),
  );
}

export async function findRecord(
  db: Database,
  ownerId: string,
  collection: string,
  id: string,
): Promise<SyncRecord | undefined> {
  return (await loadRecords(db, ownerId, collection, [id])).get(id)?.record;
}

/** Returns the write for a record that the server created. */
export function createWrite(collection: string, record: SyncRecord): RecordWrite {
  return { collection, record, json: JSON.stringify(record) };
}

function getParentId({ fields }: SyncRecord): string | undefined {
  const parentId = fields.clientId ?? fields.noteId;
  return parentId ? recordIdSchema.safeParse(parentId).data : undefined;
}

function getInterval({ fields: { startAt, durationMin } }: SyncRecord): Interval | undefined {
  if (typeof startAt !== 'string' || typeof durationMin !== 'number') return undefined;
  const start = Date.parse(startAt);
  const end = start + durationMin * MINUTE_MS;
  return Number.isSafeInteger(end) ? { start, end } : undefined;
}

/** Binds a text array without the cost of escaping it. No value may contain a newline; `undefined` becomes null. */
function bindArray(values: readonly (string | number | undefined)[]): SQL {
  return sql`string_to_array(${values.join('\n')}, chr(10), '')`;
}

/**
 * Appends `writes`, at most one per record, to the change feed and returns the latest commit. `tx`
 * must hold the owner's lock, which makes sequence order equal to commit order.
 */
export async function commitRecords(tx: Transaction, ownerId: string, writes: readonly RecordWrite[]): Promise<Commit> {
  const previousCommit = await getLatestCommit(tx, ownerId);
  if (writes.length === 0) return previousCommit;

  const intervals = writes.map(({ record }) => getInterval(record));
  const columns = sql`collection, id, run_id, parent_id, start_ms, end_ms, text_history, json`;
  await tx.execute(sql`
    insert into ${cloudRecords} (owner_id, sequence, ${columns})
    select ${ownerId}, ${previousCommit.sequence} + position, ${columns}
    from unnest(
      ${bindArray(writes.map(({ collection }) => collection))},
      ${bindArray(writes.map(({ record }) => record.id))},
      ${bindArray(writes.map(({ runId }) => runId))}::uuid[],
      ${bindArray(writes.map(({ record }) => getParentId(record)))},
      ${bindArray(intervals.map((interval) => interval?.start))}::bigint[],
      ${bindArray(intervals.map((interval) => interval?.end))}::bigint[],
      ${bindArray(writes.map(({ textHistory }) => textHistory && JSON.stringify(textHistory)))},
      ${bindArray(writes.map(({ json }) => json))}
    ) with ordinality as input (${columns}, position)
    on conflict (owner_id, collection, id) do update set
      sequence = excluded.sequence, run_id = excluded.run_id, parent_id = excluded.parent_id,
      start_ms = excluded.start_ms, end_ms = excluded.end_ms, text_history = excluded.text_history,
      json = excluded.json`);

  const commit = { sequence: previousCommit.sequence + writes.length, token: randomBytes(12).toString('base64url') };
  await tx.insert(cloudCommits).values({ ownerId, ...commit });
  return commit;
}
