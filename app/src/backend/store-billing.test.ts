import { jest } from '@jest/globals';
import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';
import { createPurchaseCommand } from '../../../test/support/store.ts';
import { createStoreBilling } from './store-billing.ts';

let backend;
afterEach(() => backend.close());

test('without RevenueCat settings, a purchase is refused before the store sheet opens', async () => {
  backend = await startTestBackend({ REVENUECAT_API_KEY: undefined, REVENUECAT_WEBHOOK_AUTHORIZATION: undefined });
  const store = { purchase: jest.fn() };
  const billing = createStoreBilling({ ...(await createTestOwner(backend)), store });

  await expect(billing.purchase('texts_100')).rejects.toMatchObject({ code: 'not_configured' });
  expect(store.purchase).not.toHaveBeenCalled();
});

test('a payment that the server cannot verify is reported as unverified, not as failed', async () => {
  backend = await startTestBackend();
  const store = {
    async purchase() {
      await backend.revenueCat.close();
      return 'purchased';
    },
  };
  const billing = createStoreBilling({ ...(await createTestOwner(backend)), store });

  expect(await billing.purchase('texts_100')).toBe('unverified');
});

test('a purchase that the store reports after a restart is credited without a webhook', async () => {
  backend = await startTestBackend();
  const owner = await createTestOwner(backend);
  backend.revenueCat.applyCommand(createPurchaseCommand(owner, 'texts_100'));
  const store = { watchPurchases: (_ownerId, listener) => listener() };

  const { entitlements } = await new Promise((resolve) => createStoreBilling({ ...owner, store }).subscribe(resolve));
  expect(entitlements.textBalance).toBe(100);
});
