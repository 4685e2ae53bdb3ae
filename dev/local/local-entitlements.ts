import type { SqlDriver } from '@regulars/book/store/sql-driver.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { FREE_ENTITLEMENTS } from '@regulars/core/plans/entitlement-cache.ts';
import type { Entitlements } from '@regulars/core/plans/entitlements.ts';
import { findPlan } from '@regulars/core/plans/products.ts';
import { getQuotaPeriodStart } from '@regulars/core/plans/quota.ts';
import type { Subscription } from '@regulars/core/plans/subscription.ts';
import type { StorePurchase } from '../store-protocol.ts';
import { isActiveSubscription, renewSubscriptions } from './store-rules.ts';

export interface BillingState {
  purchases: StorePurchase[];
  subscription: Subscription | null;
  entitlements: Entitlements;
}

function findSubscription(purchases: StorePurchase[]): Subscription | null {
  const purchase = purchases.find(isActiveSubscription);
  const plan = purchase && findPlan(purchase.productId);
  if (!purchase || !plan) return null;
  return { tier: plan.tier, status: purchase.status === 'paid' ? 'renewing' : 'ending', expiresAt: purchase.expiresAt };
}

/** Applies the renewals and the monthly reset that are due by `now`. */
export async function readBillingState(driver: SqlDriver, ownerId: string, now: Date): Promise<BillingState> {
  const [row] = await driver.executeStatement('select created_at, purchases, entitlements from accounts where id = ?', [
    ownerId,
  ]);
  if (!row) throw new ApiError('unauthorized', 'Please sign in again.');
  const [createdAt, purchasesJson, entitlementsJson] = row as [string, string, string | null];

  const purchases = JSON.parse(purchasesJson) as StorePurchase[];
  renewSubscriptions(purchases, now);
  const subscription = findSubscription(purchases);

  const stored = entitlementsJson ? (JSON.parse(entitlementsJson) as Entitlements) : FREE_ENTITLEMENTS;
  const periodStart = getQuotaPeriodStart(new Date(createdAt), now).toISOString();
  const usage = stored.periodStart === periodStart ? stored : { ...FREE_ENTITLEMENTS, textBalance: stored.textBalance };
  return { purchases, subscription, entitlements: { ...usage, periodStart, tier: subscription?.tier ?? 'none' } };
}

/** Stores the balance and the monthly counters. `tier` is derived from the purchases when it is read. */
export async function writeEntitlements(driver: SqlDriver, ownerId: string, entitlements: Entitlements): Promise<void> {
  await driver.executeStatement('update accounts set entitlements = ? where id = ?', [
    JSON.stringify(entitlements),
    ownerId,
  ]);
}

export async function writePurchases(driver: SqlDriver, ownerId: string, purchases: StorePurchase[]): Promise<void> {
  await driver.executeStatement('update accounts set purchases = ? where id = ?', [JSON.stringify(purchases), ownerId]);
}
