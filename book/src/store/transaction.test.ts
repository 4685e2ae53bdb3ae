import { setImmediate } from 'node:timers/promises';
import { createNextStamp } from '@regulars/core/sync/stamp.ts';
import { eq } from 'drizzle-orm';
import { openTestBook } from '../../../test/support/book.ts';
import { addClient, deleteClient, updateClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { clientCollection } from '../clients/tables.ts';
import { loadRecords } from './record-storage.ts';
import { changeLog } from './tables.ts';

const FUTURE_STAMP = createNextStamp(null, Date.parse('2030-01-01'), 'remote00');

let book;
const loadRecord = async (id) => (await loadRecords(book, clientCollection, [id])).get(id);
const findLogEntry = (id) => book.db.select().from(changeLog).where(eq(changeLog.recordId, id)).get();
const mergeFromServer = (id, fields) =>
  book.write((tx) => tx.merge(clientCollection, [{ id, stamp: FUTURE_STAMP, fieldStamps: {}, fields }], 'server'));

beforeEach(async () => {
  book = await openTestBook();
  await book.write(async (tx) => {
    await tx.insert(clientCollection, { id: 'ana', firstName: 'Ana', lastName: '', tags: ['VIP'], notes: 'first' });
    await tx.db.delete(changeLog);
  });
});

test('a new record holds only the fields that differ from their defaults', async () => {
  expect((await loadRecord('ana')).fields).toEqual({ firstName: 'Ana', 'tags:VIP': true, notes: 'first' });
});

test('an update stamps only the fields whose value changed', async () => {
  await book.write((tx) => updateClient(tx, 'ana', { firstName: 'Ana', lastName: 'Ruiz' }));
  expect(Object.keys((await loadRecord('ana')).fieldStamps)).toEqual(['lastName']);
});

test('a removed tag stays in the record as false', async () => {
  await book.write((tx) => updateClient(tx, 'ana', { tags: ['a:b'] }));
  expect((await loadRecord('ana')).fields).toMatchObject({ 'tags:VIP': false, 'tags:a:b': true });
});

test('an update that changes nothing is not logged', async () => {
  await book.write((tx) => updateClient(tx, 'ana', { firstName: 'Ana' }));
  expect(await findLogEntry('ana')).toBeUndefined();
});

test('a text edited twice keeps the base stamp of the first edit', async () => {
  await book.write((tx) => updateClient(tx, 'ana', { notes: 'second' }));
  await book.write((tx) => updateClient(tx, 'ana', { notes: 'third' }));
  expect((await findLogEntry('ana')).baseStamps).toEqual({ notes: (await loadRecord('ana')).stamp });
});

test('a deleted record is a blank tombstone', async () => {
  await book.write((tx) => deleteClient(tx, 'ana'));
  expect((await loadRecord('ana')).fields).toEqual({ deleted: true });
});

test('updating a deleted record fails', async () => {
  await book.write((tx) => deleteClient(tx, 'ana'));
  await expect(book.write((tx) => updateClient(tx, 'ana', { notes: 'late' }))).rejects.toThrow('has been deleted');
});

test('NUL and unpaired surrogates are removed from text', async () => {
  await book.write((tx) => updateClient(tx, 'ana', { notes: 'a\0b\uD83D 💇' }));
  expect((await findClient(book, 'ana')).notes).toBe('ab 💇');
});

test('unknown fields survive a local edit', async () => {
  await mergeFromServer('ana', { pronouns: 'she' });
  await book.write((tx) => updateClient(tx, 'ana', { lastName: 'Ruiz' }));
  expect((await loadRecord('ana')).fields.pronouns).toBe('she');
});

test('an edit made after a merge is stamped later than the merged record', async () => {
  await mergeFromServer('ana', { lastName: 'Remote' });
  await book.write((tx) => updateClient(tx, 'ana', { lastName: 'Local' }));
  expect((await loadRecord('ana')).fieldStamps.lastName > FUTURE_STAMP).toBe(true);
});

test('a record that arrives from the server is not logged for upload', async () => {
  await mergeFromServer('ben', { firstName: 'Ben' });
  expect(await findLogEntry('ben')).toBeUndefined();
});

test('a value of the wrong type is rejected', async () => {
  await expect(mergeFromServer('ben', { firstName: 7 })).rejects.toThrow('field "firstName"');
});

test('a rollback does not undo a concurrent write', async () => {
  const failingWrite = book.write(async (tx) => {
    await addClient(tx, { id: 'rolled-back', firstName: 'Ben' });
    throw new Error('simulated failure');
  });
  await Promise.allSettled([failingWrite, book.write((tx) => addClient(tx, { id: 'committed', firstName: 'Cleo' }))]);
  expect([...(await loadRecords(book, clientCollection, ['rolled-back', 'committed'])).keys()]).toEqual(['committed']);
});

test('a read does not see the rows of an open transaction', async () => {
  let concurrentRead;
  const failingWrite = book.write(async (tx) => {
    await addClient(tx, { id: 'rolled-back', firstName: 'Ben' });
    concurrentRead = loadRecord('rolled-back');
    await setImmediate();
    throw new Error('simulated failure');
  });
  await expect(failingWrite).rejects.toThrow('simulated failure');
  expect(await concurrentRead).toBeUndefined();
});

test('subscribers are notified once per commit', async () => {
  const events = [];
  book.subscribe(({ changedCollections }) => events.push([...changedCollections]));
  await book.write(async (tx) => {
    await addClient(tx, { firstName: 'Ben' });
    await addClient(tx, { firstName: 'Cleo' });
  });
  expect(events).toEqual([['clients']]);
});
