import type { RecipientResult, SentMessage } from '@regulars/core/messages/message-routes.ts';
import type { RecipientStatus } from '@regulars/core/messages/message.ts';
import type { Reply } from '@regulars/core/messages/reply-routes.ts';
import { and, asc, eq, gte, sql } from 'drizzle-orm';
import { countBy } from 'es-toolkit';
import { recordMessageInvitations } from '../invitations/invitation-commands.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { cascadeToMessages } from './cascade-to-messages.ts';
import { messageRecipients, messages, replies, type Message } from './tables.ts';

export type RecipientCounts = Pick<Message, Extract<keyof Message, `${string}Count`>>;

type MessageOrigin = Pick<Message, 'ownerId' | 'isInOutbox'>;

export function countRecipients(results: readonly RecipientResult[]): RecipientCounts {
  const counts: Partial<Record<RecipientStatus, number>> = countBy(results, ({ status }) => status);
  const { sending = 0, sent = 0, delivered = 0, failed = 0, unknown = 0, skipped = 0 } = counts;
  return {
    recipientCount: results.length,
    pendingCount: sending,
    sentCount: sent + delivered,
    failedCount: failed,
    unknownCount: unknown,
    skippedCount: skipped,
  };
}

export async function findMessage({ db }: BookReader, messageId: string): Promise<Message | null> {
  return (await db.select().from(messages).where(eq(messages.id, messageId)).get()) ?? null;
}

export function listRecipientResults({ db }: BookReader, messageId: string): Promise<RecipientResult[]> {
  const { clientId, status, error } = messageRecipients;
  return db
    .select({ clientId, status, error })
    .from(messageRecipients)
    .where(eq(messageRecipients.messageId, messageId))
    .orderBy(asc(messageRecipients.recipientIndex));
}

/** Binds all rows as one JSON parameter, inserts them in the order of the client index, and skips unchanged ones. */
async function replaceRecipients(tx: BookTransaction, messageId: string, results: RecipientResult[]): Promise<void> {
  const json = JSON.stringify(results.map(({ clientId, status, error }) => [clientId, status, error]));
  await tx.db.run(sql`
    insert into ${messageRecipients} (message_id, recipient_index, client_id, status, error)
    select ${messageId}, key, value ->> 0, value ->> 1, value ->> 2 from jsonb_each(${json}) order by value ->> 0
    on conflict do update set client_id = excluded.client_id, status = excluded.status, error = excluded.error
    where (client_id, status, error) is not (excluded.client_id, excluded.status, excluded.error)`);
  await tx.db
    .delete(messageRecipients)
    .where(and(eq(messageRecipients.messageId, messageId), gte(messageRecipients.recipientIndex, results.length)));
}

/** Inserts or replaces a message. Use `storeMessage` if a recipient may be a deleted or merged client. */
export async function upsertMessage(
  tx: BookTransaction,
  { id, channel, kind, subject, body, status, createdAt, perRecipient }: SentMessage,
  origin: MessageOrigin,
): Promise<void> {
  const counts = countRecipients(perRecipient);
  const columns = { channel, kind, subject, body, status, createdAt, error: null, ...origin, ...counts };
  await tx.db
    .insert(messages)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: messages.id, set: columns });
  await replaceRecipients(tx, id, perRecipient);
}

/** Inserts or replaces a message, and applies the deletions and merges of its recipients. */
export async function storeMessage(tx: BookTransaction, message: SentMessage, origin: MessageOrigin): Promise<void> {
  await upsertMessage(tx, message, origin);
  await cascadeToMessages(
    tx,
    message.perRecipient.map(({ clientId }) => clientId),
  );
}

/** Stores the server's version of a message, which takes it out of the outbox. */
export async function storeAcceptedMessage(tx: BookTransaction, ownerId: string, message: SentMessage): Promise<void> {
  await storeMessage(tx, message, { ownerId, isInOutbox: false });
  if (message.kind !== 'returnInvite') return;
  // The stored results name the clients that merged ones became.
  await recordMessageInvitations(tx, { ...message, perRecipient: await listRecipientResults(tx, message.id) });
}

/** A reply that the server could not attribute is matched to a client by phone number. */
export async function storeReply(tx: BookTransaction, reply: Reply): Promise<void> {
  const clientId = reply.clientId ?? sql`(select id from clients where phone = ${reply.from})`;
  const [inserted] = await tx.db
    .insert(replies)
    .values({ ...reply, clientId })
    .onConflictDoNothing()
    .returning({ clientId: replies.clientId });
  if (inserted?.clientId) await cascadeToMessages(tx, [inserted.clientId]);
}
