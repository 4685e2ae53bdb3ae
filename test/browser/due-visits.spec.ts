import { bookAppointment } from './support/appointment-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';

async function openReturnReminders(phone) {
  await phone.openTab('Home');
  await phone.tap(/due to come back/);
}

test.beforeEach(async ({ phone }) => {
  await addClient(phone, 'Ana Ruiz', { 'Return interval in days': '14' });
  await bookAppointment(phone, { date: '2026-12-23' });
});

test.describe('with a done visit 15 days ago', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.tap(/^Wed, Dec 23/);
    await phone.tap('Mark done');
    await openReturnReminders(phone);
    await expect(phone.getByRole('group', 'Ana Ruiz')).toBeVisible();
  });

  test('acceptance 3: a due client is listed, and snoozing removes them for 7 days', async ({ phone }) => {
    await phone.tap('Snooze 7 days');
    await expect(phone.getByText('Nobody is due')).toBeVisible();

    await phone.restartAt('2027-01-13T23:30-05:00');
    await openReturnReminders(phone);
    await expect(phone.getByText('Nobody is due')).toBeVisible();

    await phone.restartAt('2027-01-14T00:30-05:00');
    await openReturnReminders(phone);
    await expect(phone.getByRole('group', 'Ana Ruiz')).toBeVisible();
  });

  test('acceptance 4: a booking for next week takes the client off the due list', async ({ phone }) => {
    await phone.tap(/^Ana Ruiz/);
    await bookAppointment(phone, { date: '2027-01-14' });
    await phone.tap('Back');
    await expect(phone.getByText('Nobody is due')).toBeVisible();
  });
});

test('settling unmarked visits from Home corrects the due list', async ({ phone }) => {
  await bookAppointment(phone, { date: '2027-01-05' });
  await phone.openTab('Home');
  await phone.tap(/^2 past visits to mark/);
  await phone.getByRole('radio', 'No-show').first().click();
  await phone.tap('Save all');
  await expect(phone.getByText('1 due to come back')).toBeVisible();
  await expect(phone.getByText(/to mark/)).toBeHidden();
});
