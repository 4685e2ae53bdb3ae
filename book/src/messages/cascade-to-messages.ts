import { and, eq, inArray, sql } from 'drizzle-orm';
import { resolveMergedClientId } from '../clients/cascade-deletions.ts';
import { clients, type Client } from '../clients/tables.ts';
import { isInList } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { deleteUnmatchedOptOuts } from './opt-outs.ts';
import { messageRecipients, messages, replies } from './tables.ts';

function listTombstones(tx: BookTransaction, ids: Iterable<string>): Promise<Pick<Client, 'id' | 'mergedInto'>[]> {
  return tx.db
    .select({ id: clients.id, mergedInto: clients.mergedInto })
    .from(clients)
    .where(and(isInList(clients.id, ids), sql`${clients.deleted}`));
}

async function moveHistory(tx: BookTransaction, sourceId: string, clientId: string): Promise<void> {
  await tx.db.update(messageRecipients).set({ clientId }).where(eq(messageRecipients.clientId, sourceId));
  await tx.db.update(replies).set({ clientId }).where(eq(replies.clientId, sourceId));
}

/** The text of a message to one client can name them, so it is erased too. */
async function eraseHistory(tx: BookTransaction, clientIds: string[]): Promise<void> {
  const messageIds = tx.db
    .select({ id: messageRecipients.messageId })
    .from(messageRecipients)
    .where(isInList(messageRecipients.clientId, clientIds));
  const isToErasedClient = and(inArray(messages.id, messageIds), eq(messages.recipientCount, 1));

  const discarded = await tx.db
    .delete(messages)
    .where(and(isToErasedClient, eq(messages.isInOutbox, true)))
    .returning({ id: messages.id });
  const discardedIds = discarded.map(({ id }) => id);
  await tx.db.delete(messageRecipients).where(isInList(messageRecipients.messageId, discardedIds));
  await tx.db.update(messages).set({ subject: null, body: '' }).where(isToErasedClient);
  await tx.db.delete(replies).where(isInList(replies.clientId, clientIds));
  await deleteUnmatchedOptOuts(tx);
}

/** For the tombstones among `clientIds`, erases the history of deleted clients and moves that of merged ones. */
export async function cascadeToMessages(tx: BookTransaction, clientIds: Iterable<string>): Promise<void> {
  const finalIds: string[] = [];
  for (const { id, mergedInto } of await listTombstones(tx, clientIds)) {
    const finalId = mergedInto ? await resolveMergedClientId(tx, id) : id;
    if (finalId !== id) await moveHistory(tx, id, finalId);
    finalIds.push(finalId);
  }
  if (finalIds.length === 0) return;

  // A client who was merged into one that is deleted counts as deleted.
  const erasedIds = (await listTombstones(tx, finalIds)).map(({ id }) => id);
  if (erasedIds.length > 0) await eraseHistory(tx, erasedIds);
}
