import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { fromDrizzle, type Job } from 'pg-boss';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { createJobHandler } from '../database/job-handler.ts';
import { ownerMails } from './tables.ts';

const QUEUE_NAME = 'owner-mail';
const QUEUE_OPTIONS = {
  heartbeatSeconds: 10,
  retryLimit: 10,
  retryDelay: 5,
  retryBackoff: true,
  deleteAfterSeconds: 60,
};

/** A plain-text mail from Regulars to an owner. It uses no quota. */
export interface OwnerMail {
  ownerId: string;
  to: string;
  subject: string;
  text: string;
}

interface OwnerMailJob {
  ownerId: string;
  mailId: string;
}

/** The mail is sent only if `tx` commits, and is retried while the mail server is down. */
export async function enqueueOwnerMail({ jobs }: ServerContext, tx: Transaction, mail: OwnerMail): Promise<void> {
  const job: OwnerMailJob = { ownerId: mail.ownerId, mailId: randomUUID() };
  await tx.insert(ownerMails).values({ ...mail, id: job.mailId });
  await jobs.send(QUEUE_NAME, job, { db: fromDrizzle(tx, sql) });
}

async function sendOwnerMail({ db, mailer, logger }: ServerContext, job: Job<OwnerMailJob>): Promise<void> {
  const matchesJob = and(eq(ownerMails.ownerId, job.data.ownerId), eq(ownerMails.id, job.data.mailId));
  const [mail] = await db.select().from(ownerMails).where(matchesJob);
  if (!mail) return;
  try {
    await mailer.sendMail('Regulars', { to: mail.to, subject: mail.subject, text: mail.text });
  } catch (error) {
    if (job.retryCount < QUEUE_OPTIONS.retryLimit) throw error;
    logger.error({ err: error }, 'Owner mail discarded after the last retry');
  }
  await db.delete(ownerMails).where(matchesJob);
}

export async function startOwnerMailWorker(context: ServerContext): Promise<void> {
  const { jobs, logger } = context;
  await jobs.createQueue(QUEUE_NAME, QUEUE_OPTIONS);
  const workerId: string = await jobs.work(
    QUEUE_NAME,
    { pollingIntervalSeconds: 0.5 },
    createJobHandler<OwnerMailJob>(logger, async (job) => {
      await sendOwnerMail(context, job);
      // Without this, the polling interval would limit the worker to two mails a second.
      jobs.notifyWorker(workerId);
    }),
  );
}
