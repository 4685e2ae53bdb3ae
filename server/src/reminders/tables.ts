import { VISIT_MESSAGE_KINDS, type VisitMessage } from '@regulars/core/reminders/visit-message.ts';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

/**
 * The confirmation and the reminder of each appointment. A row is waiting while `message` and `dueAt` are
 * set. Afterwards it is kept without client data, so that its stamp still rejects stale updates.
 */
export const reminders = pgTable(
  'reminders',
  {
    ...ownerColumns,
    appointmentId: text().notNull(),
    kind: text({ enum: VISIT_MESSAGE_KINDS }).notNull(),
    stamp: text().notNull(),
    message: jsonb().$type<VisitMessage>(),
    dueAt: timestamp({ withTimezone: true }),
    /** The start time for which the owner cancelled the message. A moved visit is scheduled again. */
    cancelledStartAt: text(),
    /** The start time for which a message was last created, and when. */
    dispatchedStartAt: text(),
    dispatchedAt: timestamp({ withTimezone: true }),
    /** When the owner was mailed that the message was refused. */
    refusalMailedAt: timestamp({ withTimezone: true }),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.appointmentId, table.kind] }),
    index('reminders_by_due_time')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('reminders_waiting_by_owner')
      .on(table.ownerId, table.dueAt)
      .where(sql`due_at is not null`),
  ],
);

export type Reminder = typeof reminders.$inferSelect;
