import { VISIT_MESSAGE_KINDS, type VisitMessage } from '@regulars/core/reminders/visit-message.ts';
import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The state that the server should hold for each confirmation and reminder. It is neither synced nor archived. */
export const reminderOutbox = sqliteTable(
  'reminder_outbox',
  {
    appointmentId: text().notNull(),
    kind: text({ enum: VISIT_MESSAGE_KINDS }).notNull(),
    /** Identifies the visit, client and settings that `message` was derived from. It is "" until then. */
    sourceVersion: text().notNull().default(''),
    stamp: text().notNull().default(''),
    /** The owner id under which the server acknowledged this `stamp` and `message`. */
    acknowledgedBy: text(),
    /** The start time in the last message that the server is known to hold. */
    serverStartAt: text(),
    /** Null for a withdrawal. */
    message: text({ mode: 'json' }).$type<VisitMessage>(),
  },
  (table) => [primaryKey({ columns: [table.appointmentId, table.kind] })],
);
