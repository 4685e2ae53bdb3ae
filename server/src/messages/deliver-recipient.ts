import { describeClientOptOut } from '@regulars/core/messages/recipients.ts';
import { retry } from 'es-toolkit';
import type { ServerContext } from '../context.ts';
import { isOptedOut } from '../opt-outs/opt-out-store.ts';
import type { DeliveryOutcome } from './delivery-outcome.ts';
import { advanceStatus, deferRecipient, settleRecipient } from './recipient-status.ts';
import type { Message, Recipient } from './tables.ts';

export const LAST_ROUND = 12;

/** Without retries, a lost database connection would leave each claimed recipient `unknown`. */
const DATABASE_RETRY_OPTIONS = { retries: 4, delay: 500 };

/** Calls the provider of one channel for one recipient. It reports provider errors as outcomes. */
export type RecipientSender = (recipient: Recipient) => Promise<DeliveryOutcome>;

export interface Delivery {
  message: Message;
  round: number;
  sendToRecipient: RecipientSender;
}

/** Repeats the checks whose result can change while a recipient is queued. */
async function findSkipOutcome(
  { db, clock }: ServerContext,
  { channel, expiresAt }: Message,
  recipient: Recipient,
): Promise<DeliveryOutcome | undefined> {
  if (expiresAt && expiresAt <= clock.now()) return { status: 'skipped', error: 'The visit changed or had begun' };
  if (await isOptedOut(db, recipient)) return { status: 'skipped', error: describeClientOptOut(channel) };
  return undefined;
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
  recipient: Recipient,
): Promise<void> {
  const skipOutcome = await retry(() => findSkipOutcome(context, delivery.message, recipient), DATABASE_RETRY_OPTIONS);
  const outcome = skipOutcome ?? (await delivery.sendToRecipient(recipient));
  await retry(() => recordOutcome(context, delivery, recipient, outcome), DATABASE_RETRY_OPTIONS);
}
