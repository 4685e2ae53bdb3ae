import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** One fixed window per rule and key. Keys are hashed, because they contain email and IP addresses. */
export const rateLimitWindows = pgTable(
  'rate_limit_windows',
  {
    keyHash: text().primaryKey(),
    requestCount: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('rate_limit_windows_by_expiry').on(table.expiresAt)],
);
