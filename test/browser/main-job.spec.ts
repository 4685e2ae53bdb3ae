import { createSampleWorkbook } from '@regulars/dev/sample/sample-workbook.ts';
import { TEST_TODAY } from '../support/clock.ts';
import { signUp } from './support/account-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { createImportFile, importFile } from './support/import-steps.ts';
import { openReturnReminders, sendDraft } from './support/message-steps.ts';

test('the main job: import 5,000 clients, see who is due and invite three by email', async ({ framedPhone, page }) => {
  test.slow();
  const phone = framedPhone;
  const dueCards = phone.root.getByRole('group').filter({ hasText: 'Invite back' });

  await importFile(phone, createImportFile('clients.xlsx', await createSampleWorkbook(5000, TEST_TODAY)));
  await expect(phone.getByText('5,000 added, 0 skipped')).toBeVisible();
  await phone.tap('See who’s due');
  await expect(phone.getByText(/^[\d,]+ clients with nothing booked$/)).toBeVisible();

  await signUp(phone);
  await openReturnReminders(phone);
  for (const index of [0, 1, 2]) {
    const card = dueCards.nth(index);
    const [firstName] = (await card.getAttribute('aria-label')).split(' ');
    await card.getByRole('button', { name: 'Invite back' }).click();
    await sendDraft(phone);
    await expect(card).toContainText('Invited today');

    const newestMail = page.getByRole('region', { name: 'Mail' }).getByRole('article').first();
    await expect(newestMail).toContainText(`Time for your next visit, ${firstName}?`);
    await expect(newestMail).toContainText(`Hi ${firstName}, it's been a little while`);
  }

  await phone.restart();
  await expect(phone.getByRole('button', 'Total clients: 5,000')).toBeVisible();
  await expect(phone.getByText(/27 emails/)).toBeVisible();
  await openReturnReminders(phone);
  await expect(phone.getByText('Invited today')).toHaveCount(3);
  await phone.openTab('Messages');
  await expect(phone.getByText('1 sent')).toHaveCount(3);
});
