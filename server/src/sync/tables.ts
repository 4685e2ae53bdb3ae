import { sql } from 'drizzle-orm';
import { bigint, customType, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

/** Text that is compared by bytes, which makes index inserts cheaper than a locale's collation does. */
const binaryText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** The cloud copy: the latest version of every record of every collection, tombstones included. */
export const cloudRecords = pgTable(
  'cloud_records',
  {
    ...ownerColumns,
    collection: binaryText().notNull(),
    id: binaryText().notNull(),
    /** The position in the owner's change feed. Every write assigns a new one. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** The sync run that pushed exactly this version, and so does not need to pull it. */
    runId: uuid(),
    /** The record's `clientId` or `noteId` field. */
    parentId: binaryText(),
    /** The interval of an appointment or a time block, in epoch milliseconds. */
    startMs: bigint({ mode: 'number' }),
    endMs: bigint({ mode: 'number' }),
    /** A `TextHistory` as JSON. Null until a free text is edited. */
    textHistory: text(),
    /** A `SyncRecord` as JSON. The feed sends it without parsing it, and `jsonb` would reject `\u0000`. */
    json: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.collection, table.id] }),
    index('cloud_records_by_sequence').on(table.ownerId, table.sequence),
    index('cloud_records_by_parent')
      .on(table.ownerId, table.collection, table.parentId)
      .where(sql`parent_id is not null`),
    index('cloud_records_by_time')
      .on(table.ownerId, table.endMs, table.startMs)
      .where(sql`end_ms is not null`),
  ],
);

/** One row per transaction that changed the cloud copy. */
export const cloudCommits = pgTable(
  'cloud_commits',
  {
    ...ownerColumns,
    /** The last sequence number that the commit assigned. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** Random, so that a database restored from a backup never issues it again. */
    token: binaryText().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.sequence] }),
    uniqueIndex('cloud_commits_by_token').on(table.ownerId, table.token),
  ],
);
