import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { owners } from '../accounts/tables.ts';

/** One row per store transaction, across all accounts. It outlives its account, so that no id is credited twice. */
export const packTransactions = pgTable(
  'pack_transactions',
  {
    transactionId: text().primaryKey(),
    ownerId: uuid().references(() => owners.id, { onDelete: 'set null' }),
    textCount: integer().notNull(),
    /** Whether `textCount` is currently included in the owner's `textBalance`. */
    isCredited: boolean().notNull().default(false),
    isRefunded: boolean().notNull().default(false),
    /** The time of the event that set `isRefunded`. */
    refundChangedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index('pack_transactions_by_owner').on(table.ownerId)],
);
