import { deleteAccountRoute } from '@regulars/core/accounts/account-routes.ts';
import { getEntitlementsRoute } from '@regulars/core/plans/entitlements.ts';
import { verifyPurchasesRoute } from '@regulars/core/plans/subscription.ts';
import { createTestOwner, startTestBackend, TEST_PASSWORD, updateOwner } from '../../../test/support/backend.ts';
import { createPurchaseCommand, purchaseProduct } from '../../../test/support/store.ts';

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

async function getTextBalance({ api, params } = owner) {
  return (await api.request(getEntitlementsRoute, { params })).textBalance;
}

function verifyPurchases() {
  return owner.api.request(verifyPurchasesRoute, { params: owner.params });
}

/** Returns the webhook event, which is not delivered. */
function purchaseWithoutWebhook() {
  return revenueCat.applyCommand(createPurchaseCommand(owner, 'texts_100'))[0];
}

function transferPurchasesTo({ ownerId }) {
  return revenueCat.runCommand({ type: 'restore', storeAccountId: owner.ownerId, ownerId });
}

test.each([100, 200, 300, 400])('the pack of %i texts credits that many', async (textCount) => {
  await purchaseProduct(backend, owner, `texts_${textCount}`);
  expect(await getTextBalance()).toBe(textCount);
});

test('repeated webhooks that race with verifications credit once', async () => {
  const event = purchaseWithoutWebhook();
  await Promise.all(Array.from({ length: 10 }, () => [revenueCat.deliverEvent(event), verifyPurchases()]).flat());
  expect(await getTextBalance()).toBe(100);
});

test('a verification credits a pack whose webhook was lost', async () => {
  purchaseWithoutWebhook();
  await verifyPurchases();
  expect(await getTextBalance()).toBe(100);
});

test('a webhook credits a transaction id that the subscriber does not list', async () => {
  await revenueCat.deliverEvent({
    type: 'NON_RENEWING_PURCHASE',
    environment: 'PRODUCTION',
    app_user_id: owner.ownerId,
    product_id: 'texts_100',
    transaction_id: 'GPA.1234-5678',
  });
  expect(await getTextBalance()).toBe(100);
});

test('a sandbox pack is not credited by default', async () => {
  await purchaseProduct(backend, owner, 'texts_100', { isSandbox: true });
  expect(await getTextBalance()).toBe(0);
});

test('a repeated refund debits once', async () => {
  await purchaseProduct(backend, owner, 'texts_400');
  const transactionId = await purchaseProduct(backend, owner, 'texts_100');
  const [refund] = revenueCat.applyCommand({ type: 'refund', transactionId });
  await Promise.all([refund, refund, refund].map(revenueCat.deliverEvent));
  expect(await getTextBalance()).toBe(400);
});

test('a refund that arrives before its purchase leaves no credit', async () => {
  const event = purchaseWithoutWebhook();
  await revenueCat.runCommand({ type: 'refund', transactionId: event.transaction_id });
  await revenueCat.deliverEvent(event);
  expect(await getTextBalance()).toBe(0);
});

test.each([
  ['purchase', 'refund', 'reversal'],
  ['reversal', 'refund', 'purchase'],
  ['refund', 'reversal', 'refund'],
])('a reversed refund stays credited in the order %s, %s, %s', async (...eventNames) => {
  const purchase = purchaseWithoutWebhook();
  const [refund] = revenueCat.applyCommand({ type: 'refund', transactionId: purchase.transaction_id });
  const reversal = { ...purchase, type: 'REFUND_REVERSED', event_timestamp_ms: refund.event_timestamp_ms + 1 };
  const events = { purchase, refund, reversal };
  for (const eventName of eventNames) await revenueCat.deliverEvent(events[eventName]);
  expect(await getTextBalance()).toBe(100);
});

test('refunded texts that were already sent are deducted from the next pack', async () => {
  const transactionId = await purchaseProduct(backend, owner, 'texts_100');
  await updateOwner(backend, owner.ownerId, { textBalance: 70 });
  await revenueCat.runCommand({ type: 'refund', transactionId });
  await purchaseProduct(backend, owner, 'texts_200');
  expect(await getTextBalance()).toBe(170);
});

test('a transferred pack stays with the account that bought it', async () => {
  const otherOwner = await createTestOwner(backend);
  await purchaseProduct(backend, owner, 'texts_100');
  await transferPurchasesTo(otherOwner);
  expect([await getTextBalance(owner), await getTextBalance(otherOwner)]).toEqual([100, 0]);
});

test('a refund after a transfer debits the account that was credited', async () => {
  const transactionId = await purchaseProduct(backend, owner, 'texts_100');
  await transferPurchasesTo(await createTestOwner(backend));
  await revenueCat.runCommand({ type: 'refund', transactionId });
  expect(await getTextBalance()).toBe(0);
});

test('the pack of a deleted account is not credited to a new one', async () => {
  const newOwner = await createTestOwner(backend);
  await purchaseProduct(backend, owner, 'texts_100');
  await owner.api.request(deleteAccountRoute, { params: owner.params, body: { password: TEST_PASSWORD } });
  await transferPurchasesTo(newOwner);
  expect(await getTextBalance(newOwner)).toBe(0);
});

test.each([
  ['no', {}],
  ['a wrong', { authorization: 'Bearer wrong' }],
])('a webhook with %s Authorization header changes nothing', async (_description, headers) => {
  const payload = { event: purchaseWithoutWebhook() };
  const response = await backend.server.app.inject({ method: 'POST', url: '/webhooks/revenuecat', headers, payload });
  expect(response.statusCode).toBe(401);
  expect(await getTextBalance()).toBe(0);
});

test.each([{ type: 'TEST', app_user_id: '$RCAnonymousID:0123' }, { type: 'FUTURE_EVENT_TYPE' }])(
  'a $type webhook for no known account is acknowledged',
  async (event) => {
    expect((await revenueCat.deliverEvent(event)).status).toBe(200);
  },
);
