import { and, lte, ne } from 'drizzle-orm';
import { owners } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import { isBillingConfigured } from './revenuecat.ts';
import { verifyPurchases } from './verification.ts';

const QUEUE_NAME = 'renewal-check';
const MAX_OWNERS_PER_RUN = 200;

/** Covers a lost `RENEWAL` webhook. A tier that has really lapsed becomes `none` and is not selected again. */
export async function verifyExpiredTiers(context: ServerContext): Promise<void> {
  const { db, clock, logger } = context;
  const expiredOwners = await db
    .select({ id: owners.id })
    .from(owners)
    .where(and(ne(owners.tier, 'none'), lte(owners.tierExpiresAt, clock.now())))
    .limit(MAX_OWNERS_PER_RUN);
  for (const { id } of expiredOwners) {
    await verifyPurchases(context, id).catch((error: unknown) => logger.warn({ err: error }, 'Renewal check failed'));
  }
}

export async function startRenewalCheck(context: ServerContext): Promise<void> {
  if (!isBillingConfigured(context.settings)) return;
  await context.jobs.createQueue(QUEUE_NAME, { policy: 'stately' });
  await context.jobs.schedule(QUEUE_NAME, '*/5 * * * *');
  await context.jobs.work(QUEUE_NAME, () => verifyExpiredTiers(context));
}
