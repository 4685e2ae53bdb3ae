import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import { createJobHandler } from '../database/job-handler.ts';
import { createEmailSender } from '../mail/email-sender.ts';
import { createTextSender } from '../texts/text-sender.ts';
import { deliverRecipient } from './deliver-recipient.ts';
import { DELIVERY_QUEUE_NAMES, enqueueContinuation, type DeliveryJob } from './delivery-queue.ts';
import { findMessage, markMessageChanged } from './message-store.ts';
import { findNextRound, markClaimsUnknown, prepareRecipientClaim } from './recipient-status.ts';
import type { Message } from './tables.ts';

const WORKERS_PER_QUEUE = 4;
/** A job stops claiming after this time and queues a continuation, so large sends share the workers. */
const TIME_SLICE_MS = 2000;
/** The sends beyond the SMTP pool's size keep its connections busy while others wait for the database. */
const SENDS_PER_CONNECTION = 1.5;

const QUEUE_OPTIONS = {
  heartbeatSeconds: 10,
  retryLimit: 1000,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 20,
  deleteAfterSeconds: 3600,
};

async function deliverTimeSlice(context: ServerContext, job: DeliveryJob, message: Message): Promise<void> {
  const createSender = message.channel === 'email' ? createEmailSender : createTextSender;
  const delivery = { message, round: job.round, sendToRecipient: await createSender(context, message) };
  const claimNextRecipient = prepareRecipientClaim(context.db, job);
  const deadline = AbortSignal.timeout(TIME_SLICE_MS);

  async function deliverUntilDeadline(): Promise<void> {
    while (!deadline.aborted) {
      const recipient = await claimNextRecipient();
      if (!recipient) return;
      await deliverRecipient(context, delivery, recipient);
    }
  }

  const concurrency = Math.min(
    message.recipientCount,
    Math.ceil(context.settings.SMTP_POOL_SIZE * SENDS_PER_CONNECTION),
  );
  const loops = Array.from({ length: concurrency }, deliverUntilDeadline);
  // A retry of the job treats every claim as abandoned, so all loops must end before an error is thrown.
  await Promise.allSettled(loops);
  await Promise.all(loops);
}

async function runDeliveryJob(context: ServerContext, job: DeliveryJob, retryCount: number): Promise<void> {
  const message = await findMessage(context.db, job);
  // The message is missing if the account was deleted.
  if (!message) return;
  if (retryCount > 0) await markClaimsUnknown(context.db, job);
  await deliverTimeSlice(context, job, message);

  await context.db.transaction(async (tx) => {
    await lockOwner(tx, job.ownerId);
    await markMessageChanged(tx, job, context.clock.now());
    const nextRound = await findNextRound(tx, job);
    if (nextRound !== undefined) await enqueueContinuation(context, tx, job, nextRound);
  });
}

async function startWorker(context: ServerContext, queueName: string): Promise<void> {
  const { jobs, logger } = context;
  const workerId: string = await jobs.work(
    queueName,
    createJobHandler<DeliveryJob>(logger, async ({ data, retryCount }) => {
      await runDeliveryJob(context, data, retryCount);
      // Otherwise the worker would sleep for the rest of its polling interval, even with jobs queued.
      jobs.notifyWorker(workerId);
    }),
  );
}

export async function startDeliveryWorkers(context: ServerContext): Promise<void> {
  for (const queueName of Object.values(DELIVERY_QUEUE_NAMES)) {
    await context.jobs.createQueue(queueName, QUEUE_OPTIONS);
    await Promise.all(Array.from({ length: WORKERS_PER_QUEUE }, () => startWorker(context, queueName)));
  }
}
