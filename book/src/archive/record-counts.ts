import { count, eq, type SQL } from 'drizzle-orm';
import type { Collection } from '../store/collection.ts';
import type { BookReader } from '../store/database.ts';

/** Without `condition`, the count includes tombstones. */
export async function countRecords({ db }: BookReader, { table }: Collection, condition?: SQL): Promise<number> {
  const row = await db.select({ recordCount: count() }).from(table).where(condition).get();
  return row?.recordCount ?? 0;
}

export function countLiveRecords(reader: BookReader, collection: Collection): Promise<number> {
  return countRecords(reader, collection, eq(collection.table.deleted, false));
}
