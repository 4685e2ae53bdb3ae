import { PHOTO_VARIANTS } from '@regulars/core/sync/photo-files.ts';
import type { SyncRecord } from '@regulars/core/sync/record.ts';
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The photo files that the server has, according to its change feed. */
export const cloudPhotoFiles = sqliteTable(
  'cloud_photo_files',
  { variant: text({ enum: PHOTO_VARIANTS }).notNull(), photoId: text().notNull() },
  (table) => [primaryKey({ columns: [table.photoId, table.variant] })],
);

/** Pulled records that this app version cannot read. They are merged once an update can. */
export const quarantinedRecords = sqliteTable(
  'quarantined_records',
  {
    collection: text().notNull(),
    recordId: text().notNull(),
    record: text({ mode: 'json' }).$type<SyncRecord>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.recordId] })],
);
