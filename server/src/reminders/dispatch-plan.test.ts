import { listRemindersRoute, updateRemindersRoute } from '@regulars/core/reminders/reminder-routes.ts';
import { createReminderUpdate } from '@regulars/dev/routes/sending-requests.ts';
import { range } from 'es-toolkit';
import { createTestOwner, startTestBackend } from '../../../test/support/backend.ts';

/** Quiet hours postpone a text past later emails, and a client without an address has no plan. */
const ADDRESS_VARIANTS = [{ email: null }, { phone: null }, ...Array(3).fill({ email: null, phone: null })];

let backend;
let owner;
beforeAll(async () => {
  backend = await startTestBackend();
  owner = await createTestOwner(backend);
  const updates = range(100).map((index) => {
    const update = createReminderUpdate(backend.clock.now(), 2 + index / 100);
    return { ...update, message: { ...update.message, ...ADDRESS_VARIANTS[index % ADDRESS_VARIANTS.length] } };
  });
  await owner.api.request(updateRemindersRoute, { params: owner.params, body: { updates } });
});
afterAll(() => backend.close());

async function listReminders(limit) {
  return (await owner.api.request(listRemindersRoute, { params: owner.params, query: { limit } })).reminders;
}

test.each([1, 3, 10, 40])('a list limited to %d is the start of the whole list', async (limit) => {
  const allReminders = await listReminders(undefined);
  expect(allReminders).toHaveLength(40);
  expect(await listReminders(limit)).toEqual(allReminders.slice(0, limit));
});
