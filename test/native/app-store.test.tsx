import { createAppStore } from '@regulars/app/device/app-store.ts';
import { Platform } from 'react-native';
import Purchases, { PURCHASES_ERROR_CODE } from 'react-native-purchases';

const IS_ANDROID = Platform.OS === 'android';
const OWN_STORE = IS_ANDROID ? 'PLAY_STORE' : 'APP_STORE';
const OTHER_STORE = IS_ANDROID ? 'APP_STORE' : 'PLAY_STORE';

function toStoreIdentifier(productId) {
  return IS_ANDROID && productId.endsWith('monthly') ? `${productId}:base` : productId;
}

function mockActivePlan(productId, store = OWN_STORE) {
  const active = productId ? { cloud_email: { productIdentifier: productId, store, willRenew: true } } : {};
  jest.spyOn(Purchases, 'getCustomerInfo').mockResolvedValue({ entitlements: { active } });
}

let appStore;
beforeEach(() => {
  jest.restoreAllMocks();
  jest.spyOn(Purchases, 'configure').mockReturnValue();
  jest.spyOn(Purchases, 'logIn').mockResolvedValue({});
  jest.spyOn(Purchases, 'purchaseStoreProduct').mockResolvedValue({});
  jest
    .spyOn(Purchases, 'getProducts')
    .mockImplementation(async (ids) => ids.map((id) => ({ identifier: toStoreIdentifier(id), priceString: '4,99 €' })));
  mockActivePlan(null);
  appStore = createAppStore({ ios: 'appl_key', android: 'goog_key' });
});

test('offers use our product ids and the price that the store formatted', async () => {
  expect(await appStore.getOffers()).toContainEqual({ productId: 'website_monthly', price: '4,99 €' });
});

test('nothing is bought unless RevenueCat has identified the owner', async () => {
  Purchases.logIn.mockRejectedValue({ code: PURCHASES_ERROR_CODE.NETWORK_ERROR });
  await expect(appStore.purchase('owner', 'texts_100')).rejects.toThrow('We couldn’t reach the store');
  expect(Purchases.purchaseStoreProduct).not.toHaveBeenCalled();
});

test.each([
  ['PURCHASE_CANCELLED_ERROR', 'cancelled'],
  ['PAYMENT_PENDING_ERROR', 'pending'],
])('%s gives the outcome %s', async (errorName, expectedOutcome) => {
  Purchases.purchaseStoreProduct.mockRejectedValue({ code: PURCHASES_ERROR_CODE[errorName] });
  expect(await appStore.purchase('owner', 'texts_100')).toBe(expectedOutcome);
});

test.each([
  ['website_monthly', 'CHARGE_PRORATED_PRICE'],
  ['cloud_email_monthly', 'DEFERRED'],
])('a change to %s passes the old product with mode %s on Android only', async (productId, replacementMode) => {
  mockActivePlan('cloud_text_monthly');
  await appStore.purchase('owner', productId);
  expect(Purchases.purchaseStoreProduct).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: toStoreIdentifier(productId) }),
    IS_ANDROID ? { oldProductIdentifier: 'cloud_text_monthly', replacementMode } : null,
  );
});

test('a second plan is refused while the other store bills the first', async () => {
  mockActivePlan('cloud_text_monthly', OTHER_STORE);
  await expect(appStore.purchase('owner', 'website_monthly')).rejects.toThrow('billed by another store');
  expect(Purchases.purchaseStoreProduct).not.toHaveBeenCalled();
});

test('a build without an SDK key refuses purchases', async () => {
  await expect(createAppStore({}).purchase('owner', 'texts_100')).rejects.toThrow('Purchases aren’t available');
});
