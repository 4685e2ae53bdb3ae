import { bigint, boolean, index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

export const replies = pgTable(
  'replies',
  {
    ...ownerColumns,
    /** Twilio's `MessageSid`. */
    id: text().notNull(),
    clientId: text(),
    from: text().notNull(),
    body: text().notNull(),
    isOptOut: boolean().notNull(),
    receivedAt: timestamp({ withTimezone: true }).notNull(),
    /** The position in the owner's feed; see `selectNextRevision`. */
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('replies_by_revision').on(table.ownerId, table.revision),
  ],
);
