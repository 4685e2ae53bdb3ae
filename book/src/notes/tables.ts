import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineCollection, recordColumns } from '../store/collection.ts';

export const notes = sqliteTable('notes', {
  ...recordColumns,
  title: text().notNull().default(''),
  kind: text({ enum: ['note', 'list'] })
    .notNull()
    .default('note'),
  /** Set on a note that holds the losing version of a client's text. Deleting the client deletes it. */
  clientId: text(),
  body: text().notNull().default(''),
});

export const noteCollection = defineCollection({ name: 'notes', table: notes, freeTextFields: ['body'] });

/** List items are rows, so that edits to different items of one list merge. */
export const noteItems = sqliteTable(
  'note_items',
  {
    ...recordColumns,
    noteId: text().notNull().default(''),
    text: text().notNull().default(''),
    qty: integer().notNull().default(1),
    checked: integer({ mode: 'boolean' }).notNull().default(false),
    /** A fractional index, so that a move writes one row. */
    order: text().notNull().default(''),
  },
  (table) => [index('note_items_by_note').on(table.noteId, table.order)],
);

export const noteItemCollection = defineCollection({ name: 'noteItems', table: noteItems });
