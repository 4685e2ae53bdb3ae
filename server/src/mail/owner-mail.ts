import { sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';

const QUEUE_NAME = 'owner-mail';

/** A plain-text mail from Regulars to an owner. It uses no quota. */
export interface OwnerMail {
  ownerId: string;
  to: string;
  subject: string;
  text: string;
}

/** The mail is sent only if `tx` commits, and is retried while the mail server is down. */
export async function enqueueOwnerMail({ jobs }: ServerContext, tx: Transaction, mail: OwnerMail): Promise<void> {
  await jobs.send(QUEUE_NAME, mail, { db: fromDrizzle(tx, sql) });
}

export async function startOwnerMailWorker({ jobs, mailer }: ServerContext): Promise<void> {
  await jobs.createQueue(QUEUE_NAME, { retryLimit: 10, retryDelay: 5, retryBackoff: true, deleteAfterSeconds: 60 });
  await jobs.work<OwnerMail>(QUEUE_NAME, { pollingIntervalSeconds: 0.5 }, async (batch) => {
    for (const { data } of batch) {
      await mailer.sendMail('Regulars', { to: data.to, subject: data.subject, text: data.text });
    }
  });
}
