import type { ClientName } from '@regulars/core/clients/client-name.ts';
import type { RecipientResult } from '@regulars/core/messages/message-routes.ts';
import type { Reply } from '@regulars/core/messages/reply-routes.ts';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import { clients } from '../clients/tables.ts';
import type { BookReader } from '../store/database.ts';
import { messageRecipients, messages, replies, type Message } from './tables.ts';

/** Null if the client is not in this book. A deleted client has blank names. */
type HistoryClient = (ClientName & { avatarPhotoId: string | null }) | null;

export interface HistoryRecipient extends RecipientResult {
  client: HistoryClient;
}

/** `result` and `client` are those of the client that was filtered by, or else of the first recipient. */
export type MessageItem = Message & { result: RecipientResult; client: HistoryClient };
export type ReplyItem = Reply & { client: HistoryClient };
export type HistoryItem = MessageItem | ReplyItem;

export type HistoryFilter = { kind: 'all' | 'replies' | 'notSent' } | { kind: 'client'; clientId: string };

const clientColumns = {
  firstName: clients.firstName,
  lastName: clients.lastName,
  avatarPhotoId: clients.avatarPhotoId,
};
const resultColumns = {
  clientId: messageRecipients.clientId,
  status: messageRecipients.status,
  error: messageRecipients.error,
};
const NEWEST_FIRST = [desc(messages.createdAt), sql`messages.rowid desc`];

function listMessageItems({ db }: BookReader, filter: HistoryFilter, limit: number): Promise<MessageItem[]> {
  const query = db
    .select({ ...getTableColumns(messages), result: resultColumns, client: clientColumns })
    .from(messages)
    .innerJoin(messageRecipients, eq(messageRecipients.messageId, messages.id))
    .leftJoin(clients, eq(clients.id, messageRecipients.clientId))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  // After a merge, one client can be two recipients of a message.
  if (filter.kind === 'client')
    return query.where(eq(messageRecipients.clientId, filter.clientId)).groupBy(messages.id);

  const hasStatus = filter.kind === 'notSent' ? inArray(messages.status, ['queued', 'partial', 'failed']) : undefined;
  // Selecting the page first keeps SQLite from scanning every recipient for index 0.
  const pageIds = db
    .select({ id: messages.id })
    .from(messages)
    .where(hasStatus)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return query.where(and(inArray(messages.id, pageIds), eq(messageRecipients.recipientIndex, 0)));
}

function listReplyItems({ db }: BookReader, filter: HistoryFilter, limit: number): Promise<ReplyItem[]> {
  return db
    .select({ ...getTableColumns(replies), client: clientColumns })
    .from(replies)
    .leftJoin(clients, eq(clients.id, replies.clientId))
    .where(filter.kind === 'client' ? eq(replies.clientId, filter.clientId) : undefined)
    .orderBy(desc(replies.receivedAt), sql`replies.rowid desc`)
    .limit(limit);
}

export function isReplyItem(item: HistoryItem): item is ReplyItem {
  return 'receivedAt' in item;
}

/** Returns messages and replies together, newest first. */
export async function listHistory(reader: BookReader, filter: HistoryFilter, limit: number): Promise<HistoryItem[]> {
  const items: HistoryItem[] = [
    ...(filter.kind === 'notSent' ? [] : await listReplyItems(reader, filter, limit)),
    ...(filter.kind === 'replies' ? [] : await listMessageItems(reader, filter, limit)),
  ];
  return orderBy(items, [(item) => (isReplyItem(item) ? item.receivedAt : item.createdAt)], ['desc']).slice(0, limit);
}

/** Returns the recipients that need attention first. */
export function listHistoryRecipients(
  { db }: BookReader,
  messageId: string,
  limit: number,
): Promise<HistoryRecipient[]> {
  const rank = sql`case ${messageRecipients.status} when 'failed' then 0 when 'unknown' then 1 when 'skipped' then 2 else 3 end`;
  return db
    .select({ ...resultColumns, client: clientColumns })
    .from(messageRecipients)
    .leftJoin(clients, eq(clients.id, messageRecipients.clientId))
    .where(eq(messageRecipients.messageId, messageId))
    .orderBy(rank, messageRecipients.recipientIndex)
    .limit(limit);
}
