import { DAY_MS, MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { TEST_NOW } from '../support/clock.ts';
import { buyProduct, openPlans, selectProduct, signUp } from './support/account-steps.ts';
import { expect, test } from './support/fixtures.ts';

/** The dev page also lists the purchases of earlier tests, so a row is found by its account. */
async function findOwnPurchase(page) {
  const { ownerId } = await page.evaluate(() => JSON.parse(localStorage.getItem('keychain:session')));
  return page.getByRole('article').filter({ hasText: `Account ${ownerId.slice(0, 8)}` });
}

test('buying without an account opens sign-up', async ({ phone }) => {
  await phone.tap('Messages left: 30 emails · 0 texts');
  await selectProduct(phone, '100 texts');
  await expect(phone.getByRole('button', 'Create account')).toBeVisible();
});

test('a pending pack is credited when it is approved', async ({ framedPhone: phone, page }) => {
  await signUp(phone);
  await openPlans(phone);
  await selectProduct(phone, '200 texts');
  await phone.tap('Ask for approval');
  await phone.getByText(/^The store is waiting for approval/).waitFor();
  await expect(phone.getByRole('group', 'Text balance: 0')).toBeVisible();

  const purchase = await findOwnPurchase(page);
  await purchase.getByRole('button', { name: 'Approve' }).click();
  await expect(phone.getByRole('group', 'Text balance: 200')).toBeVisible();
});

test('a plan goes through grace and then lapses', async ({ framedPhone: phone, page }) => {
  await signUp(phone);
  await buyProduct(phone, 'Cloud + Text');
  await expect(phone.getByText('Renews Feb 7')).toBeVisible();

  const purchase = await findOwnPurchase(page);
  await purchase.getByRole('button', { name: 'Fail the renewal' }).click();
  await expect(phone.getByText('Payment needed by Jan 23')).toBeVisible();

  await purchase.getByRole('button', { name: 'End the subscription' }).click();
  await expect(phone.getByRole('heading', 'Your plan: Free')).toBeVisible();
});

test('Restore purchases moves a plan to a new account on the same phone', async ({ phone }) => {
  await signUp(phone);
  await buyProduct(phone, 'Website');
  await phone.reinstall();
  await signUp(phone);
  await openPlans(phone);
  await phone.tap('Restore purchases');
  await expect(phone.getByRole('heading', 'Your plan: Website')).toBeVisible();
});

test('offline, entitlements apply for 24 hours and return on reconnecting', async ({ phone }) => {
  const cacheExpiryMs = Date.parse(TEST_NOW) + DAY_MS;
  await signUp(phone);
  await buyProduct(phone, 'Cloud + Text');
  await phone.getByRole('heading', 'Your plan: Cloud + Text').waitFor();
  await phone.setNetwork('offline');

  await phone.restartAt(cacheExpiryMs - 10 * MINUTE_MS);
  await expect(phone.getByRole('button', 'Messages left: Unlimited')).toBeVisible();

  await phone.restartAt(cacheExpiryMs + 10 * MINUTE_MS);
  await expect(phone.getByRole('button', 'Messages left: 30 emails · 0 texts')).toBeVisible();

  await phone.setNetwork('wifi');
  await expect(phone.getByRole('button', 'Messages left: Unlimited')).toBeVisible();
});
