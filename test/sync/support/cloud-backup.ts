import { lockOwner } from '@regulars/server/accounts/owners.ts';
import { cloudCommits, cloudRecords } from '@regulars/server/sync/tables.ts';
import { eq } from 'drizzle-orm';

const TABLES = [cloudRecords, cloudCommits];

/** Copies one owner's rows. `restore` puts them back, as restoring a database backup would. */
export async function backUpCloudCopy({ db }, ownerId) {
  const rowsByTable = new Map();
  for (const table of TABLES) rowsByTable.set(table, await db.select().from(table).where(eq(table.ownerId, ownerId)));
  return {
    restore: () =>
      db.transaction(async (tx) => {
        await lockOwner(tx, ownerId);
        for (const [table, rows] of rowsByTable) {
          await tx.delete(table).where(eq(table.ownerId, ownerId));
          if (rows.length > 0) await tx.insert(table).values(rows);
        }
      }),
  };
}
