import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { appointmentCollection } from '../appointments/tables.ts';
import { updateProfile } from '../profile/profile.ts';
import { addClient, deleteClient, setClientsArchived, snoozeClient, updateClient } from './client-commands.ts';
import { findClient } from './client-queries.ts';
import { getDueSummary, listDueClients } from './due-queries.ts';

let book;
const listDueIds = async (today = TEST_TODAY) => (await listDueClients(book, today, 10)).map(({ id }) => id);
const getLastVisitOn = async () => (await findClient(book, 'ana')).lastVisitOn;
const addVisit = (startAt, status, values = {}) =>
  book.write((tx) =>
    tx.insert(appointmentCollection, { clientId: 'ana', startAt: new Date(startAt).toISOString(), status, ...values }),
  );

beforeEach(async () => {
  book = await openTestBook();
  await book.write((tx) => addClient(tx, { id: 'ana', firstName: 'Ana', returnIntervalDays: 14 }));
});

test('a client without a visit is not due', async () => {
  expect(await listDueIds('2030-01-01')).toEqual([]);
});

test('the interval counts from the date of the visit in the owner’s zone', async () => {
  await addVisit('2026-12-24T22:00-05:00', 'done');
  expect([await listDueIds('2027-01-06'), await listDueIds('2027-01-07')]).toEqual([[], ['ana']]);
});

test('changing the time zone recomputes the last visit date', async () => {
  await addVisit('2026-12-24T22:00-05:00', 'done');
  await book.write((tx) => updateProfile(tx, { timezone: 'Europe/London' }));
  expect(await getLastVisitOn()).toBe('2026-12-25');
});

describe('a client whose interval has passed', () => {
  let visitId;
  beforeEach(async () => {
    visitId = await addVisit('2026-12-01T15:00Z', 'done', { service: 'Cut', price: 5000 });
  });

  test('is listed with the last service', async () => {
    expect(await listDueClients(book, TEST_TODAY, 10)).toMatchObject([{ dueOn: '2026-12-15', lastService: 'Cut' }]);
  });

  test('is worth the last price', async () => {
    expect(await getDueSummary(book, TEST_TODAY)).toEqual({ clientCount: 1, estimatedValue: 5000 });
  });

  test('is not due with a visit booked earlier today', async () => {
    await addVisit('2027-01-07T08:00-05:00', 'booked');
    expect(await listDueIds()).toEqual([]);
  });

  test('is due if the future visit is cancelled', async () => {
    await addVisit('2027-01-14T15:00Z', 'cancelled');
    expect(await listDueIds()).toEqual(['ana']);
  });

  test('returns on the 14th after a snooze on the 7th', async () => {
    await book.write((tx) => snoozeClient(tx, 'ana'));
    expect([await listDueIds('2027-01-13'), await listDueIds('2027-01-14')]).toEqual([[], ['ana']]);
  });

  test('is not due once archived', async () => {
    await book.write((tx) => setClientsArchived(tx, ['ana'], true));
    expect(await listDueIds()).toEqual([]);
  });

  test('is not due once deleted', async () => {
    await book.write((tx) => deleteClient(tx, 'ana'));
    expect(await listDueIds('2028-01-01')).toEqual([]);
  });

  test('keeps the last visit when an older one is marked done', async () => {
    await addVisit('2026-10-01T15:00Z', 'done');
    expect(await getLastVisitOn()).toBe('2026-12-01');
  });

  test('falls back to the recorded last visit when the visit is undone', async () => {
    await book.write(async (tx) => {
      await updateClient(tx, 'ana', { recordedLastVisitOn: '2026-09-01' });
      await tx.update(appointmentCollection, visitId, { status: 'booked' });
    });
    expect(await getLastVisitOn()).toBe('2026-09-01');
  });

  test('is listed after more recently due clients and before lapsed ones', async () => {
    await book.write(async (tx) => {
      await addClient(tx, {
        id: 'lapsed',
        firstName: 'Ben',
        recordedLastVisitOn: '2026-01-07',
        returnIntervalDays: 365,
      });
      await addClient(tx, { id: 'recent', firstName: 'Cleo', recordedLastVisitOn: '2026-11-20' });
    });
    expect(await listDueIds()).toEqual(['recent', 'ana', 'lapsed']);
  });
});
