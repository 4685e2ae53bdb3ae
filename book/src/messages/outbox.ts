/** The messages that this phone wrote and that the server is not known to have accepted. */
import { UserError } from '@regulars/core/errors/user-error.ts';
import type { RecipientResult, SendRequest } from '@regulars/core/messages/message-routes.ts';
import type { Channel, MessageKind, MessageStatus } from '@regulars/core/messages/message.ts';
import { findSkipReason } from '@regulars/core/messages/recipients.ts';
import { and, asc, eq } from 'drizzle-orm';
import { getProfile } from '../profile/profile.ts';
import type { BookReader } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { findMessage, listRecipientResults, upsertMessage } from './message-storage.ts';
import { listRecipients } from './recipient-queries.ts';
import { messageRecipients, messages, type Message } from './tables.ts';

export interface Draft {
  channel: Channel;
  kind: MessageKind;
  subject: string;
  body: string;
  clientIds: readonly string[];
}

const isInOutbox = eq(messages.isInOutbox, true);

/** Stores `draft` as a queued message. Returns the id under which it is sent and retried. */
export async function queueMessage(tx: BookTransaction, ownerId: string, draft: Draft): Promise<string> {
  const { channel, kind, body } = draft;
  const recipients = await listRecipients(tx, draft.clientIds);
  const perRecipient = recipients.map((recipient): RecipientResult => {
    const reason = findSkipReason(channel, recipient[channel]);
    return { clientId: recipient.id, status: reason ? 'skipped' : 'sending', error: reason ?? null };
  });
  const id = tx.createId();
  const subject = channel === 'email' ? draft.subject : null;
  await upsertMessage(
    tx,
    { id, channel, kind, subject, body, perRecipient, status: 'queued', createdAt: tx.now.toISOString() },
    { ownerId, isInOutbox: true },
  );
  return id;
}

/** Returns the oldest first. */
export function listMessagesByStatus({ db }: BookReader, ownerId: string, status: MessageStatus): Promise<Message[]> {
  return db
    .select()
    .from(messages)
    .where(and(eq(messages.status, status), eq(messages.ownerId, ownerId)))
    .orderBy(asc(messages.createdAt));
}

/** Addresses and opt-outs are read now, so that edits made while the message was queued take effect. */
async function buildRequest(tx: BookTransaction, { id, channel, kind, subject, body }: Message): Promise<SendRequest> {
  const clientIds = (await listRecipientResults(tx, id)).map(({ clientId }) => clientId);
  const recipients = (await listRecipients(tx, clientIds)).map((recipient) => ({
    clientId: recipient.id,
    firstName: recipient.firstName,
    to: recipient[channel].address,
    optedOut: recipient[channel].isOptedOutByOwner,
  }));
  if (recipients.length === 0) throw new UserError('The clients this was written for are no longer in your book.');
  const { businessName } = await getProfile(tx);
  return { id, channel, kind, subject, body, businessName, recipients };
}

/** Marks an outbox message as `sending` and returns its request, or `undefined` if it is not waiting to be sent. */
export async function claimOutboxMessage(
  tx: BookTransaction,
  ownerId: string,
  messageId: string,
): Promise<SendRequest | undefined> {
  const message = await findMessage(tx, messageId);
  if (!message?.isInOutbox || message.ownerId !== ownerId || message.status === 'sending') return undefined;
  await tx.db
    .update(messages)
    .set({ status: 'sending', error: null, createdAt: tx.now.toISOString() })
    .where(eq(messages.id, messageId));
  return buildRequest(tx, message);
}

/** Has no effect if a refresh has meanwhile shown that the server accepted the message. */
export async function failOutboxMessage(tx: BookTransaction, messageId: string, error: string): Promise<void> {
  await tx.db
    .update(messages)
    .set({ status: 'failed', error })
    .where(and(eq(messages.id, messageId), isInOutbox));
}

/** Call this at launch, when no request can be in flight. */
export async function failInterruptedMessages(tx: BookTransaction): Promise<void> {
  await tx.db
    .update(messages)
    .set({ status: 'failed', error: 'The app closed while this was being sent.' })
    .where(and(eq(messages.status, 'sending'), isInOutbox));
}

export async function discardOutboxMessage(tx: BookTransaction, messageId: string): Promise<void> {
  if (!(await findMessage(tx, messageId))?.isInOutbox) return;
  await tx.db.delete(messages).where(eq(messages.id, messageId));
  await tx.db.delete(messageRecipients).where(eq(messageRecipients.messageId, messageId));
}
