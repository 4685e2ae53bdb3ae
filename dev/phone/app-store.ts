import type { AppStore, StoreOutcome } from '@regulars/app/backend/billing-service.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { findPack, findPlan } from '@regulars/core/plans/products.ts';
import { noop } from 'es-toolkit';
import type { StoreSheets } from '../local/local-backend.ts';
import { SAMPLE_OFFERS } from '../local/offers.ts';
import { STORE_PATH, type StoreCommand } from '../store-protocol.ts';
import { KEYCHAIN_PREFIX } from './keychain.ts';
import { fetchIfOnline } from './network.ts';
import { showSystemDialog } from './system-dialog.ts';

const POLL_INTERVAL_MS = 1000;
/** Like an Apple ID, the store account belongs to the phone and survives a reinstall. */
const STORE_ACCOUNT_KEY = `${KEYCHAIN_PREFIX}storeAccountId`;

function getStoreAccountId(): string {
  const storeAccountId = localStorage.getItem(STORE_ACCOUNT_KEY) ?? crypto.randomUUID();
  localStorage.setItem(STORE_ACCOUNT_KEY, storeAccountId);
  return storeAccountId;
}

export async function sendStoreCommand(command: StoreCommand, sendRequest = fetchIfOnline): Promise<void> {
  const init = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(command) };
  const response = await sendRequest(STORE_PATH, init).catch(() => null);
  if (!response?.ok) throw new UserError('We couldn’t reach the store.');
}

async function showPurchaseSheet(productId: string): Promise<StoreOutcome> {
  const plan = findPlan(productId);
  const price = SAMPLE_OFFERS.find((offer) => offer.productId === productId)?.price;
  const choice = await showSystemDialog({
    title: 'App store',
    content: [
      plan ? `${plan.name}, ${price} a month` : `${findPack(productId)?.name}, ${price}`,
      'Nothing is charged.',
    ],
    buttons: ['Buy', 'Ask for approval', 'Cancel'],
  });
  if (choice === 'Buy') return 'purchased';
  return choice === 'Ask for approval' ? 'pending' : 'cancelled';
}

async function showSubscriptionSettings(): Promise<boolean> {
  const choice = await showSystemDialog({ title: 'Subscriptions', buttons: ['Cancel subscription', 'Done'] });
  return choice === 'Cancel subscription';
}

export const storeSheets: StoreSheets = { showPurchaseSheet, showSubscriptionSettings };

export const appStore: AppStore = {
  getOffers: () => Promise.resolve(SAMPLE_OFFERS),

  async purchase(ownerId, productId) {
    const outcome = await showPurchaseSheet(productId);
    if (outcome === 'cancelled') return outcome;
    const isPending = outcome === 'pending';
    await sendStoreCommand({ type: 'purchase', storeAccountId: getStoreAccountId(), ownerId, productId, isPending });
    return outcome;
  },

  restorePurchases: (ownerId) => sendStoreCommand({ type: 'restore', storeAccountId: getStoreAccountId(), ownerId }),

  watchPurchases(ownerId, listener) {
    const storageKey = `purchases:${ownerId}`;
    async function checkForChanges(): Promise<void> {
      const purchasesJson = await (await fetchIfOnline(`${STORE_PATH}?ownerId=${ownerId}`)).text();
      if (purchasesJson === (localStorage.getItem(storageKey) ?? '[]')) return;
      localStorage.setItem(storageKey, purchasesJson);
      listener();
    }
    const timer = setInterval(() => void checkForChanges().catch(noop), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },

  async openSubscriptionSettings() {
    if (await showSubscriptionSettings())
      await sendStoreCommand({ type: 'cancelRenewal', storeAccountId: getStoreAccountId() });
  },
};
