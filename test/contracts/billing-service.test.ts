import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { createStoreBilling } from '@regulars/app/backend/store-billing.ts';
import { signUpRoute } from '@regulars/core/accounts/account-routes.ts';
import { PACKS, PLANS } from '@regulars/core/plans/products.ts';
import { SAMPLE_OFFERS } from '@regulars/dev/local/offers.ts';
import { createApiClient, startTestBackend, TEST_PASSWORD } from '../support/backend.ts';
import { TEST_NOW } from '../support/clock.ts';
import { createTestLocalBackend } from '../support/local-backend.ts';
import { createMemorySessionStore } from '../support/session.ts';
import { createPurchaseCommand } from '../support/store.ts';

const RENEWAL_TIME = '2027-02-07T15:00:00.000Z';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

/** No webhook is delivered, so every result comes from the service's own verification. */
function createShippedBackend({ storeSheets }) {
  const session = createMemorySessionStore();
  const api = createApiClient(backend, session);
  const store = {
    getOffers: async () => SAMPLE_OFFERS,
    async purchase(ownerId, productId) {
      const outcome = await storeSheets.showPurchaseSheet(productId);
      if (outcome === 'cancelled') return outcome;
      backend.revenueCat.applyCommand(
        createPurchaseCommand({ ownerId }, productId, { isPending: outcome === 'pending' }),
      );
      return outcome;
    },
    restorePurchases: async () => {},
    watchPurchases: () => () => {},
    async openSubscriptionSettings() {
      backend.revenueCat.applyCommand({ type: 'cancelRenewal', storeAccountId: session.getValue().ownerId });
    },
  };
  backend.clock.setTime(TEST_NOW);
  return { api, session, clock: backend.clock, billing: createStoreBilling({ api, session, store }) };
}

describe.each([
  ['shipped', createShippedBackend],
  ['local', createTestLocalBackend],
])('the %s BillingService', (_name, createBackend) => {
  let billing;
  let clock;
  let session;
  let showPurchaseSheet;

  beforeEach(async () => {
    showPurchaseSheet = jest.fn().mockResolvedValue('purchased');
    const services = createBackend({ storeSheets: { showPurchaseSheet, showSubscriptionSettings: async () => true } });
    ({ billing, clock, session } = services);
    const email = `${randomUUID()}@example.com`;
    await session.save({
      email,
      ...(await services.api.request(signUpRoute, { body: { email, password: TEST_PASSWORD } })),
    });
  });

  test('offers three plans and four packs', async () => {
    const productIds = (await billing.getOffers()).map(({ productId }) => productId);
    expect(productIds).toEqual([...PLANS, ...PACKS].map(({ productId }) => productId));
  });

  test('starts an account without a tier or a balance', async () => {
    expect(await billing.getEntitlements()).toEqual({
      tier: 'none',
      textBalance: 0,
      emailsUsedThisMonth: 0,
      textsUsedThisMonth: 0,
      periodStart: TEST_NOW,
    });
  });

  test.each(PLANS)('grants $tier for $productId', async ({ productId, tier }) => {
    expect(await billing.purchase(productId)).toBe('purchased');
    expect((await billing.getEntitlements()).tier).toBe(tier);
  });

  test('credits each purchase of the same pack', async () => {
    await billing.purchase('texts_100');
    await billing.purchase('texts_100');
    expect((await billing.getEntitlements()).textBalance).toBe(200);
  });

  test('does not credit a pack again on restore', async () => {
    await billing.purchase('texts_100');
    expect((await billing.restorePurchases()).textBalance).toBe(100);
  });

  test.each(['cancelled', 'pending'])('credits nothing for a %s purchase', async (outcome) => {
    showPurchaseSheet.mockResolvedValue(outcome);
    expect(await billing.purchase('texts_100')).toBe(outcome);
    expect((await billing.restorePurchases()).textBalance).toBe(0);
  });

  test('applies an upgrade at once', async () => {
    await billing.purchase('cloud_email_monthly');
    await billing.purchase('website_monthly');
    expect(await billing.getSubscription()).toEqual({ tier: 'website', status: 'renewing', expiresAt: RENEWAL_TIME });
  });

  test('applies a downgrade at the renewal', async () => {
    await billing.purchase('website_monthly');
    await billing.purchase('cloud_email_monthly');
    expect((await billing.getSubscription()).tier).toBe('website');
    clock.setTime(RENEWAL_TIME);
    expect((await billing.getSubscription()).tier).toBe('cloudEmail');
  });

  test('keeps a cancelled plan until its period ends', async () => {
    await billing.purchase('cloud_text_monthly');
    await billing.openSubscriptionSettings();
    expect(await billing.getSubscription()).toEqual({ tier: 'cloudText', status: 'ending', expiresAt: RENEWAL_TIME });
    clock.setTime(RENEWAL_TIME);
    expect((await billing.getEntitlements()).tier).toBe('none');
  });

  test('notifies a subscriber of a purchase', async () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    await billing.purchase('texts_300');
    expect(listener.mock.lastCall).toMatchObject([{ entitlements: { textBalance: 300 } }]);
  });

  test('does not notify after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);
    unsubscribe();
    await billing.purchase('texts_300');
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not open the store sheet without a session', async () => {
    await session.clear();
    await expect(billing.purchase('texts_100')).rejects.toMatchObject({ code: 'unauthorized' });
    expect(showPurchaseSheet).not.toHaveBeenCalled();
  });
});
