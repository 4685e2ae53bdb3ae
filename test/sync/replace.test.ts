import { appointmentCollection, appointments } from '@regulars/book/appointments/tables.ts';
import { exportArchive } from '@regulars/book/archive/export-archive.ts';
import { openArchive } from '@regulars/book/archive/open-archive.ts';
import { restoreArchive } from '@regulars/book/archive/restore-archive.ts';
import { deleteClient, updateClient } from '@regulars/book/clients/client-commands.ts';
import { clients } from '@regulars/book/clients/tables.ts';
import { backend, findRow, openPhone, phoneA, phoneB, syncInOrder } from './support/sync-fixture.ts';

const FUTURE_VISIT = { id: 'future', clientId: 'ana', startAt: '2027-02-01T15:00:00.000Z' };
const PAST_VISIT = { id: 'past', clientId: 'ana', startAt: '2026-12-01T15:00:00.000Z', status: 'done', formula: '6N' };

const addVisits = (phone, ...visits) => phone.runCommand((tx) => tx.insertMany(appointmentCollection, visits));

async function exportBytes({ book }) {
  return book.files.readFile((await exportArchive(book)).path);
}

async function replaceBook({ book }, archiveBytes) {
  backend.clock.advanceBy(1000);
  await book.files.writeFile('archive.zip', archiveBytes);
  const reader = await book.files.openReader('archive.zip');
  await restoreArchive(book, await openArchive(reader), 'replace');
  await reader.close();
  backend.clock.advanceBy(1000);
}

/** Edits the client, which moves it behind its visits in the feed, and pulls one record per page. */
async function pullChildrenFirst() {
  await phoneA.sync();
  await phoneA.runCommand(updateClient, 'ana', { lastName: 'Lopez' });
  await phoneA.sync();
  await phoneB.sync({ pageSize: 1 });
}

test('revived visits survive when they arrive a page before their client', async () => {
  await addVisits(phoneA, FUTURE_VISIT, PAST_VISIT);
  const archiveBytes = await exportBytes(phoneA);
  await phoneA.runCommand(deleteClient, 'ana');
  await syncInOrder(phoneA, phoneB);
  await replaceBook(phoneA, archiveBytes);
  await pullChildrenFirst();
  expect([await findRow(phoneB, appointments, 'future'), await findRow(phoneB, appointments, 'past')]).toMatchObject([
    { deleted: false },
    { formula: '6N' },
  ]);
});

test('a new visit of a revived client survives when it arrives a page before the client', async () => {
  const archiveBytes = await exportBytes(phoneA);
  await phoneA.runCommand(deleteClient, 'ana');
  await syncInOrder(phoneA, phoneB);
  await replaceBook(phoneA, archiveBytes);
  await addVisits(phoneA, FUTURE_VISIT);
  await pullChildrenFirst();
  expect((await findRow(phoneB, appointments, 'future')).deleted).toBe(false);
});

test('a deletion that cascades after a replace on another phone does not undo the replace', async () => {
  await addVisits(phoneA, FUTURE_VISIT);
  await phoneB.runCommand(deleteClient, 'ana');
  await phoneA.sync();
  await replaceBook(phoneA, await exportBytes(phoneA));
  await syncInOrder(phoneB, phoneA, phoneB);
  expect(await findRow(phoneB, appointments, 'future')).toMatchObject({ deleted: false, clientId: 'ana' });
});

test('a visit booked for a client who was deleted elsewhere is deleted', async () => {
  await phoneA.runCommand(deleteClient, 'ana');
  backend.clock.advanceBy(1000);
  await addVisits(phoneB, FUTURE_VISIT);
  await syncInOrder(phoneA, phoneB, phoneA);
  expect((await findRow(phoneA, appointments, 'future')).deleted).toBe(true);
});

test('a replace into an empty book does not overwrite newer cloud data', async () => {
  const archiveBytes = await exportBytes(phoneA);
  await phoneA.runCommand(updateClient, 'ana', { lastName: 'Newer' });
  const newPhone = await openPhone();
  await replaceBook(newPhone, archiveBytes);
  await syncInOrder(phoneA, newPhone);
  expect((await findRow(newPhone, clients, 'ana')).lastName).toBe('Newer');
});
