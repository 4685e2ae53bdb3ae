import { expect, test } from './support/fixtures.ts';

test('tapping a return notification opens Return reminders', async ({ framedPhone, page }) => {
  await framedPhone.loadSampleBook();
  const notification = page.getByRole('region', { name: 'Notifications' }).getByRole('article').first();
  await expect(notification).toContainText(/due to come back.*9:00\sAM/);
  await notification.getByRole('button').click();
  await expect(framedPhone.getByRole('heading', 'Return reminders')).toBeVisible();
});

test('after the permission is denied, Settings says how to allow it', async ({ installApp, page }) => {
  const phone = await installApp(page, { asksForNotifications: true });
  await phone.sendCommand({ type: 'loadSampleBook', size: 'studio' });
  await phone.tap('Deny');
  await phone.openTab('More');
  await phone.tap('Settings');
  await phone.tap('Open phone settings');
  await phone.tap('Allow notifications');
  await expect(phone.getByText('Your phone blocks notifications')).toBeHidden();
});
