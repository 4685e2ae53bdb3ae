import { randomUUID } from 'node:crypto';
import { findPack } from '@regulars/core/plans/products.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { uniq } from 'es-toolkit';
import {
  completePurchase,
  createPendingPurchase,
  isActiveSubscription,
  setPurchaseStatus,
} from '../local/store-rules.ts';
import type { PurchaseAction, StoreCommand, StorePurchase } from '../store-protocol.ts';
import { renderEvent, type WireObject } from './revenuecat-protocol.ts';

const GRACE_PERIOD_MS = 16 * DAY_MS;

function getPurchaseEventType(purchases: StorePurchase[], { ownerId, productId }: StorePurchase): string {
  if (findPack(productId)) return 'NON_RENEWING_PURCHASE';
  const hasPlan = purchases.some((purchase) => purchase.ownerId === ownerId && isActiveSubscription(purchase));
  return hasPlan ? 'PRODUCT_CHANGE' : 'INITIAL_PURCHASE';
}

function applyAction(
  purchases: StorePurchase[],
  purchase: StorePurchase,
  action: PurchaseAction,
  now: Date,
): WireObject {
  switch (action) {
    case 'approve': {
      const eventType = getPurchaseEventType(purchases, purchase);
      completePurchase(purchases, purchase, now);
      return renderEvent(eventType, purchase);
    }
    case 'refund':
      setPurchaseStatus(purchase, 'refunded', now);
      return { ...renderEvent('CANCELLATION', purchase), cancel_reason: 'CUSTOMER_SUPPORT' };
    case 'endSubscription':
      setPurchaseStatus(purchase, 'expired', now);
      return renderEvent('EXPIRATION', purchase);
    case 'failRenewal':
      setPurchaseStatus(purchase, 'grace', now);
      purchase.expiresAt = new Date(now.getTime() + GRACE_PERIOD_MS).toISOString();
      return renderEvent('BILLING_ISSUE', purchase);
  }
}

function transferPurchases(purchases: StorePurchase[], ownerId: string): WireObject[] {
  const previousOwnerIds = uniq(purchases.map((purchase) => purchase.ownerId)).filter((id) => id !== ownerId);
  for (const purchase of purchases) purchase.ownerId = ownerId;
  if (previousOwnerIds.length === 0) return [];
  return [{ type: 'TRANSFER', transferred_from: previousOwnerIds, transferred_to: [ownerId] }];
}

function cancelRenewal(purchase: StorePurchase, now: Date): WireObject {
  setPurchaseStatus(purchase, 'cancelled', now);
  return { ...renderEvent('CANCELLATION', purchase), cancel_reason: 'UNSUBSCRIBE' };
}

function filterByStoreAccount(purchases: StorePurchase[], storeAccountId: string): StorePurchase[] {
  return purchases.filter((purchase) => purchase.storeAccountId === storeAccountId);
}

/** Mutates `purchases` and returns the webhook events that RevenueCat would send. */
export function applyStoreCommand(purchases: StorePurchase[], command: StoreCommand, now: Date): WireObject[] {
  switch (command.type) {
    case 'purchase': {
      const purchase = createPendingPurchase(command, randomUUID(), now);
      purchases.push(purchase);
      return command.isPending ? [] : [applyAction(purchases, purchase, 'approve', now)];
    }
    case 'restore':
      return transferPurchases(filterByStoreAccount(purchases, command.storeAccountId), command.ownerId);
    case 'cancelRenewal':
      return filterByStoreAccount(purchases, command.storeAccountId)
        .filter(isActiveSubscription)
        .map((purchase) => cancelRenewal(purchase, now));
    default: {
      const purchase = purchases.find(({ transactionId }) => transactionId === command.transactionId);
      return purchase ? [applyAction(purchases, purchase, command.type, now)] : [];
    }
  }
}
