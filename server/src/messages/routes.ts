import { randomUUID } from 'node:crypto';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { eraseHistoryRoute } from '@regulars/core/messages/erasure-routes.ts';
import {
  getMessageRoute,
  listMessagesRoute,
  resendMessageRoute,
  sendMessageRoute,
  type SendResponse,
} from '@regulars/core/messages/message-routes.ts';
import { getMessageStatus } from '@regulars/core/messages/recipients.ts';
import { delay } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { registerRoute } from '../http/register-route.ts';
import { acceptMessage } from './accept-message.ts';
import { notifyDeliveryWorkers } from './delivery-queue.ts';
import { eraseHistory } from './erase-history.ts';
import { findMessage, listChangedMessages, listResults, toSentMessage, type MessageKey } from './message-store.ts';
import { resendMessage } from './resend-message.ts';
import type { Message } from './tables.ts';

const MAX_AWAITED_RECIPIENT_COUNT = 100;
const RESULT_TIMEOUT_MS = 5000;
const FIRST_POLL_DELAY_MS = 15;
/** Without back-off, the requests that wait for a stalled provider would saturate the database pool. */
const POLL_BACKOFF_FACTOR = 1.4;
const MAX_POLL_DELAY_MS = 500;

async function getMessage(db: Database, key: MessageKey): Promise<Message> {
  const message = await findMessage(db, key);
  if (!message) throw new ApiError('not_found', 'That message doesn’t exist.');
  return message;
}

/** Waits for the final results of a small send. It polls, because any server may be delivering. */
async function waitForResults(db: Database, key: MessageKey): Promise<SendResponse> {
  const deadline = AbortSignal.timeout(RESULT_TIMEOUT_MS);
  let results = await listResults(db, key);
  const isSmallSend = results.length <= MAX_AWAITED_RECIPIENT_COUNT;
  let pollDelayMs = FIRST_POLL_DELAY_MS;
  while (isSmallSend && getMessageStatus(results) === 'sending' && !deadline.aborted) {
    await delay(pollDelayMs);
    pollDelayMs = Math.min(pollDelayMs * POLL_BACKOFF_FACTOR, MAX_POLL_DELAY_MS);
    results = await listResults(db, key);
  }
  return { messageId: key.messageId, results };
}

export function registerMessageRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;

  registerRoute(app, sendMessageRoute, async ({ ownerId, body }) => {
    const messageId = body.id ?? randomUUID();
    await db.transaction((tx) => acceptMessage(context, tx, ownerId, { ...body, id: messageId }));
    notifyDeliveryWorkers(context, body.channel);
    return waitForResults(db, { ownerId, messageId });
  });

  registerRoute(app, resendMessageRoute, async ({ params, body }) => {
    const message = await getMessage(db, params);
    await resendMessage(context, message, body);
    notifyDeliveryWorkers(context, message.channel);
    return waitForResults(db, params);
  });

  registerRoute(app, eraseHistoryRoute, async ({ ownerId, body }) => {
    await db.transaction((tx) => eraseHistory(tx, ownerId, body));
    return {};
  });

  registerRoute(app, listMessagesRoute, ({ ownerId, query }) => listChangedMessages(db, ownerId, query.after));

  registerRoute(app, getMessageRoute, async ({ params }) =>
    toSentMessage(await getMessage(db, params), await listResults(db, params)),
  );
}
