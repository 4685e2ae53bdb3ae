import { PACKS, PLANS, type Plan } from '@regulars/core/plans/products.ts';
import type { Subscription } from '@regulars/core/plans/subscription.ts';
import type { PackPurchase } from './packs.ts';
import type { Subscriber } from './revenuecat.ts';

interface SubscriberOptions {
  now: Date;
  allowsSandbox: boolean;
}

function getExpiry({
  expires_date: periodEnd,
  grace_period_expires_date: graceEnd,
}: Subscriber['entitlements'][string]): Date | null {
  return periodEnd && graceEnd && graceEnd > periodEnd ? graceEnd : periodEnd;
}

function getStatus(details: Subscriber['subscriptions'][string] | undefined): Subscription['status'] {
  if (details?.billing_issues_detected_at) return 'grace';
  return details?.unsubscribe_detected_at ? 'ending' : 'renewing';
}

function findPlanSubscription(
  subscriber: Subscriber,
  plan: Plan,
  { now, allowsSandbox }: SubscriberOptions,
): Subscription | null {
  const entitlement = subscriber.entitlements[plan.entitlementId];
  if (!entitlement) return null;
  const details = subscriber.subscriptions[entitlement.product_identifier];
  if (details?.is_sandbox && !allowsSandbox) return null;
  const expiresAt = getExpiry(entitlement);
  if (expiresAt !== null && expiresAt <= now) return null;
  return { tier: plan.tier, status: getStatus(details), expiresAt: expiresAt?.toISOString() ?? null };
}

/** Returns the subscription of the highest active entitlement. */
export function findSubscription(subscriber: Subscriber, options: SubscriberOptions): Subscription | null {
  return PLANS.map((plan) => findPlanSubscription(subscriber, plan, options)).findLast(Boolean) ?? null;
}

/** An entry without `store_transaction_id` is skipped. Its webhook supplies the id. */
export function listPackPurchases(subscriber: Subscriber, { allowsSandbox }: SubscriberOptions): PackPurchase[] {
  return PACKS.flatMap(({ productId, textCount }) =>
    (subscriber.non_subscriptions[productId] ?? [])
      .filter(({ is_sandbox: isSandbox }) => allowsSandbox || !isSandbox)
      .flatMap(({ store_transaction_id: transactionId }) => (transactionId ? { transactionId, textCount } : [])),
  );
}
