import { MAX_PAGE_SIZE } from '@regulars/core/sync/sync-routes.ts';
import { count } from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit';
import type { Book } from '../book.ts';
import type { BookReader } from '../store/database.ts';
import { applyRecords } from './apply-records.ts';
import { quarantinedRecords } from './tables.ts';

export async function countQuarantinedRecords({ db }: BookReader): Promise<number> {
  return (await db.select({ count: count() }).from(quarantinedRecords).get())?.count ?? 0;
}

/** Call this once per launch, because the app may have been updated. */
export async function retryQuarantinedRecords(book: Book): Promise<void> {
  if ((await countQuarantinedRecords(book)) === 0) return;
  await book.write(async (tx) => {
    const rowsByCollection = groupBy(await tx.db.select().from(quarantinedRecords), ({ collection }) => collection);
    for (const [name, rows] of Object.entries(rowsByCollection)) {
      const records = rows.map(({ record }) => record);
      for (const batch of chunk(records, MAX_PAGE_SIZE)) await applyRecords(tx, name, batch);
    }
  });
}
