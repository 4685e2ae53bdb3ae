import { getEntitlementsRoute } from '@regulars/core/plans/entitlements.ts';
import { verifyPurchasesRoute } from '@regulars/core/plans/subscription.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { createTestOwner, startTestBackend, updateOwner } from '../../../test/support/backend.ts';
import { createPurchaseCommand, purchaseProduct } from '../../../test/support/store.ts';
import { verifyExpiredTiers } from './renewal-check.ts';
import { verifyPurchases } from './verification.ts';

let backend;
let revenueCat;
let owner;
beforeAll(async () => {
  backend = await startTestBackend();
  revenueCat = backend.revenueCat;
});
afterAll(() => backend.close());
beforeEach(async () => {
  owner = await createTestOwner(backend);
});

async function getTier({ api, params } = owner) {
  return (await api.request(getEntitlementsRoute, { params })).tier;
}

function verifyWithSettings(overrides) {
  const { context } = backend.server;
  return verifyPurchases({ ...context, settings: { ...context.settings, ...overrides } }, owner.ownerId);
}

test('a purchase webhook that arrives after the expiration does not restore the tier', async () => {
  const [event] = revenueCat.applyCommand(createPurchaseCommand(owner, 'website_monthly'));
  await revenueCat.runCommand({ type: 'endSubscription', transactionId: event.transaction_id });
  await revenueCat.deliverEvent(event);
  expect(await getTier()).toBe('none');
});

test('an older RevenueCat response does not replace a newer tier', async () => {
  const tierVerifiedAt = new Date(backend.clock.now().getTime() + 1);
  await updateOwner(backend, owner.ownerId, { tier: 'website', tierVerifiedAt });
  await verifyPurchases(backend.server.context, owner.ownerId);
  expect(await getTier()).toBe('website');
});

test.each(['refund', 'endSubscription'])('%s ends the tier at once', async (type) => {
  const transactionId = await purchaseProduct(backend, owner, 'cloud_text_monthly');
  expect(await getTier()).toBe('cloudText');
  await revenueCat.runCommand({ type, transactionId });
  expect(await getTier()).toBe('none');
});

describe('after a failed renewal', () => {
  beforeEach(async () => {
    const transactionId = await purchaseProduct(backend, owner, 'cloud_email_monthly');
    await revenueCat.runCommand({ type: 'failRenewal', transactionId });
  });

  test('the subscription is reported as in grace', async () => {
    const { subscription } = await owner.api.request(verifyPurchasesRoute, { params: owner.params });
    expect(subscription.status).toBe('grace');
  });

  test.each([
    [15, 'cloudEmail'],
    [16, 'none'],
  ])('the tier after %i days of a 16-day grace period is %s', async (dayCount, expectedTier) => {
    backend.clock.advanceBy(dayCount * DAY_MS);
    expect(await getTier()).toBe(expectedTier);
  });
});

test('the renewal check restores a tier whose renewal webhook was lost', async () => {
  await purchaseProduct(backend, owner, 'cloud_email_monthly');
  backend.clock.advanceBy(32 * DAY_MS);
  expect(await getTier()).toBe('none');
  await verifyExpiredTiers(backend.server.context);
  expect(await getTier()).toBe('cloudEmail');
});

test('a transfer moves the tier to the other account', async () => {
  const otherOwner = await createTestOwner(backend);
  await purchaseProduct(backend, owner, 'website_monthly');
  await revenueCat.runCommand({ type: 'restore', storeAccountId: owner.ownerId, ownerId: otherOwner.ownerId });
  expect([await getTier(owner), await getTier(otherOwner)]).toEqual(['none', 'website']);
});

test.each([
  [false, { tier: 'none', textBalance: 0 }],
  [true, { tier: 'website', textBalance: 100 }],
])('with REVENUECAT_ALLOW_SANDBOX=%s, sandbox purchases give %j', async (isAllowed, expectedEntitlements) => {
  await purchaseProduct(backend, owner, 'website_monthly', { isSandbox: true });
  await purchaseProduct(backend, owner, 'texts_100', { isSandbox: true });
  await verifyWithSettings({ REVENUECAT_ALLOW_SANDBOX: isAllowed });
  expect(await owner.api.request(getEntitlementsRoute, { params: owner.params })).toMatchObject(expectedEntitlements);
});

test('a RevenueCat error leaves the tier unchanged', async () => {
  await purchaseProduct(backend, owner, 'website_monthly');
  await expect(verifyWithSettings({ REVENUECAT_API_KEY: 'revoked' })).rejects.toMatchObject({ code: 'unavailable' });
  expect(await getTier()).toBe('website');
});
