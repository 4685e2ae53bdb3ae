import { createBirthday, parseBirthday } from '@regulars/core/clients/birthday.ts';
import { DEFAULT_RETURN_INTERVAL_DAYS } from '@regulars/core/clients/due.ts';
import { foldText } from '@regulars/core/text/normalize.ts';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { defineCollection, instantSchema, localDateSchema, recordColumns, type FieldsOf } from '../store/collection.ts';

export const clients = sqliteTable(
  'clients',
  {
    ...recordColumns,
    firstName: text().notNull().default(''),
    lastName: text().notNull().default(''),
    phone: text(),
    email: text(),
    birthday: text(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    returnIntervalDays: integer().notNull().default(DEFAULT_RETURN_INTERVAL_DAYS),
    /** A last visit that was imported or typed in, and has no appointment. */
    recordedLastVisitOn: text(),
    /** The first date on which the client can be due again. */
    snoozedUntil: text(),
    optOutEmail: integer({ mode: 'boolean' }).notNull().default(false),
    optOutText: integer({ mode: 'boolean' }).notNull().default(false),
    archived: integer({ mode: 'boolean' }).notNull().default(false),
    alert: text().notNull().default(''),
    avatarPhotoId: text(),
    createdAt: text(),
    /** Decides "new this month". Null for an imported client whose file gave no date. */
    clientSince: text(),
    /** The clients that the owner marked as different people, although they look like duplicates. */
    distinctFromIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** On the tombstone of a duplicate, the client that replaced it. */
    mergedInto: text(),

    /** The full name as `foldText` returns it. */
    foldedName: text().notNull().default(''),
    /** The later of `recordedLastVisitOn` and the date of the latest done visit. */
    lastVisitOn: text(),
    /** The date of the latest visit with status `booked`. */
    lastBookedOn: text(),
    dueOn: text().generatedAlwaysAs(
      sql`iif(deleted, null, date(last_visit_on, '+' || return_interval_days || ' days'))`,
      { mode: 'stored' },
    ),

    // Last, so that reading the other columns never loads the overflow pages of a long text.
    notes: text().notNull().default(''),
  },
  (table) => [
    index('clients_by_name').on(table.deleted, table.archived, table.foldedName, table.phone),
    index('clients_by_due_date').on(
      table.archived,
      table.dueOn,
      table.snoozedUntil,
      table.lastBookedOn,
      table.lastVisitOn,
    ),
  ],
);

export const clientCollection = defineCollection({
  name: 'clients',
  table: clients,
  setFields: ['tags', 'distinctFromIds'],
  freeTextFields: ['notes', 'alert'],
  derivedColumns: ['foldedName', 'lastVisitOn', 'lastBookedOn', 'dueOn'],
  deriveColumns: ({ firstName, lastName }) => ({ foldedName: foldText(`${firstName} ${lastName}`.trim()) }),
  schemas: {
    birthday: z.string().refine((birthday) => createBirthday(parseBirthday(birthday)) === birthday),
    recordedLastVisitOn: localDateSchema,
    snoozedUntil: localDateSchema,
    clientSince: localDateSchema,
    createdAt: instantSchema,
  },
});

export type Client = typeof clients.$inferSelect;
export type ClientFields = FieldsOf<typeof clientCollection>;
