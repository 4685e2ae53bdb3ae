import { openNodeBook } from '../../../dev/node/node-book.ts';
import { createTestDirectory } from '../../../test/support/book.ts';
import { createTestClock } from '../../../test/support/clock.ts';
import { addClient, deleteClient } from '../clients/client-commands.ts';
import { clientCollection, clients } from '../clients/tables.ts';
import { replaceOptOuts } from '../messages/opt-outs.ts';
import { getPhotoPath, PHOTO_DIRECTORY } from '../photos/photo-paths.ts';
import { photoCollection } from '../photos/tables.ts';
import { changeLog, localState } from '../store/tables.ts';
import { clearBook, hasRecords, unlinkBook } from './account-commands.ts';
import { accountLinkState } from './account-link.ts';

const LINK = { ownerId: 'owner-a', email: 'a@example.com' };

let book;
let clientId;
beforeEach(async () => {
  book = await openNodeBook(createTestDirectory(), { clock: createTestClock() });
  clientId = await book.write(async (tx) => {
    await accountLinkState.write(tx, LINK);
    return addClient(tx, { firstName: 'Anastasia', email: 'ana@example.com' });
  });
});
afterEach(() => book.close());

test('a book with only tombstones has no records', async () => {
  expect(await hasRecords(book)).toBe(true);
  await book.write((tx) => deleteClient(tx, clientId));
  expect(await hasRecords(book)).toBe(false);
});

describe('clearBook', () => {
  test('leaves no tombstone to upload', async () => {
    await clearBook(book);
    expect(await book.db.select().from(clients)).toEqual([]);
    expect(await book.db.select().from(changeLog)).toMatchObject([{ collection: 'profile' }]);
  });

  test('resets the local state to that of a new book', async () => {
    await clearBook(book);
    expect(await book.db.select().from(localState)).toMatchObject([{ key: 'logicalClock' }]);
  });

  test('deletes the photo files', async () => {
    const photoId = await book.write((tx) => tx.insert(photoCollection, { clientId }));
    await book.files.writeFile(getPhotoPath(photoId, 'original'), new Uint8Array([1]));
    await clearBook(book);
    expect(await book.files.listFiles(PHOTO_DIRECTORY)).toEqual([]);
  });

  test.each(['book.db', 'book.db-wal'])('leaves no client name in the bytes of %s', async (fileName) => {
    await book.write((tx) => tx.insertMany(clientCollection, Array(500).fill({ firstName: 'Anastasia' })));
    await clearBook(book);
    expect(Buffer.from(await book.files.readFile(fileName)).includes('Anastasia')).toBe(false);
  });
});

describe('unlinkBook', () => {
  test('marks records that were already uploaded for the next account', async () => {
    await book.write((tx) => tx.db.delete(changeLog));
    await book.write((tx) => unlinkBook(tx, LINK.ownerId));
    expect(await book.db.select().from(changeLog)).toContainEqual(expect.objectContaining({ recordId: clientId }));
  });

  test('copies a cached opt-out to the client', async () => {
    await book.write((tx) => replaceOptOuts(tx, [{ channel: 'email', address: 'ana@example.com' }]));
    await book.write((tx) => unlinkBook(tx, LINK.ownerId));
    expect(await book.db.select().from(clients)).toMatchObject([{ optOutEmail: true }]);
  });

  test('keeps a link to a different account', async () => {
    await book.write((tx) => unlinkBook(tx, 'owner-b'));
    expect(await accountLinkState.read(book)).toEqual(LINK);
  });
});
