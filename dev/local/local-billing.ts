import type { BillingListener, BillingService } from '@regulars/app/backend/billing-service.ts';
import { requireOwnerId } from '@regulars/app/backend/session-store.ts';
import { findPack } from '@regulars/core/plans/products.ts';
import type { LocalContext } from './local-backend.ts';
import { readBillingState, writeEntitlements, writePurchases, type BillingState } from './local-entitlements.ts';
import { SAMPLE_OFFERS } from './offers.ts';
import { completePurchase, createPendingPurchase, isActiveSubscription, setPurchaseStatus } from './store-rules.ts';

export function createLocalBilling({ database, session, clock, createId, storeSheets }: LocalContext): BillingService {
  const listeners = new Set<BillingListener>();

  function readState(): Promise<BillingState> {
    return database.runTransaction((driver) => readBillingState(driver, requireOwnerId(session), clock.now()));
  }

  async function updateState(ownerId: string, mutateState: (state: BillingState) => void): Promise<void> {
    await database.runTransaction(async (driver) => {
      const state = await readBillingState(driver, ownerId, clock.now());
      mutateState(state);
      await writePurchases(driver, ownerId, state.purchases);
      await writeEntitlements(driver, ownerId, state.entitlements);
    });
    const updatedState = await readState();
    for (const listener of listeners) listener(updatedState);
  }

  return {
    getOffers: () => Promise.resolve(SAMPLE_OFFERS),
    getEntitlements: async () => (await readState()).entitlements,
    restorePurchases: async () => (await readState()).entitlements,
    getSubscription: async () => (await readState()).subscription,

    async purchase(productId) {
      const ownerId = requireOwnerId(session);
      const outcome = await storeSheets.showPurchaseSheet(productId);
      if (outcome !== 'purchased') return outcome;
      await updateState(ownerId, ({ purchases, entitlements }) => {
        const purchase = createPendingPurchase(
          { storeAccountId: ownerId, ownerId, productId },
          createId(),
          clock.now(),
        );
        purchases.push(purchase);
        completePurchase(purchases, purchase, clock.now());
        entitlements.textBalance += findPack(productId)?.textCount ?? 0;
      });
      return outcome;
    },

    async openSubscriptionSettings() {
      if (!(await storeSheets.showSubscriptionSettings())) return;
      await updateState(requireOwnerId(session), ({ purchases }) => {
        for (const purchase of purchases.filter(isActiveSubscription))
          setPurchaseStatus(purchase, 'cancelled', clock.now());
      });
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
