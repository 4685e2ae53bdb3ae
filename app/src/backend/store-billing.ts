import type { ApiClient } from '@regulars/core/api/api-client.ts';
import { getEntitlementsRoute, type Entitlements } from '@regulars/core/plans/entitlements.ts';
import { verifyPurchasesRoute, type Subscription } from '@regulars/core/plans/subscription.ts';
import { noop } from 'es-toolkit';
import { createObservable } from '../state/observable.ts';
import type { AppStore, BillingService } from './billing-service.ts';
import { requireOwnerId, type SessionStore } from './session-store.ts';

interface StoreBillingOptions {
  api: ApiClient;
  session: SessionStore;
  store: AppStore;
}

interface Verification {
  ownerId: string;
  subscription: Subscription | null;
  entitlements: Entitlements;
}

/** The store takes the payment. Only the server, after asking RevenueCat, grants anything. */
export function createStoreBilling({ api, session, store }: StoreBillingOptions): BillingService {
  const lastVerification = createObservable<Verification | null>(null);

  async function verifyPurchases(ownerId: string): Promise<Verification> {
    const { subscription } = await api.request(verifyPurchasesRoute, { params: { ownerId } });
    const entitlements = await api.request(getEntitlementsRoute, { params: { ownerId } });
    const verification = { ownerId, subscription, entitlements };
    lastVerification.setValue(verification);
    return verification;
  }

  return {
    getOffers: () => store.getOffers(),
    openSubscriptionSettings: () => store.openSubscriptionSettings(),
    getEntitlements: async () => api.request(getEntitlementsRoute, { params: { ownerId: requireOwnerId(session) } }),
    getSubscription: async () => (await verifyPurchases(requireOwnerId(session))).subscription,

    async purchase(productId) {
      const ownerId = requireOwnerId(session);
      // A server that cannot verify purchases rejects here, before the owner pays.
      await verifyPurchases(ownerId);
      const outcome = await store.purchase(ownerId, productId);
      if (outcome !== 'purchased') return outcome;
      try {
        await verifyPurchases(ownerId);
        return 'purchased';
      } catch {
        return 'unverified';
      }
    },

    async restorePurchases() {
      const ownerId = requireOwnerId(session);
      await store.restorePurchases(ownerId);
      return (await verifyPurchases(ownerId)).entitlements;
    },

    subscribe(listener) {
      const ownerId = session.getValue()?.ownerId;
      if (!ownerId) return noop;
      const unsubscribe = lastVerification.subscribe(() => {
        const verification = lastVerification.getValue();
        if (verification?.ownerId === ownerId) listener(verification);
      });
      // If this request fails, RevenueCat's webhook still delivers the change to the server.
      const stopWatching = store.watchPurchases(ownerId, () => void verifyPurchases(ownerId).catch(noop));
      return () => {
        unsubscribe();
        stopWatching();
      };
    },
  };
}
