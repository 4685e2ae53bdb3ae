import { updateRemindersRoute } from '@regulars/core/reminders/reminder-routes.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { createReminderUpdate } from '@regulars/dev/routes/sending-requests.ts';
import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';
import { fetchReminders } from '../../../test/support/reminders.ts';
import { createTestClients, fetchMessage, listStatuses, sendEmail } from '../../../test/support/sending.ts';
import { recipients } from '../messages/tables.ts';
import { settleRestore } from './settle-restore.ts';

let backend;
let owner;
beforeAll(async () => {
  backend = await startTestBackend();
  owner = await createTestOwner(backend);
});
afterAll(() => backend.close());

function settleThreeDaysLater() {
  return backend.db.transaction((tx) => settleRestore(tx, new Date(backend.clock.now().getTime() + 3 * DAY_MS)));
}

test('a recipient that was queued in the backup becomes unknown', async () => {
  const { messageId } = await sendEmail(owner, createTestClients(1));
  await backend.db.update(recipients).set({ status: 'sending', nextRound: 12 });
  await settleThreeDaysLater();
  expect(listStatuses((await fetchMessage(owner, messageId)).perRecipient)).toEqual(['unknown']);
});

test('a reminder that has come due is dropped, even if a phone posts it again', async () => {
  const updates = [2, 10].map((leadDays) => createReminderUpdate(backend.clock.now(), leadDays));
  const request = { params: owner.params, body: { updates } };
  await owner.api.request(updateRemindersRoute, request);
  await settleThreeDaysLater();
  await owner.api.request(updateRemindersRoute, request);
  expect((await fetchReminders(owner)).reminders).toMatchObject([{ appointmentId: updates[1].appointmentId }]);
});
