import { deleteAccountRoute } from '@regulars/core/accounts/account-routes.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { fromDrizzle } from 'pg-boss';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { getOwnerDirectory } from '../files/file-store.ts';
import { registerRoute } from '../http/register-route.ts';
import { verifyCredentials } from './credentials.ts';
import { getOwner } from './owners.ts';
import { owners } from './tables.ts';

const QUEUE_NAME = 'owner-file-deletion';

interface FileDeletionJob {
  ownerId: string;
}

/** Queued mail contains client data, so the owner's jobs are removed from every queue. */
async function deleteOwnerJobs(
  { jobs }: ServerContext,
  tx: Transaction,
  queueNames: string[],
  ownerId: string,
): Promise<void> {
  const db = fromDrizzle(tx, sql);
  for (const queueName of queueNames) {
    const jobIds = (await jobs.findJobs(queueName, { data: { ownerId }, db })).map(({ id }) => id);
    if (jobIds.length > 0) await jobs.deleteJob(queueName, jobIds, { db });
  }
}

/** Foreign keys delete the owner's rows. A job deletes the files, so that a file store outage only delays it. */
async function deleteAccount(context: ServerContext, ownerId: string): Promise<void> {
  const queueNames = (await context.jobs.getQueues()).map(({ name }) => name);
  await context.db.transaction(async (tx) => {
    await tx.delete(owners).where(eq(owners.id, ownerId));
    await deleteOwnerJobs(context, tx, queueNames, ownerId);
    await context.jobs.send(QUEUE_NAME, { ownerId } satisfies FileDeletionJob, { db: fromDrizzle(tx, sql) });
  });
}

export function registerDeletionRoute(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, deleteAccountRoute, async (request) => {
    const { email } = await getOwner(context.db, request.ownerId);
    if (!(await verifyCredentials(context, request, { email, password: request.body.password }))) {
      throw new ApiError('invalid_credentials', 'That isn’t your password.');
    }
    await deleteAccount(context, request.ownerId);
    return {};
  });
}

export async function startOwnerFileDeletionWorker({ jobs, files }: ServerContext): Promise<void> {
  await jobs.createQueue(QUEUE_NAME, { retryLimit: 15, retryDelay: 5, retryBackoff: true, deleteAfterSeconds: 60 });
  await jobs.work<FileDeletionJob>(QUEUE_NAME, { batchSize: 10 }, async (batch) => {
    for (const { data } of batch) await files.deleteDirectory(getOwnerDirectory(data.ownerId));
  });
}
