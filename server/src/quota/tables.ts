import { CHANNELS } from '@regulars/core/messages/message.ts';
import { CHARGE_SOURCES } from '@regulars/core/plans/quota.ts';
import { bigint, index, integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

/** Append-only. The `pack` entries of an owner add up to `owners.textBalance`. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...ownerColumns,
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    channel: text({ enum: CHANNELS }).notNull(),
    source: text({ enum: CHARGE_SOURCES }).notNull(),
    /** Negative for a send or a revoked pack, positive for a refund or a purchased pack. */
    amount: integer().notNull(),
    /** The quota month that a send or its refund counts in. Null for purchases. */
    periodStart: timestamp({ withTimezone: true }),
    /** The message id, or the store's transaction id. */
    reference: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('ledger_entries_by_period').on(table.ownerId, table.periodStart),
    index('ledger_entries_by_time').on(table.ownerId, table.createdAt),
  ],
);
