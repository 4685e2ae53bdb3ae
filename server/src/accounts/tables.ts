import { TIERS } from '@regulars/core/plans/entitlements.ts';
import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const owners = pgTable('owners', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  emailConfirmedAt: timestamp({ withTimezone: true }),
  /** Also the anchor from which quota months are counted. */
  createdAt: timestamp({ withTimezone: true }).notNull(),
  /** The last verified tier. Read it through `getActiveTier`, which applies `tierExpiresAt`. */
  tier: text({ enum: TIERS }).notNull().default('none'),
  tierExpiresAt: timestamp({ withTimezone: true }),
  /** RevenueCat's time for the response that `tier` came from. An older response never replaces it. */
  tierVerifiedAt: timestamp({ withTimezone: true }),
  textBalance: integer().notNull().default(0),
});

export type Owner = typeof owners.$inferSelect;

/** The first column of every owner table. Deleting the account deletes the rows. */
export const ownerColumns = {
  ownerId: uuid()
    .notNull()
    .references(() => owners.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    ...ownerColumns,
    tokenHash: text().primaryKey(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_by_owner').on(table.ownerId)],
);

export const accountCodes = pgTable(
  'account_codes',
  {
    ...ownerColumns,
    purpose: text({ enum: ['confirmEmail', 'resetPassword'] }).notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.purpose] })],
);
