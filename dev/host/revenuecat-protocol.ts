/** Renders store purchases in RevenueCat's wire formats. */
import { includesTier } from '@regulars/core/plans/entitlements.ts';
import { findPack, findPlan, PLANS } from '@regulars/core/plans/products.ts';
import { groupBy, mapValues, sortBy } from 'es-toolkit';
import type { StorePurchase } from '../store-protocol.ts';

export type WireObject = Record<string, unknown>;

function renderExpiry({ status, statusChangedAt, expiresAt }: StorePurchase): WireObject {
  return status === 'grace'
    ? { expires_date: statusChangedAt, grace_period_expires_date: expiresAt }
    : { expires_date: expiresAt, grace_period_expires_date: null };
}

function renderTransaction({ transactionId, isSandbox, purchasedAt }: StorePurchase): WireObject {
  return { store: 'app_store', store_transaction_id: transactionId, is_sandbox: isSandbox, purchase_date: purchasedAt };
}

function renderSubscription(purchase: StorePurchase): WireObject {
  const { status, statusChangedAt } = purchase;
  return {
    ...renderTransaction(purchase),
    ...renderExpiry(purchase),
    unsubscribe_detected_at: status === 'cancelled' ? statusChangedAt : null,
    billing_issues_detected_at: status === 'grace' ? statusChangedAt : null,
    refunded_at: status === 'refunded' ? statusChangedAt : null,
  };
}

function renderEntitlements(purchase: StorePurchase): [string, WireObject][] {
  const purchasedTier = findPlan(purchase.productId)?.tier ?? 'none';
  return PLANS.filter(({ tier }) => includesTier(purchasedTier, tier)).map(({ entitlementId }) => [
    entitlementId,
    { ...renderExpiry(purchase), product_identifier: purchase.productId, purchase_date: purchase.purchasedAt },
  ]);
}

/** As in RevenueCat, expired entitlements stay listed and a refunded pack looks like any other. */
export function renderSubscriber(purchases: StorePurchase[]): WireObject {
  const paidPurchases = purchases.filter(({ status }) => status !== 'pending');
  const packs = paidPurchases.filter(({ productId }) => findPack(productId));
  const subscriptions = sortBy(
    paidPurchases.filter(({ productId }) => findPlan(productId)),
    ['expiresAt'],
  );
  return {
    entitlements: Object.fromEntries(subscriptions.flatMap(renderEntitlements)),
    subscriptions: Object.fromEntries(
      subscriptions.map((purchase) => [purchase.productId, renderSubscription(purchase)]),
    ),
    non_subscriptions: mapValues(
      groupBy(packs, ({ productId }) => productId),
      (group) => group.map((purchase) => ({ id: `rc_${purchase.transactionId}`, ...renderTransaction(purchase) })),
    ),
  };
}

export function renderEvent(type: string, purchase: StorePurchase): WireObject {
  return {
    type,
    app_user_id: purchase.ownerId,
    aliases: [purchase.ownerId],
    product_id: purchase.productId,
    transaction_id: purchase.transactionId,
    environment: purchase.isSandbox ? 'SANDBOX' : 'PRODUCTION',
    store: 'APP_STORE',
  };
}
