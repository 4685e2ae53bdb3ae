import type { Subscription } from '@regulars/core/plans/subscription.ts';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { owners } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { reconcileTextBalance, recordPackPurchases } from './packs.ts';
import { fetchCustomerInfo } from './revenuecat.ts';
import { findSubscription, listPackPurchases } from './subscriber.ts';

async function saveTier(
  db: Database,
  ownerId: string,
  subscription: Subscription | null,
  verifiedAt: Date,
): Promise<void> {
  await db
    .update(owners)
    .set({
      tier: subscription?.tier ?? 'none',
      tierExpiresAt: subscription?.expiresAt ? new Date(subscription.expiresAt) : null,
      tierVerifiedAt: verifiedAt,
    })
    .where(and(eq(owners.id, ownerId), or(isNull(owners.tierVerifiedAt), lte(owners.tierVerifiedAt, verifiedAt))));
}

/** Applies RevenueCat's current state to the account. It is idempotent and safe to run concurrently. */
export async function verifyPurchases(context: ServerContext, ownerId: string): Promise<Subscription | null> {
  const { db, clock, settings } = context;
  const { subscriber, request_date_ms: verifiedAtMs } = await fetchCustomerInfo(context, ownerId);
  const options = { now: clock.now(), allowsSandbox: settings.REVENUECAT_ALLOW_SANDBOX };
  const subscription = findSubscription(subscriber, options);

  await saveTier(db, ownerId, subscription, new Date(verifiedAtMs));
  await recordPackPurchases(db, ownerId, listPackPurchases(subscriber, options));
  await db.transaction((tx) => reconcileTextBalance(tx, ownerId, options.now));
  return subscription;
}
