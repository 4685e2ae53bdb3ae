import { describeClientOptOut } from '@regulars/core/messages/recipients.ts';
import { retry } from 'es-toolkit';
import type { ServerContext } from '../context.ts';
import type { DeliveryOutcome } from './delivery-outcome.ts';
import { advanceStatus, deferRecipient, settleRecipient, type ClaimedRecipient } from './recipient-status.ts';
import type { Message, Recipient } from './tables.ts';

export const LAST_ROUND = 12;

/** Without retries, a lost database connection would leave each claimed recipient `unknown`. */
const DATABASE_RETRY_OPTIONS = { retries: 4, delay: 500 };

/** Calls the provider of one channel for one recipient. It reports provider errors as outcomes. */
export type RecipientSender = (recipient: Recipient) => Promise<DeliveryOutcome>;

interface Delivery {
  message: Message;
  round: number;
  sendToRecipient: RecipientSender;
}

/** Repeats the checks whose result can change while a recipient is queued. */
function findSkipOutcome(
  { channel, expiresAt }: Message,
  recipient: ClaimedRecipient,
  now: Date,
): DeliveryOutcome | undefined {
  if (recipient.isErased) return { status: 'skipped', error: 'Deleted from your book' };
  if (expiresAt && expiresAt <= now) return { status: 'skipped', error: 'The visit changed or had begun' };
  return recipient.isOptedOut ? { status: 'skipped', error: describeClientOptOut(channel) } : undefined;
}

async function recordOutcome(
  context: ServerContext,
  { message, round }: Delivery,
  recipient: Recipient,
  outcome: DeliveryOutcome,
): Promise<void> {
  if (outcome.status === 'sent') {
    // The common case takes no lock on the owner. The job updates the feed once, when it ends.
    await advanceStatus(context.db, recipient, { status: 'sent' });
  } else if (outcome.status === 'deferred' && round < LAST_ROUND) {
    await deferRecipient(context.db, recipient, round + 1);
  } else {
    const status = outcome.status === 'deferred' ? 'failed' : outcome.status;
    await settleRecipient(context, message.channel, recipient, { ...outcome, status });
  }
}

/** Sends to a recipient that the caller has claimed, and records the outcome. */
export async function deliverRecipient(
  context: ServerContext,
  delivery: Delivery,
  recipient: ClaimedRecipient,
): Promise<void> {
  const skipOutcome = findSkipOutcome(delivery.message, recipient, context.clock.now());
  const outcome = skipOutcome ?? (await delivery.sendToRecipient(recipient));
  await retry(() => recordOutcome(context, delivery, recipient, outcome), DATABASE_RETRY_OPTIONS);
}
