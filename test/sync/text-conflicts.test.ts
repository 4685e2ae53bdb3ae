import { appointmentCollection } from '@regulars/book/appointments/tables.ts';
import { deleteClient, updateClient } from '@regulars/book/clients/client-commands.ts';
import { clients } from '@regulars/book/clients/tables.ts';
import { listConflictNotes } from '@regulars/book/notes/note-queries.ts';
import { notes } from '@regulars/book/notes/tables.ts';
import { cloudRecords } from '@regulars/server/sync/tables.ts';
import { eq } from 'drizzle-orm';
import { backend, findRow, owner, phoneA, phoneB, syncInOrder, syncWithLostResponse } from './support/sync-fixture.ts';

async function editNotes(phone, text) {
  backend.clock.advanceBy(1000);
  await phone.runCommand(updateClient, 'ana', { notes: text });
}

function listNotes({ book }) {
  return book.db.select({ title: notes.title, body: notes.body }).from(notes).where(eq(notes.deleted, false));
}

async function dumpCloudCopy() {
  return JSON.stringify(await backend.db.select().from(cloudRecords).where(eq(cloudRecords.ownerId, owner.ownerId)));
}

test.each([
  ['first', () => [phoneA, phoneB, phoneA]],
  ['last', () => [phoneB, phoneA]],
])('the losing text becomes a note when it is pushed %s', async (_label, getSyncOrder) => {
  await editNotes(phoneA, 'earlier');
  await editNotes(phoneB, 'later');
  await syncInOrder(...getSyncOrder());
  expect((await findRow(phoneA, clients, 'ana')).notes).toBe('later');
  expect(await listNotes(phoneA)).toEqual([{ title: 'Ana Ruiz: notes (other version)', body: 'earlier' }]);
});

test('the losing text is listed for its client', async () => {
  await editNotes(phoneA, 'earlier');
  await editNotes(phoneB, 'later');
  await syncInOrder(phoneB, phoneA);
  expect(await listConflictNotes(phoneA.book, 'ana')).toMatchObject([{ preview: 'earlier' }]);
});

test('a text that is edited after it was received makes no note', async () => {
  await editNotes(phoneA, 'first');
  await syncInOrder(phoneA, phoneB);
  await editNotes(phoneB, 'second');
  await phoneB.sync();
  expect(await listNotes(phoneB)).toEqual([]);
});

test('editing again after a lost acknowledgement makes no note', async () => {
  await editNotes(phoneA, 'first');
  await syncWithLostResponse(phoneA);
  await editNotes(phoneA, 'second');
  await phoneA.sync();
  expect(await listNotes(phoneA)).toEqual([]);
});

test('a repeated push makes no note after another phone has edited its text', async () => {
  await editNotes(phoneA, 'first');
  await syncWithLostResponse(phoneA);
  await phoneB.sync();
  await editNotes(phoneB, 'second');
  await syncInOrder(phoneB, phoneA);
  expect(await listNotes(phoneA)).toEqual([]);
});

test('a pull does not overwrite a text that has not been pushed', async () => {
  await editNotes(phoneA, 'earlier');
  await editNotes(phoneB, 'later');
  await phoneB.sync();
  await phoneA.restoreFromCloud();
  await phoneA.sync();
  expect((await findRow(phoneA, clients, 'ana')).notes).toBe('later');
  expect(await listNotes(phoneA)).toMatchObject([{ body: 'earlier' }]);
});

test('deleting a client erases the notes that hold their losing texts', async () => {
  await editNotes(phoneA, 'private A');
  await editNotes(phoneB, 'private B');
  await syncInOrder(phoneA, phoneB);
  await phoneA.runCommand(deleteClient, 'ana');
  await phoneA.sync();
  expect(await dumpCloudCopy()).not.toMatch(/private|Ruiz/);
});

test('a formula that is edited while its client is deleted elsewhere survives nowhere', async () => {
  const visit = {
    id: 'visit',
    clientId: 'ana',
    startAt: '2026-12-01T15:00:00.000Z',
    status: 'done',
    formula: 'private 1',
  };
  await phoneA.runCommand((tx) => tx.insert(appointmentCollection, visit));
  await syncInOrder(phoneA, phoneB);
  await phoneB.runCommand((tx) => tx.update(appointmentCollection, 'visit', { formula: 'private 2' }));
  backend.clock.advanceBy(1000);
  await phoneA.runCommand(deleteClient, 'ana');
  await syncInOrder(phoneA, phoneB);
  expect(await dumpCloudCopy()).not.toContain('private');
});
