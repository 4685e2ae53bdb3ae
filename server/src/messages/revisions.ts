import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Returns a subquery for the next `revision` of the owner's rows in `table`. The caller must hold the
 * owner's lock, so that revisions commit in order. A revision is at least the epoch time in ms, so it
 * exceeds a phone's cursor even after the database is restored from a backup.
 */
export function selectNextRevision(table: PgTable, ownerId: string, now: Date): SQL<number> {
  return sql`(select greatest(max(revision) + 1, ${now.getTime()}) from ${table} where owner_id = ${ownerId})`;
}
