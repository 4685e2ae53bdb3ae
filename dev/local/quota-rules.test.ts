import { PACKS, PLANS } from '@regulars/core/plans/products.ts';
import { createTestClock } from '../../test/support/clock.ts';
import { createLocalOwner } from '../../test/support/messages.ts';

const QUOTA_EXCEEDED = { code: 'quota_exceeded' };

let owner;

beforeEach(async () => {
  owner = await createLocalOwner({ clock: createTestClock('2027-01-31T15:00:00.000Z') });
});

function sendMessage(channel, recipientCount, extraRecipients = []) {
  const to = channel === 'email' ? 'client@example.com' : '+12025550143';
  const recipients = Array.from({ length: recipientCount }, (_, index) => ({ clientId: String(index), to }));
  const request = { channel, subject: 'News', body: 'Hi', recipients: [...recipients, ...extraRecipients] };
  return owner.messageSender.sendMessage(owner.ownerId, request);
}

function buyPack(count) {
  return owner.billing.purchase(PACKS.find(({ textCount }) => textCount === count).productId);
}

function buyTier(name) {
  return owner.billing.purchase(PLANS.find(({ tier }) => tier === name).productId);
}

describe('without a tier', () => {
  test('the 31st email of a month is refused', async () => {
    await sendMessage('email', 30);
    await expect(sendMessage('email', 1)).rejects.toMatchObject(QUOTA_EXCEEDED);
  });

  test('a send that exceeds the quota goes to nobody', async () => {
    await expect(sendMessage('email', 31)).rejects.toMatchObject(QUOTA_EXCEEDED);
    expect(owner.deliveries).toEqual([]);
  });

  test('skipped recipients cost nothing', async () => {
    await sendMessage('email', 30, [{ clientId: 'a' }, { clientId: 'b', to: 'b@example.com', optedOut: true }]);
    expect(await owner.billing.getEntitlements()).toMatchObject({ emailsUsedThisMonth: 30 });
  });

  test('a text is refused while the balance is zero', async () => {
    await expect(sendMessage('text', 1)).rejects.toMatchObject(QUOTA_EXCEEDED);
  });

  test('a text costs one from the balance per recipient', async () => {
    await buyPack(100);
    await sendMessage('text', 3);
    expect(await owner.billing.getEntitlements()).toMatchObject({ textBalance: 97 });
  });
});

describe('a month that starts on 31 January', () => {
  test.each([
    ['2027-02-28T14:59:59.000Z', 30],
    ['2027-02-28T15:00:00.000Z', 0],
  ])('has at %s an email count of %i', async (time, emailsUsedThisMonth) => {
    await sendMessage('email', 30);
    owner.clock.setTime(time);
    expect(await owner.billing.getEntitlements()).toMatchObject({ emailsUsedThisMonth });
  });

  test('carries the text balance over to the next', async () => {
    await buyPack(200);
    await sendMessage('text', 5);
    owner.clock.setTime('2027-03-01T15:00:00.000Z');
    expect(await owner.billing.getEntitlements()).toMatchObject({ textBalance: 195, textsUsedThisMonth: 0 });
  });
});

test.each(['cloudEmail', 'cloudText', 'website'])('tier %s has unlimited email', async (tier) => {
  await buyTier(tier);
  await sendMessage('email', 500);
  expect(owner.deliveries).toHaveLength(500);
});

test('tier cloudEmail includes no texts', async () => {
  await buyTier('cloudEmail');
  await expect(sendMessage('text', 1)).rejects.toMatchObject(QUOTA_EXCEEDED);
});

test.each(['cloudText', 'website'])('texts on tier %s leave the pack balance unchanged', async (tier) => {
  await buyPack(100);
  await buyTier(tier);
  await sendMessage('text', 150);
  expect(await owner.billing.getEntitlements()).toMatchObject({ textBalance: 100, textsUsedThisMonth: 150 });
});
