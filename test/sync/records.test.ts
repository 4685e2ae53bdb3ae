import { appointmentCollection, appointments } from '@regulars/book/appointments/tables.ts';
import { addClient, deleteClient, updateClient } from '@regulars/book/clients/client-commands.ts';
import { clientCollection, clients } from '@regulars/book/clients/tables.ts';
import { getProfile, updateProfile } from '@regulars/book/profile/profile.ts';
import { countPendingChanges } from '@regulars/book/sync/pending-changes.ts';
import { getSyncSummary } from '@regulars/book/sync/sync-summary.ts';
import { range } from 'es-toolkit';
import { backUpCloudCopy } from './support/cloud-backup.ts';
import {
  backend,
  findRow,
  interceptNextResponse,
  openPhone,
  owner,
  phoneA,
  phoneB,
  syncInOrder,
} from './support/sync-fixture.ts';

/** Collects the body of each pull. Pulls fail once `maxPageCount` have succeeded. */
function recordPulledPages(phone, maxPageCount = Infinity) {
  const pages = [];
  phone.fetch = async (url, init) => {
    if (init.method !== 'GET') return fetch(url, init);
    if (pages.length === maxPageCount) throw new TypeError('Network request failed');
    const response = await fetch(url, init);
    pages.push(await response.clone().json());
    return response;
  };
  return pages;
}

test('edits to different fields on two phones both survive', async () => {
  await phoneA.runCommand(updateClient, 'ana', { phone: '+12025550143', tags: ['VIP'] });
  await phoneB.runCommand(updateClient, 'ana', { email: 'ana@example.com', tags: ['Color'] });
  await syncInOrder(phoneA, phoneB, phoneA);
  expect(await findRow(phoneA, clients, 'ana')).toMatchObject({
    phone: '+12025550143',
    email: 'ana@example.com',
    tags: ['VIP', 'Color'],
  });
});

test('the business profile and settings reach a new phone', async () => {
  await phoneA.runCommand(updateProfile, { businessName: 'Juniper', currency: 'EUR' });
  const newPhone = await openPhone();
  await syncInOrder(phoneA, newPhone);
  expect(await getProfile(newPhone.book)).toMatchObject({ businessName: 'Juniper', currency: 'EUR' });
});

test('a deleted record is still deleted after a reinstall', async () => {
  await phoneA.runCommand(deleteClient, 'ana');
  const reinstalledPhone = await openPhone();
  await syncInOrder(phoneA, reinstalledPhone);
  expect(await findRow(reinstalledPhone, clients, 'ana')).toMatchObject({ deleted: true, firstName: '' });
});

test('an edit made while its record is being pushed is not cleared by the acknowledgement', async () => {
  await phoneA.runCommand(updateClient, 'ana', { lastName: 'First' });
  interceptNextResponse(phoneA, () => phoneA.runCommand(updateClient, 'ana', { lastName: 'Second' }));
  await syncInOrder(phoneA, phoneB);
  expect((await findRow(phoneB, clients, 'ana')).lastName).toBe('Second');
});

test('a phone does not pull the records that it has just pushed', async () => {
  await phoneA.runCommand(addClient, { firstName: 'Ben' });
  const pages = recordPulledPages(phoneA);
  await phoneA.sync();
  expect(pages.map(({ changes }) => changes)).toEqual([{}]);
});

test('the first page on a new phone holds the clients and the coming week', async () => {
  await phoneA.runCommand((tx) =>
    tx.insertMany(appointmentCollection, [
      { id: 'last-year', clientId: 'ana', startAt: '2026-01-08T15:00:00.000Z', durationMin: 30 },
      { id: 'tomorrow', clientId: 'ana', startAt: '2027-01-08T15:00:00.000Z', durationMin: 30 },
    ]),
  );
  await phoneA.sync();
  const newPhone = await openPhone();
  recordPulledPages(newPhone, 1);
  await expect(newPhone.sync()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await newPhone.book.db.select({ id: appointments.id }).from(appointments)).toEqual([{ id: 'tomorrow' }]);
  expect((await findRow(newPhone, clients, 'ana')).firstName).toBe('Ana');
});

test('a client is not due until a first download has brought all of their visits', async () => {
  await phoneA.runCommand((tx) =>
    tx.insertMany(appointmentCollection, [
      { id: 'first', clientId: 'ana', startAt: '2026-06-01T15:00:00.000Z', status: 'done' },
      { id: 'second', clientId: 'ana', startAt: '2026-12-20T15:00:00.000Z', status: 'done' },
    ]),
  );
  await phoneA.sync();
  const newPhone = await openPhone();
  recordPulledPages(newPhone, 4);
  await expect(newPhone.sync({ pageSize: 1 })).rejects.toMatchObject({ code: 'unreachable' });
  expect(await findRow(newPhone, appointments, 'first')).toBeDefined();
  expect((await findRow(newPhone, clients, 'ana')).dueOn).toBeNull();

  newPhone.fetch = fetch;
  await newPhone.sync();
  expect((await findRow(newPhone, clients, 'ana')).dueOn).toBe('2027-01-31');
});

test('merging two clients in opposite directions keeps one of them, with all visits', async () => {
  await phoneA.runCommand(addClient, { id: 'duplicate', firstName: 'Ana' });
  await phoneA.runCommand((tx) =>
    tx.insertMany(appointmentCollection, [{ clientId: 'ana' }, { clientId: 'duplicate' }]),
  );
  await syncInOrder(phoneA, phoneB);
  await phoneA.runCommand((tx) => tx.delete(clientCollection, ['duplicate'], { mergedInto: 'ana' }));
  await phoneB.runCommand((tx) => tx.delete(clientCollection, ['ana'], { mergedInto: 'duplicate' }));
  await syncInOrder(phoneA, phoneB);
  expect(await findRow(phoneB, clients, 'ana')).toMatchObject({ deleted: false, lastName: 'Ruiz' });
  expect(await phoneB.book.db.select().from(appointments)).toMatchObject([{ clientId: 'ana' }, { clientId: 'ana' }]);
});

test('an interrupted pull continues after its last stored page', async () => {
  await phoneA.runCommand((tx) =>
    tx.insertMany(
      clientCollection,
      range(3).map(() => ({ firstName: 'Ben' })),
    ),
  );
  await phoneA.sync();
  recordPulledPages(phoneB, 2);
  await expect(phoneB.sync({ pageSize: 1 })).rejects.toMatchObject({ code: 'unreachable' });
  const pages = recordPulledPages(phoneB);
  await phoneB.sync();
  expect(pages.flatMap(({ changes }) => changes.clients)).toHaveLength(1);
});

test('long records are split into pages by size', async () => {
  const rows = range(5).map((index) => ({ id: `long-${index}`, firstName: 'Ben', notes: 'é'.repeat(400_000) }));
  await phoneA.runCommand((tx) => tx.insertMany(clientCollection, rows));
  const pages = recordPulledPages(phoneB);
  await syncInOrder(phoneA, phoneB);
  expect(pages.map(({ changes }) => changes.clients.length)).toEqual([2, 2, 1]);
});

test('a phone uploads what a server restored from a backup has lost', async () => {
  const backup = await backUpCloudCopy(backend, owner.ownerId);
  await phoneA.runCommand(addClient, { id: 'ben', firstName: 'Ben' });
  await phoneA.sync();
  await backup.restore();
  await phoneB.runCommand(addClient, { id: 'cleo', firstName: 'Cleo' });
  await syncInOrder(phoneB, phoneA, phoneB);
  expect([await findRow(phoneB, clients, 'ben'), await findRow(phoneA, clients, 'cleo')]).toMatchObject([
    { firstName: 'Ben' },
    { firstName: 'Cleo' },
  ]);
});

test('a sync empties the change log and records the time', async () => {
  await phoneA.runCommand(addClient, { firstName: 'Ben' });
  expect(await countPendingChanges(phoneA.book)).toBe(1);
  await phoneA.sync();
  expect(await getSyncSummary(phoneA.book)).toMatchObject({
    pendingChanges: 0,
    lastSyncedAt: backend.clock.now().toISOString(),
  });
});
