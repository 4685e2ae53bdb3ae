import { AxeBuilder } from '@axe-core/playwright';
import { createTestOwner } from '../support/backend.ts';
import { createTestClient, getUnsubscribeUrl, listMailsTo, sendEmail } from '../support/sending.ts';
import { expect, test } from './support/fixtures.ts';

test('a client unsubscribes on an accessible page', async ({ page, backend }) => {
  const owner = await createTestOwner(backend);
  const client = createTestClient();
  await sendEmail(owner, [client], { businessName: 'Juniper' });

  await page.goto(getUnsubscribeUrl(listMailsTo(backend, client)[0]));
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.getByRole('button', { name: 'Unsubscribe' }).click();

  await expect(page.getByRole('heading', { name: 'You’re unsubscribed' })).toBeVisible();
  expect((await sendEmail(owner, [client])).results).toMatchObject([{ status: 'skipped' }]);
});
