import { and, eq, inArray, sql } from 'drizzle-orm';
import { resolveMergedClientId } from '../clients/cascade-deletions.ts';
import { clients, type Client } from '../clients/tables.ts';
import { isInList } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { deleteUnmatchedOptOuts } from './opt-outs.ts';
import { addPendingErasures } from './pending-erasures.ts';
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

/** Returns those of `clientIds` that have messages, and the merged clients under whose ids the server may store them. */
async function listRecipientIds(tx: BookTransaction, clientIds: string[]): Promise<string[]> {
  const rows = await tx.db.values<[string]>(sql`
    with recursive recipient_ids (id) as (
      select client_id from ${messageRecipients} where ${isInList(messageRecipients.clientId, clientIds)}
      union select clients.id from recipient_ids cross join clients on deleted = 1 and merged_into = recipient_ids.id)
    select id from recipient_ids`);
  return rows.flat();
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
  const erasedReplies = await tx.db
    .delete(replies)
    .where(isInList(replies.clientId, clientIds))
    .returning({ id: replies.id });
  await deleteUnmatchedOptOuts(tx);
  await addPendingErasures(tx, {
    clientIds: await listRecipientIds(tx, clientIds),
    replyIds: erasedReplies.map(({ id }) => id),
  });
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
