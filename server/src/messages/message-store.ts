import { fillMergeFields } from '@regulars/core/messages/merge-fields.ts';
import { MAX_RECIPIENTS, type RecipientResult, type SentMessage } from '@regulars/core/messages/message-routes.ts';
import { getMessageStatus } from '@regulars/core/messages/recipients.ts';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { groupBy, takeWhile } from 'es-toolkit';
import type { Database, Transaction } from '../database/connection.ts';
import { selectNextRevision } from './revisions.ts';
import { messages, recipients, type Message } from './tables.ts';

const MAX_PAGE_MESSAGE_COUNT = 200;

export interface MessageKey {
  ownerId: string;
  messageId: string;
}

const resultColumns = { clientId: recipients.clientId, status: recipients.status, error: recipients.error };

export function matchMessage({ ownerId, messageId }: MessageKey): SQL | undefined {
  return and(eq(messages.ownerId, ownerId), eq(messages.id, messageId));
}

export function matchRecipients({ ownerId, messageId }: MessageKey, ...conditions: SQL[]): SQL | undefined {
  return and(eq(recipients.ownerId, ownerId), eq(recipients.messageId, messageId), ...conditions);
}

export async function findMessage(db: Database, key: MessageKey): Promise<Message | undefined> {
  const [message] = await db.select().from(messages).where(matchMessage(key));
  return message;
}

export function listResults(db: Database, key: MessageKey): Promise<RecipientResult[]> {
  return db.select(resultColumns).from(recipients).where(matchRecipients(key)).orderBy(recipients.index);
}

/** Moves the message to the end of the owner's feed. Requires the owner's lock. */
export async function markMessageChanged(tx: Transaction, key: MessageKey, now: Date): Promise<void> {
  await tx
    .update(messages)
    .set({ revision: selectNextRevision(messages, key.ownerId, now) })
    .where(matchMessage(key));
}

export function toSentMessage(message: Message, perRecipient: RecipientResult[]): SentMessage {
  const sharedValues = { first_name: '{first_name}', ...message.mergeValues };
  return {
    id: message.id,
    channel: message.channel,
    kind: message.kind,
    subject: message.subject && fillMergeFields(message.subject, sharedValues),
    body: fillMergeFields(message.body, sharedValues),
    status: getMessageStatus(perRecipient),
    perRecipient,
    createdAt: message.createdAt.toISOString(),
  };
}

/** A page holds at most `MAX_RECIPIENTS` recipients in total. */
export async function listChangedMessages(
  db: Database,
  ownerId: string,
  afterRevision: number,
): Promise<{ messages: SentMessage[]; cursor: number; hasMore: boolean }> {
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.ownerId, ownerId), gt(messages.revision, afterRevision)))
    .orderBy(messages.revision)
    .limit(MAX_PAGE_MESSAGE_COUNT + 1);

  let totalRecipientCount = 0;
  const page = takeWhile(rows.slice(0, MAX_PAGE_MESSAGE_COUNT), ({ recipientCount }) => {
    totalRecipientCount += recipientCount;
    return totalRecipientCount <= MAX_RECIPIENTS;
  });

  const messageIds = page.map(({ id }) => id);
  const results = await db
    .select({ ...resultColumns, messageId: recipients.messageId })
    .from(recipients)
    .where(and(eq(recipients.ownerId, ownerId), inArray(recipients.messageId, messageIds)))
    .orderBy(recipients.messageId, recipients.index);
  const resultsByMessageId = groupBy(results, ({ messageId }) => messageId);

  return {
    messages: page.map((message) => toSentMessage(message, resultsByMessageId[message.id] ?? [])),
    cursor: page.at(-1)?.revision ?? afterRevision,
    hasMore: page.length < rows.length,
  };
}
