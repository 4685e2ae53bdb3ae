import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineCollection, instantSchema, recordColumns } from '../store/collection.ts';

/** Photo metadata. The image of a photo id never changes; see `getPhotoPath` for its files. */
export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    kind: text({ enum: ['gallery', 'avatar', 'logo'] })
      .notNull()
      .default('gallery'),
    /** Null for the logo. */
    clientId: text(),
    appointmentId: text(),
    caption: text().notNull().default(''),
    tags: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    takenAt: text().notNull().default(''),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
  },
  (table) => [
    index('photos_by_client').on(table.clientId, table.takenAt),
    index('photos_by_appointment').on(table.appointmentId),
  ],
);

export const photoCollection = defineCollection({
  name: 'photos',
  table: photos,
  setFields: ['tags'],
  schemas: { takenAt: instantSchema },
});

export type Photo = typeof photos.$inferSelect;
