import { ApiError, hasErrorCode } from '@regulars/core/api/api-error.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import type { RecipientResult } from '@regulars/core/messages/message-routes.ts';
import type { RecipientStatus } from '@regulars/core/messages/message.ts';
import { getMessageStatus } from '@regulars/core/messages/recipients.ts';
import { getAudience } from '@regulars/core/templates/audience.ts';
import type { BookTransaction } from '../store/transaction.ts';
import type { SenderContext } from './message-sender.ts';
import { findMessage, listRecipientResults, storeAcceptedMessage } from './message-storage.ts';
import { claimOutboxMessage, failOutboxMessage } from './outbox.ts';
import { listRecipients } from './recipient-queries.ts';
import { uploadSenderProfile } from './sender-profile.ts';
import type { Message } from './tables.ts';

/** Whether `error` proves that the server did not accept the request. */
export function isRefusal(error: unknown): error is ApiError {
  return !hasErrorCode(error, 'unreachable', 'timeout', 'internal_error', 'unavailable') && error instanceof ApiError;
}

function storeResults(
  tx: BookTransaction,
  ownerId: string,
  message: Message,
  results: RecipientResult[],
): Promise<void> {
  return storeAcceptedMessage(tx, ownerId, { ...message, status: getMessageStatus(results), perRecipient: results });
}

/** Sends a queued or failed outbox message under its id. On failure it marks the message `failed` and rethrows. */
export async function sendOutboxMessage(context: SenderContext, messageId: string): Promise<void> {
  const { book, sender, ownerId } = context;
  const request = await book.write((tx) => claimOutboxMessage(tx, ownerId, messageId));
  if (!request) return;
  try {
    await uploadSenderProfile(context);
    const { results } = await sender.sendMessage(ownerId, request);
    await book.write(async (tx) => {
      // A refresh may have stored final results that are newer than this response.
      const message = await findMessage(tx, messageId);
      if (message?.status === 'sending') await storeResults(tx, ownerId, message, results);
    });
  } catch (error) {
    const reason = error instanceof UserError ? error.message : 'Something went wrong while sending.';
    await book.write((tx) => failOutboxMessage(tx, messageId, reason));
    throw error;
  }
}

/** Sends an accepted message again, to the recipients whom both this phone and the server list with `status`. */
export async function resendMessage(
  context: SenderContext,
  messageId: string,
  status: Extract<RecipientStatus, 'failed' | 'unknown'>,
): Promise<void> {
  const { book, sender, ownerId } = context;
  // The server knows a merged client by the id that they had at the time, so results are paired by index.
  const { channel, perRecipient } = await sender.getMessage(ownerId, messageId);
  const localResults = await listRecipientResults(book, messageId);
  const candidateIds = localResults.filter((result) => result.status === status).map(({ clientId }) => clientId);
  const { reachable } = getAudience(await listRecipients(book, candidateIds), channel);
  if (reachable.length === 0) throw new UserError('They have since opted out or left your book.');

  const reachableIds = new Set(reachable.map(({ id }) => id));
  const clientIds = perRecipient
    .filter((result, index) => result.status === status && reachableIds.has(localResults[index]?.clientId ?? ''))
    .map(({ clientId }) => clientId);
  const addresses = reachable.flatMap((recipient) => recipient[channel].address ?? []);
  const { results } = await sender.resendMessage(ownerId, messageId, { clientIds, addresses });
  await book.write(async (tx) => {
    const message = await findMessage(tx, messageId);
    if (message) await storeResults(tx, ownerId, message, results);
  });
}
