import { UserError } from '@regulars/core/errors/user-error.ts';
import { includesTier } from '@regulars/core/plans/entitlements.ts';
import { findPlan, PACKS, PLANS, toProductId } from '@regulars/core/plans/products.ts';
import { noop, once } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import Purchases, {
  PRODUCT_CATEGORY,
  PURCHASES_ERROR_CODE,
  STORE_REPLACEMENT_MODE,
  type PurchasesError,
  type PurchasesStoreProduct,
  type StoreProductChangeInfo,
} from 'react-native-purchases';
import type { AppStore } from '../backend/billing-service.ts';

const DEVICE_STORE = Platform.OS === 'ios' ? 'APP_STORE' : 'PLAY_STORE';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
const DEFAULT_ERROR_MESSAGE = 'The store had a problem. If you were charged, tap Restore purchases.';
const CONNECTION_ERROR_MESSAGE = 'We couldn’t reach the store. Anything you paid for arrives once you’re back online.';
const ERROR_MESSAGES: Partial<Record<PURCHASES_ERROR_CODE, string>> = {
  [PURCHASES_ERROR_CODE.NETWORK_ERROR]: CONNECTION_ERROR_MESSAGE,
  [PURCHASES_ERROR_CODE.OFFLINE_CONNECTION_ERROR]: CONNECTION_ERROR_MESSAGE,
  [PURCHASES_ERROR_CODE.PURCHASE_NOT_ALLOWED_ERROR]: 'Purchases are turned off on this phone.',
  [PURCHASES_ERROR_CODE.PRODUCT_ALREADY_PURCHASED_ERROR]: 'You already have this. Tap Restore purchases.',
  [PURCHASES_ERROR_CODE.RECEIPT_ALREADY_IN_USE_ERROR]: 'These purchases belong to another Regulars account.',
};

function throwUserError(error: unknown): never {
  if (error instanceof UserError) throw error;
  throw new UserError(ERROR_MESSAGES[(error as PurchasesError).code] ?? DEFAULT_ERROR_MESSAGE, { cause: error });
}

async function fetchProducts(): Promise<PurchasesStoreProduct[]> {
  const planIds = PLANS.map(({ productId }) => productId);
  const packIds = PACKS.map(({ productId }) => productId);
  const productLists = await Promise.all([
    Purchases.getProducts(planIds, PRODUCT_CATEGORY.SUBSCRIPTION),
    Purchases.getProducts(packIds, PRODUCT_CATEGORY.NON_SUBSCRIPTION),
  ]);
  return productLists.flat();
}

/** Apple replaces a plan within its subscription group. Google Play bills both unless it is given the old product. */
async function getProductChange(productId: string): Promise<StoreProductChangeInfo | null> {
  const newPlan = findPlan(productId);
  if (!newPlan) return null;
  const entitlements = Object.values((await Purchases.getCustomerInfo()).entitlements.active);
  if (entitlements.some(({ store, willRenew }) => willRenew && store !== DEVICE_STORE)) {
    throw new UserError('Your plan is billed by another store. Change it there, so that you don’t pay twice.');
  }
  const oldPlan = findPlan(entitlements.find(({ store }) => store === 'PLAY_STORE')?.productIdentifier ?? '');
  if (DEVICE_STORE !== 'PLAY_STORE' || !oldPlan || oldPlan === newPlan) return null;
  return {
    oldProductIdentifier: oldPlan.productId,
    replacementMode: includesTier(newPlan.tier, oldPlan.tier)
      ? STORE_REPLACEMENT_MODE.CHARGE_PRORATED_PRICE
      : STORE_REPLACEMENT_MODE.DEFERRED,
  };
}

/** `apiKeys` are RevenueCat's public SDK keys. */
export function createAppStore(apiKeys: Record<'ios' | 'android', string | undefined>): AppStore {
  const apiKey = Platform.select(apiKeys);
  const configureOnce = once((key: string) => Purchases.configure({ apiKey: key }));

  function configureSdk(): void {
    if (!apiKey) throw new UserError('Purchases aren’t available in this version of Regulars.');
    configureOnce(apiKey);
  }

  /** `logOut` is never called: it would attribute an unfinished transaction to a new anonymous user. */
  async function identifyOwner(ownerId: string): Promise<void> {
    configureSdk();
    await Purchases.logIn(ownerId).catch(throwUserError);
  }

  return {
    async getOffers() {
      configureSdk();
      const products = await fetchProducts().catch(throwUserError);
      return products.map(({ identifier, priceString }) => ({
        productId: toProductId(identifier),
        price: priceString,
      }));
    },

    async purchase(ownerId, productId) {
      await identifyOwner(ownerId);
      try {
        const product = (await fetchProducts()).find(({ identifier }) => toProductId(identifier) === productId);
        if (!product) throw new UserError('The store doesn’t offer this right now.');
        await Purchases.purchaseStoreProduct(product, await getProductChange(productId));
        return 'purchased';
      } catch (error) {
        const { code } = error as PurchasesError;
        if (code === PURCHASES_ERROR_CODE.PURCHASE_CANCELLED_ERROR) return 'cancelled';
        if (code === PURCHASES_ERROR_CODE.PAYMENT_PENDING_ERROR) return 'pending';
        return throwUserError(error);
      }
    },

    async restorePurchases(ownerId) {
      await identifyOwner(ownerId);
      await Purchases.restorePurchases().catch(throwUserError);
    },

    watchPurchases(ownerId, listener) {
      Purchases.addCustomerInfoUpdateListener(listener);
      // Configuring the SDK submits unfinished transactions. If this fails, the next purchase or restore repeats it.
      identifyOwner(ownerId).catch(noop);
      return () => Purchases.removeCustomerInfoUpdateListener(listener);
    },

    async openSubscriptionSettings() {
      configureSdk();
      if (Platform.OS === 'ios') await Purchases.showManageSubscriptions().catch(throwUserError);
      else await Linking.openURL(PLAY_SUBSCRIPTIONS_URL);
    },
  };
}
