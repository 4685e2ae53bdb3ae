import { sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import type { MessageKey } from './message-store.ts';

export const DELIVERY_QUEUE_NAME = 'message-delivery';

const NEW_MESSAGE_PRIORITY = 1;
const MAX_BACKOFF_SECONDS = 900;

export interface DeliveryJob extends MessageKey {
  /** Round 0 tries every recipient. Each later round tries those that were refused temporarily. */
  round: number;
}

/** The first job of a message runs before the continuations of large sends. */
export async function enqueueDelivery({ jobs }: ServerContext, tx: Transaction, key: MessageKey): Promise<void> {
  const job: DeliveryJob = { ...key, round: 0 };
  await jobs.send(DELIVERY_QUEUE_NAME, job, { priority: NEW_MESSAGE_PRIORITY, db: fromDrizzle(tx, sql) });
}

/** Continues a message in `nextRound`, with exponential back-off if that is later than the round of `job`. */
export async function enqueueContinuation(
  { jobs }: ServerContext,
  tx: Transaction,
  job: DeliveryJob,
  nextRound: number,
): Promise<void> {
  const startAfter = nextRound > job.round ? Math.min(2 ** nextRound, MAX_BACKOFF_SECONDS) : 0;
  await jobs.send(DELIVERY_QUEUE_NAME, { ...job, round: nextRound }, { startAfter, db: fromDrizzle(tx, sql) });
}

/** Makes this server's workers fetch now instead of at their next poll. */
export function notifyDeliveryWorkers({ jobs }: ServerContext): void {
  for (const { id, name } of jobs.getWipData()) {
    if (name === DELIVERY_QUEUE_NAME) jobs.notifyWorker(id);
  }
}
