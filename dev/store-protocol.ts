/** What the store sheet and the dev page exchange with the stand-in for the app stores and RevenueCat. */
export const STORE_PATH = '/dev/store';

export interface StorePurchase {
  transactionId: string;
  storeAccountId: string;
  ownerId: string;
  productId: string;
  isSandbox: boolean;
  /** A subscription that is `cancelled` or in `grace` stays usable until `expiresAt`. */
  status: 'pending' | 'paid' | 'cancelled' | 'grace' | 'expired' | 'refunded';
  purchasedAt: string;
  statusChangedAt: string;
  /** Null for a pack and for a pending purchase. */
  expiresAt: string | null;
  /** The lower plan that replaces this one at renewal. */
  nextProductId?: string;
}

export interface PurchaseOrder {
  storeAccountId: string;
  ownerId: string;
  productId: string;
  isPending?: boolean;
  isSandbox?: boolean;
}

export type PurchaseAction = 'approve' | 'refund' | 'endSubscription' | 'failRenewal';

export type StoreCommand =
  | ({ type: 'purchase' } & PurchaseOrder)
  | { type: 'restore'; storeAccountId: string; ownerId: string }
  | { type: 'cancelRenewal'; storeAccountId: string }
  | { type: PurchaseAction; transactionId: string };
