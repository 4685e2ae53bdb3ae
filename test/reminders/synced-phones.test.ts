import { createMessageSender } from '@regulars/app/backend/message-sender.ts';
import { addAppointment, setAppointmentStatus } from '@regulars/book/appointments/appointment-commands.ts';
import { updateClient } from '@regulars/book/clients/client-commands.ts';
import { updateProfile } from '@regulars/book/profile/profile.ts';
import { refreshOutbox } from '@regulars/book/reminders/refresh-outbox.ts';
import { uploadOutbox } from '@regulars/book/reminders/upload-outbox.ts';
import { fetchReminders, VISIT_START } from '../support/reminders.ts';
import { backend, owner, phoneA, phoneB, syncInOrder } from '../sync/support/sync-fixture.ts';

async function flushOutbox(phone, syncBook = () => phone.sync()) {
  const { book, api, ownerId } = phone;
  await refreshOutbox(book, 'en-US');
  await uploadOutbox({ book, ownerId, sender: createMessageSender(api), locale: 'en-US' }, api, syncBook);
}

beforeEach(async () => {
  await phoneA.runCommand(updateProfile, { sendsReminders: true });
  await phoneA.runCommand(updateClient, 'ana', { email: 'ana@example.com' });
  await phoneA.runCommand(addAppointment, { id: 'visit', clientId: 'ana', startAt: VISIT_START, durationMin: 45 });
  await syncInOrder(phoneA, phoneB);
});

test('editing the client on a phone that is behind does not reschedule a cancelled visit', async () => {
  await phoneA.runCommand(setAppointmentStatus, 'visit', 'cancelled');
  await phoneA.sync();
  await flushOutbox(phoneA);

  backend.clock.advanceBy(1000);
  await phoneB.runCommand(updateClient, 'ana', { notes: 'Prefers mornings' });
  await flushOutbox(phoneB);

  expect((await fetchReminders(owner)).reminders).toEqual([]);
});

test('a failed sync does not block a reminder', async () => {
  await flushOutbox(phoneA, () => Promise.reject(new Error('Sync failed')));
  expect((await fetchReminders(owner)).reminders).toMatchObject([{ appointmentId: 'visit' }]);
});
