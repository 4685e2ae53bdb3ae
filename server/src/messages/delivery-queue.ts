import type { Channel } from '@regulars/core/messages/message.ts';
import { sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import type { MessageKey } from './message-store.ts';

/** Each channel has its own workers, so that a stalled provider does not delay the other channel. */
export const DELIVERY_QUEUE_NAMES: Record<Channel, string> = { email: 'email-delivery', text: 'text-delivery' };

const NEW_MESSAGE_PRIORITY = 1;
const MAX_BACKOFF_SECONDS = 900;

export interface DeliveryJob extends MessageKey {
  channel: Channel;
  /** Round 0 tries every recipient. Each later round tries those that were refused temporarily. */
  round: number;
}

/** The first job of a message runs before the continuations of large sends. */
export async function enqueueDelivery(
  { jobs }: ServerContext,
  tx: Transaction,
  key: MessageKey,
  channel: Channel,
): Promise<void> {
  const job: DeliveryJob = { ...key, channel, round: 0 };
  await jobs.send(DELIVERY_QUEUE_NAMES[channel], job, { priority: NEW_MESSAGE_PRIORITY, db: fromDrizzle(tx, sql) });
}

/** Continues a message in `nextRound`, with exponential back-off if that is later than the round of `job`. */
export async function enqueueContinuation(
  { jobs }: ServerContext,
  tx: Transaction,
  job: DeliveryJob,
  nextRound: number,
): Promise<void> {
  const startAfter = nextRound > job.round ? Math.min(2 ** nextRound, MAX_BACKOFF_SECONDS) : 0;
  await jobs.send(
    DELIVERY_QUEUE_NAMES[job.channel],
    { ...job, round: nextRound },
    { startAfter, db: fromDrizzle(tx, sql) },
  );
}

/** Makes this server's workers for `channel`, or all of them, fetch now instead of at their next poll. */
export function notifyDeliveryWorkers({ jobs }: ServerContext, channel?: Channel): void {
  const queueNames = channel ? [DELIVERY_QUEUE_NAMES[channel]] : Object.values(DELIVERY_QUEUE_NAMES);
  for (const { id, name } of jobs.getWipData()) {
    if (queueNames.includes(name)) jobs.notifyWorker(id);
  }
}
