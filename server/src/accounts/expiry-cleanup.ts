import { lte } from 'drizzle-orm';
import type { ServerContext } from '../context.ts';
import { deleteExpiredWindows } from '../throttling/rate-limit.ts';
import { accountCodes, sessions } from './tables.ts';

const QUEUE_NAME = 'expiry-cleanup';

async function deleteExpiredRows(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
  await db.delete(accountCodes).where(lte(accountCodes.expiresAt, clock.now()));
  await deleteExpiredWindows(context);
}

export async function startExpiryCleanup(context: ServerContext): Promise<void> {
  await context.jobs.createQueue(QUEUE_NAME, { policy: 'stately' });
  await context.jobs.schedule(QUEUE_NAME, '17 * * * *');
  await context.jobs.work(QUEUE_NAME, () => deleteExpiredRows(context));
}
