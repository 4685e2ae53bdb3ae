import { randomUUID } from 'node:crypto';
import { renameSync } from 'node:fs';
import { sortBy } from 'es-toolkit';
import { openNodeBook } from '../../../dev/node/node-book.ts';
import { loadSampleBook } from '../../../dev/sample/sample-book.ts';
import { addTestPhoto, dumpBook, exportToBytes, restoreFromBytes } from '../../../test/support/archive.ts';
import { createTestDirectory, openTestBook } from '../../../test/support/book.ts';
import { TEST_NOW, TEST_TODAY } from '../../../test/support/clock.ts';
import { accountLinkState } from '../account/account-link.ts';
import { addClient, deleteClient, updateClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { listDueClients } from '../clients/due-queries.ts';
import { findMessage, storeMessage } from '../messages/message-storage.ts';
import { getPhotoPath } from '../photos/photo-paths.ts';

let book;
let clientId;

beforeEach(async () => {
  book = await openTestBook();
  clientId = await book.write((tx) => addClient(tx, { firstName: 'Ana', notes: 'Zoë’s sister 💇', tags: ['VIP'] }));
  await addTestPhoto(book, clientId, 'PK\x03\x04 PK\x07\x08');
});

async function restoreToNewBook(overrides) {
  const target = await openTestBook(overrides);
  await restoreFromBytes(target, await exportToBytes(book), 'replace');
  return target;
}

test('every record returns with its stamps, and every photo with the same bytes', async () => {
  await loadSampleBook(book, 'studio');
  expect(await dumpBook(await restoreToNewBook())).toEqual(await dumpBook(book));
});

test('the due list is the same on a phone in another time zone', async () => {
  await loadSampleBook(book, 'studio');
  const target = await restoreToNewBook({ deviceDefaults: { timezone: 'Asia/Tokyo', region: 'JP', currency: 'JPY' } });
  const listDueById = async (reader) => sortBy(await listDueClients(reader, TEST_TODAY, 1000), ['id']);
  expect(await listDueById(target)).toEqual(await listDueById(book));
});

test('a photo opens with the same bytes after the documents directory moves', async () => {
  const directory = createTestDirectory();
  const original = await openNodeBook(directory);
  const photoId = await addTestPhoto(original, await original.write((tx) => addClient(tx, { firstName: 'Ana' })), 'a');
  await original.close();
  renameSync(directory, `${directory}-moved`);

  const moved = await openNodeBook(`${directory}-moved`);
  expect(String(await moved.files.readFile(getPhotoPath(photoId, 'original')))).toBe('a');
});

test('the account link is not restored', async () => {
  await book.write((tx) => accountLinkState.write(tx, { ownerId: 'owner', email: 'owner@example.com' }));
  expect(await accountLinkState.read(await restoreToNewBook())).toBeNull();
});

test('a queued message returns as history that no account can send', async () => {
  const perRecipient = [{ clientId, status: 'sending', error: null }];
  const message = { id: randomUUID(), channel: 'text', kind: 'general', subject: null, body: 'Hi', perRecipient };
  await book.write((tx) =>
    storeMessage(tx, { ...message, status: 'queued', createdAt: TEST_NOW }, { ownerId: 'owner', isInOutbox: true }),
  );
  const restored = await findMessage(await restoreToNewBook(), message.id);
  expect(restored).toMatchObject({ body: 'Hi', status: 'failed', ownerId: null, isInOutbox: false });
});

describe('merge', () => {
  test('the newer value of each field wins', async () => {
    const other = await restoreToNewBook({ clock: book.clock });
    await other.write((tx) => updateClient(tx, clientId, { lastName: 'Older', alert: 'Latex' }));
    book.clock.advanceBy(1000);
    await book.write((tx) => updateClient(tx, clientId, { lastName: 'Newer' }));

    await restoreFromBytes(book, await exportToBytes(other), 'merge');
    expect(await findClient(book, clientId)).toMatchObject({ lastName: 'Newer', alert: 'Latex' });
  });

  test('a client added after the export stays', async () => {
    const bytes = await exportToBytes(book);
    const laterId = await book.write((tx) => addClient(tx, { firstName: 'Ben' }));
    await restoreFromBytes(book, bytes, 'merge');
    expect(await findClient(book, laterId)).not.toBeNull();
  });

  test('a deleted client stays deleted, without photo files', async () => {
    const bytes = await exportToBytes(book);
    await book.write((tx) => deleteClient(tx, clientId));
    await restoreFromBytes(book, bytes, 'merge');
    expect(await findClient(book, clientId)).toBeNull();
    expect(await book.files.listFiles('photos')).toEqual([]);
  });
});
