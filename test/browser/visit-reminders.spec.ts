import { dispatchRemindersAt, REMINDER_TIME } from '../support/reminders.ts';
import { listMailsTo } from '../support/sending.ts';
import { buyProduct, createOwnerEmail, signUp } from './support/account-steps.ts';
import { bookAppointment } from './support/appointment-steps.ts';
import { addClient } from './support/client-steps.ts';
import { expect, test } from './support/fixtures.ts';
import { enableVisitReminders, openScheduledMessages } from './support/visit-reminder-steps.ts';

const REMINDER_SWITCH = 'Remind the day before';
const CANCEL_BUTTON = 'Cancel reminder for Ana Ruiz';

/** Books Ana for Friday 15 January at 14:00, and ends on the list that shows her reminder. */
async function scheduleReminder(phone, clientFields, switchLabels) {
  await signUp(phone);
  await enableVisitReminders(phone, switchLabels);
  await addClient(phone, 'Ana Ruiz', clientFields);
  await bookAppointment(phone, { date: '2027-01-15', time: '2:00 PM' });
  await openScheduledMessages(phone);
  await expect(phone.getByRole('button', CANCEL_BUTTON)).toBeVisible();
}

test('a booking gets one confirmation, and one reminder while the phone is off', async ({ phone, backend }) => {
  const email = `ana-${createOwnerEmail()}`;
  await scheduleReminder(phone, { Email: email });
  await expect.poll(() => listMailsTo(backend, { email })).toHaveLength(1);
  await phone.page.close();

  await dispatchRemindersAt(backend, REMINDER_TIME);
  expect(listMailsTo(backend, { email }).map(({ subject }) => subject)).toEqual([
    'You’re booked for Friday, January 15 at 2:00 PM',
    'Reminder: your visit on Friday, January 15 at 2:00 PM',
  ]);
});

test('a reminder is cancelled from Messages', async ({ phone }) => {
  await scheduleReminder(phone, { Email: 'ana@example.com' }, [REMINDER_SWITCH]);
  await phone.tap(CANCEL_BUTTON);
  await phone.tap('Cancel reminder');
  await expect(phone.getByText('Nothing is scheduled')).toBeVisible();
});

test('stale reminder: offline, the app says that it is not yet withdrawn', async ({ phone }) => {
  await scheduleReminder(phone, { Email: 'ana@example.com' }, [REMINDER_SWITCH]);
  await phone.setNetwork('offline');
  await phone.openTab('Clients');
  await phone.tap(/^Ana Ruiz/);
  await phone.tap(/Jan 15/);
  await phone.tap('Cancel visit');
  await expect(phone.getByText('1 reminder is not yet withdrawn')).toBeVisible();
  await phone.restart();
  await expect(phone.getByText('1 reminder is not yet withdrawn')).toBeVisible();

  await phone.setNetwork('wifi');
  await expect(phone.getByText('not yet withdrawn')).toBeHidden();
  await openScheduledMessages(phone);
  await expect(phone.getByText('Nothing is scheduled')).toBeVisible();
});

test('with no texts left, Home reports the reminder, and Retry sends it after a purchase', async ({
  framedPhone: phone,
  backend,
}) => {
  await scheduleReminder(phone, { Phone: '(202) 555-0177' }, [REMINDER_SWITCH]);
  await dispatchRemindersAt(backend, REMINDER_TIME);
  await phone.restartAt(REMINDER_TIME);
  await buyProduct(phone, '100 texts');

  await phone.openTab('Home');
  await phone.tap('See why');
  await phone.tap(/^Ana Ruiz/);
  await expect(phone.getByText('you have none left')).toBeVisible();
  await phone.tap(/^Retry/);
  await expect(phone.page.getByRole('region', { name: 'Texts' })).toContainText('a reminder of your Cut');
});
