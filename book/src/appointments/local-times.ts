import { toLocalDateTime } from '@regulars/core/time/local-time.ts';
import { ne, sql } from 'drizzle-orm';
import type { BookTransaction } from '../store/transaction.ts';
import { appointments, timeBlocks } from './tables.ts';

/** Recomputes `localStart` of every appointment and time block after a change of time zone. */
export async function rederiveLocalTimes({ db }: BookTransaction, timezone: string): Promise<void> {
  for (const table of [appointments, timeBlocks]) {
    const rows = await db
      .select({ rowid: sql<number>`rowid`, startAt: table.startAt })
      .from(table)
      .where(ne(table.startAt, ''));
    const localStarts = JSON.stringify(rows.map(({ rowid, startAt }) => [rowid, toLocalDateTime(startAt, timezone)]));
    await db.run(sql`
      update ${table} set local_start = entry.value ->> 1
      from jsonb_each(${localStarts}) as entry where ${table}.rowid = entry.value ->> 0`);
  }
}
