import { listRemindersRoute } from '@regulars/core/reminders/reminder-routes.ts';
import { recipients } from '@regulars/server/messages/tables.ts';
import { reminders } from '@regulars/server/reminders/tables.ts';
import { eq, lte } from 'drizzle-orm';
import { waitUntil } from './wait-until.ts';

/** Friday 15 January 2027, 14:00 in New York. */
export const VISIT_START = '2027-01-15T19:00:00.000Z';
export const REMINDER_TIME = '2027-01-14T19:00:00.000Z';

export function fetchReminders({ api, params }) {
  return api.request(listRemindersRoute, { params, query: {} });
}

/** Sets the server's clock, and waits until every message that is then due has been sent or dropped. */
export async function dispatchRemindersAt({ db, clock }, time) {
  clock.setTime(time);
  await waitUntil(async () => {
    const dueCount = await db.$count(reminders, lte(reminders.dueAt, clock.now()));
    const sendingCount = await db.$count(recipients, eq(recipients.status, 'sending'));
    if (dueCount + sendingCount > 0) throw new Error(`dueCount is ${dueCount} and sendingCount is ${sendingCount}`);
  });
}
