/** How an app store treats purchases. The functions mutate the purchases that they are given. */
import { findPlan, PLANS } from '@regulars/core/plans/products.ts';
import { DateTime } from 'luxon';
import type { PurchaseOrder, StorePurchase } from '../store-protocol.ts';

const ACTIVE_STATUSES: StorePurchase['status'][] = ['paid', 'cancelled', 'grace'];

function addOneMonth(instant: string): string {
  return DateTime.fromISO(instant, { zone: 'utc' }).plus({ months: 1 }).toJSDate().toISOString();
}

function getPlanIndex({ productId }: StorePurchase): number {
  return PLANS.findIndex((plan) => plan.productId === productId);
}

export function isActiveSubscription(purchase: StorePurchase): boolean {
  return purchase.expiresAt !== null && ACTIVE_STATUSES.includes(purchase.status);
}

export function createPendingPurchase(order: PurchaseOrder, transactionId: string, now: Date): StorePurchase {
  const { storeAccountId, ownerId, productId, isSandbox = false } = order;
  const times = { purchasedAt: now.toISOString(), statusChangedAt: now.toISOString(), expiresAt: null };
  return { transactionId, storeAccountId, ownerId, productId, isSandbox, status: 'pending', ...times };
}

/** A status that is not active also ends a subscription's period. */
export function setPurchaseStatus(purchase: StorePurchase, status: StorePurchase['status'], now: Date): void {
  purchase.status = status;
  purchase.statusChangedAt = now.toISOString();
  if (purchase.expiresAt !== null && !ACTIVE_STATUSES.includes(status)) purchase.expiresAt = now.toISOString();
}

/** An upgrade applies at once. A downgrade is removed from `purchases` and applies at the next renewal. */
export function completePurchase(purchases: StorePurchase[], purchase: StorePurchase, now: Date): void {
  const currentPlan = purchases.find((other) => other.ownerId === purchase.ownerId && isActiveSubscription(other));
  setPurchaseStatus(purchase, 'paid', now);
  if (!findPlan(purchase.productId)) return;

  if (currentPlan && getPlanIndex(purchase) < getPlanIndex(currentPlan)) {
    currentPlan.nextProductId = purchase.productId;
    setPurchaseStatus(currentPlan, 'paid', now);
    purchases.splice(purchases.indexOf(purchase), 1);
    return;
  }
  if (currentPlan) setPurchaseStatus(currentPlan, 'expired', now);
  purchase.expiresAt = addOneMonth(now.toISOString());
}

/** Renews or expires each subscription whose period has ended by `now`. */
export function renewSubscriptions(purchases: StorePurchase[], now: Date): void {
  for (const purchase of purchases) {
    while (isActiveSubscription(purchase) && purchase.expiresAt !== null && new Date(purchase.expiresAt) <= now) {
      if (purchase.status === 'paid') {
        purchase.productId = purchase.nextProductId ?? purchase.productId;
        purchase.nextProductId = undefined;
        purchase.expiresAt = addOneMonth(purchase.expiresAt);
      } else {
        setPurchaseStatus(purchase, 'expired', new Date(purchase.expiresAt));
      }
    }
  }
}
