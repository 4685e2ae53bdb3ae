import { eq, sql } from 'drizzle-orm';
import type { Book } from '../book.ts';
import { COLLECTIONS } from '../collections.ts';
import { deleteUnusedFiles } from '../files/file-cleanup.ts';
import { detachUnfinishedMessages } from '../messages/message-archive.ts';
import { copyOptOutsToClients } from '../messages/opt-outs.ts';
import { profileCollection } from '../profile/tables.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { resetSyncState } from '../sync/sync-state.ts';
import { accountLinkState } from './account-link.ts';

/** Whether the book has any record besides the profile, which every book has. */
export async function hasRecords({ db }: BookReader): Promise<boolean> {
  for (const { name, table } of COLLECTIONS) {
    if (name === profileCollection.name) continue;
    if (await db.select({ id: table.id }).from(table).where(eq(table.deleted, false)).limit(1).get()) return true;
  }
  return false;
}

/** Detaches the book from the deleted account `ownerId` and keeps its records. */
export async function unlinkBook(tx: BookTransaction, ownerId: string): Promise<void> {
  if ((await accountLinkState.read(tx))?.ownerId !== ownerId) return;
  await accountLinkState.write(tx, null);
  await copyOptOutsToClients(tx);
  await detachUnfinishedMessages(tx);
  await resetSyncState(tx);
}

/** Table names come from the catalog, so a table that is added later cannot be missed. */
async function deleteAllRows(tx: BookTransaction): Promise<void> {
  const tableNames = await tx.db.values<[string]>(
    sql`select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'`,
  );
  for (const [tableName] of tableNames) await tx.db.run(sql`delete from ${sql.identifier(tableName)}`);
  for (const { name } of COLLECTIONS) tx.changedCollections.add(name);
}

/** Resets this phone to a fresh install. It writes no tombstones, so the cloud copy is unaffected. */
export async function clearBook(book: Book): Promise<void> {
  await book.write(deleteAllRows);
  await deleteUnusedFiles(book);
  await book.compact();
}
