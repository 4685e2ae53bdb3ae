import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';

test('phone numbers are read in the region chosen in Settings', async ({ phone }) => {
  await phone.openTab('More');
  await phone.tap('Settings');
  await phone.tap('Region: United States');
  await phone.fill('Search', 'united k');
  await phone.tap('United Kingdom');
  await addClient(phone, 'Isla Reid', { Phone: '020 7946 0123' });
  await phone.tap('Call');
  await expect(phone.getByText('Calling +442079460123')).toBeVisible();
});

test('the business name becomes the title of Home', async ({ phone }) => {
  await phone.openTab('More');
  await phone.tap(/^Business profile/);
  await phone.fill('Business name', 'Ana Cuts');
  await phone.tap('Save');
  await phone.openTab('Home');
  await expect(phone.getByRole('heading', 'Ana Cuts')).toBeVisible();
});
