import type { Stamp } from '@regulars/core/sync/stamp.ts';
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * One row per record with changes that the server has not acknowledged. The migration adds
 * `WITHOUT ROWID`, which drizzle cannot declare, so that an acknowledged page is a contiguous range.
 */
export const changeLog = sqliteTable(
  'change_log',
  {
    collection: text().notNull(),
    recordId: text().notNull(),
    /** Changes on every write, so that an acknowledgement clears only the version that was sent. */
    version: text().notNull(),
    /** For each edited free-text field, the stamp of the text that it was edited from. */
    baseStamps: text({ mode: 'json' }).$type<Record<string, Stamp>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.recordId] })],
);

/** Key-value state of this device. It is neither synced nor archived. */
export const localState = sqliteTable('local_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
