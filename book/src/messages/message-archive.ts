import { getMessageRoute, type RecipientResult, type SentMessage } from '@regulars/core/messages/message-routes.ts';
import { getMessageStatus } from '@regulars/core/messages/recipients.ts';
import { listRepliesRoute } from '@regulars/core/messages/reply-routes.ts';
import { asc, gt } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { findMessage, listRecipientResults, storeMessage, storeReply } from './message-storage.ts';
import { messages, replies, type Message } from './tables.ts';

/** A message that the owner wrote, or a client's reply. */
export const archivedMessageSchema = z.union([
  getMessageRoute.response,
  listRepliesRoute.response.shape.replies.element,
]);

export type ArchivedMessage = z.output<typeof archivedMessageSchema>;

/** Gives every pending recipient a final status, because nothing will update the message again. */
function finalizeMessage(message: SentMessage): SentMessage {
  const outcome: Omit<RecipientResult, 'clientId'> =
    message.status === 'queued' ? { status: 'failed', error: 'Never sent' } : { status: 'unknown', error: null };
  const perRecipient = message.perRecipient.map((result) =>
    result.status === 'sending' ? { ...result, ...outcome } : result,
  );
  return { ...message, perRecipient, status: getMessageStatus(perRecipient) };
}

async function toFinalMessage(reader: BookReader, message: Message): Promise<SentMessage> {
  const { id, channel, kind, subject, body, status, createdAt } = message;
  const perRecipient = await listRecipientResults(reader, id);
  return finalizeMessage({ id, channel, kind, subject, body, status, createdAt, perRecipient });
}

/** Returns up to `limit` messages and replies in id order. Start with an `afterId` of "". */
export async function listArchivedMessages(
  reader: BookReader,
  afterId: string,
  limit: number,
): Promise<ArchivedMessage[]> {
  const { db } = reader;
  const rows = [
    ...(await db.select().from(messages).where(gt(messages.id, afterId)).orderBy(asc(messages.id)).limit(limit)),
    ...(await db.select().from(replies).where(gt(replies.id, afterId)).orderBy(asc(replies.id)).limit(limit)),
  ];
  const page: ArchivedMessage[] = [];
  for (const row of sortBy(rows, ['id']).slice(0, limit)) {
    page.push('channel' in row ? await toFinalMessage(reader, row) : row);
  }
  return page;
}

/** Adds messages as history that cannot be sent again. Call it after the clients have been restored. */
export async function restoreArchivedMessages(
  tx: BookTransaction,
  archivedMessages: readonly ArchivedMessage[],
): Promise<void> {
  for (const archived of archivedMessages) {
    if (!('channel' in archived)) {
      await storeReply(tx, archived);
      continue;
    }
    // An empty body was erased with a client, whom the archive may have revived.
    const existing = await findMessage(tx, archived.id);
    if (!existing?.body) await storeMessage(tx, finalizeMessage(archived), { ownerId: null, isInOutbox: false });
  }
}

/** Turns a message that no server will report on again into history that cannot be sent. */
export async function detachMessage(tx: BookTransaction, message: Message): Promise<void> {
  await storeMessage(tx, await toFinalMessage(tx, message), { ownerId: null, isInOutbox: false });
}

/** Call this when the book is untied from its account. */
export async function detachUnfinishedMessages(tx: BookTransaction): Promise<void> {
  const unfinishedMessages = await tx.db.select().from(messages).where(gt(messages.pendingCount, 0));
  for (const message of unfinishedMessages) await detachMessage(tx, message);
}
