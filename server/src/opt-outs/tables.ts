import { CHANNELS } from '@regulars/core/messages/message.ts';
import { pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

/** Clients' own opt-outs. No owner route changes them. */
export const optOuts = pgTable(
  'opt_outs',
  {
    ...ownerColumns,
    /** A lowercase email address, an E.164 number, or the result of `hashAddress`. */
    address: text().notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.address] })],
);
