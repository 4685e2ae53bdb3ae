import type { Entitlements } from '@regulars/core/plans/entitlements.ts';
import type { Offer } from '@regulars/core/plans/products.ts';
import type { Subscription } from '@regulars/core/plans/subscription.ts';

/** `pending`: the store awaits an approval or a slow payment method. */
export type StoreOutcome = 'purchased' | 'pending' | 'cancelled';

/** `unverified`: the store took the payment, but the server could not confirm it yet. */
export type PurchaseOutcome = StoreOutcome | 'unverified';

export type BillingListener = (update: { entitlements: Entitlements; subscription: Subscription | null }) => void;

/** The App Store or Google Play. A failure that the owner can act on is a `UserError`. */
export interface AppStore {
  getOffers(): Promise<Offer[]>;
  /** Opens the store's payment sheet. */
  purchase(ownerId: string, productId: string): Promise<StoreOutcome>;
  restorePurchases(ownerId: string): Promise<void>;
  /** Calls `listener` when purchases change outside `purchase`, including while the app was closed. */
  watchPurchases(ownerId: string, listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}

/** Plans and packs of the signed-in owner. Only `getOffers` works without a session. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<Entitlements>;
  getEntitlements(): Promise<Entitlements>;
  getSubscription(): Promise<Subscription | null>;
  openSubscriptionSettings(): Promise<void>;
  /** Reports changes for the owner who is signed in now. Returns the function that unsubscribes. */
  subscribe(listener: BillingListener): () => void;
}
