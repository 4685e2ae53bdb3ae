import { expect, test } from './support/fixtures.ts';
import { addClient } from './support/client-steps.ts';

test('the new clients of Insights can be messaged', async ({ phone }) => {
  await phone.loadSampleBook();
  await phone.tap('Insights');
  await phone.root.getByRole('tablist').filter({ hasText: 'Loyalty' }).getByRole('tab', { name: 'Clients' }).click();
  await phone.tap(/^New: \d+/);
  await phone.tap(/^Message \d+/);
  await expect(phone.getByRole('button', /^To: .*\d/)).toBeVisible();
});

test('a cancelled visit leads to an invitation that names its time', async ({ phone }) => {
  await phone.loadSampleBook();
  await phone.tap(/Priya Nair Color/);
  await phone.tap('Cancel visit');
  await phone.tap(/^Fill this gap/);
  await phone.root.getByRole('checkbox').first().click();
  await phone.tap('Invite 1 client');
  await expect(phone.getByRole('textbox', 'Message')).toHaveValue(/Thursday, January 7 at 4:30\sPM/);
});

test('a free slot leads to Fill a gap', async ({ phone }) => {
  await phone.openTab('Calendar');
  await phone.tap(/^Next/);
  await phone.tap('Book');
  await phone.tap('Fill this gap');
  await expect(phone.getByText(/^Tomorrow, 9:00\sAM · 9 h$/)).toBeVisible();
});

test('Merge with… ends on the merged client', async ({ phone }) => {
  await addClient(phone, 'Robert Cho', { Email: 'robert@example.com' });
  await addClient(phone, 'Bob Cho', { Email: 'bob@example.com' });
  await phone.tap('More actions');
  await phone.tap('Merge with…');
  await phone.tap(/^Robert Cho/);
  await phone.tap('Merge into one client');
  await phone.tap('Notes', 'tab');
  await expect(phone.getByText('Other email: robert@example.com')).toBeVisible();
});
