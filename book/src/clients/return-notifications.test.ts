import { addDays } from '@regulars/core/time/local-time.ts';
import { range } from 'es-toolkit';
import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { listReturnNotifications, returnNotificationsEnabledState } from './return-notifications.ts';
import { clientCollection } from './tables.ts';

let book;
beforeEach(async () => {
  book = await openTestBook();
});

function addClientsDueOn(dueDates, values = {}) {
  const rows = dueDates.map((dueOn) => ({ firstName: 'Ana', recordedLastVisitOn: addDays(dueOn, -42), ...values }));
  return book.write((tx) => tx.insertMany(clientCollection, rows));
}

test('each date has one notification at 09:00 local time, across a clock change', async () => {
  await addClientsDueOn(['2027-03-13', '2027-03-13', '2027-03-13', '2027-03-14']);
  expect(await listReturnNotifications(book)).toMatchObject([
    { fireAt: '2027-03-13T14:00:00.000Z', title: '3 clients are due to come back' },
    { fireAt: '2027-03-14T13:00:00.000Z', title: '1 client is due to come back' },
  ]);
});

test('today has no notification after 09:00', async () => {
  await addClientsDueOn([TEST_TODAY]);
  expect(await listReturnNotifications(book)).toEqual([]);
});

test('a snoozed client is announced on the day the snooze ends', async () => {
  await addClientsDueOn(['2027-01-01'], { snoozedUntil: '2027-01-14' });
  expect(await listReturnNotifications(book)).toMatchObject([{ fireAt: '2027-01-14T14:00:00.000Z' }]);
});

test('at most 60 notifications are scheduled', async () => {
  await addClientsDueOn(range(1, 100).map((days) => addDays(TEST_TODAY, days)));
  expect(await listReturnNotifications(book)).toHaveLength(60);
});

test('none are scheduled while the setting is off', async () => {
  await addClientsDueOn(['2027-03-13']);
  await book.write((tx) => returnNotificationsEnabledState.write(tx, false));
  expect(await listReturnNotifications(book)).toEqual([]);
});
