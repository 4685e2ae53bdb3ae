import { addClient } from '@regulars/book/clients/client-commands.ts';
import { clients } from '@regulars/book/clients/tables.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { range } from 'es-toolkit';
import { addTestPhoto, dumpBook, exportToBytes, restoreFromBytes } from '../support/archive.ts';
import { createTestDirectory, openTestBook } from '../support/book.ts';
import { importContent } from '../support/import.ts';
import { addClientsWithPhotos, reopenBook } from './kill-operation.ts';

const LARGE_CLIENT = { firstName: 'Ana', notes: 'x'.repeat(20_000) };

let directory;
let driver;
let book;
let previousDump;
beforeEach(async () => {
  directory = createTestDirectory();
  driver = openNodeSqliteDriver(`${directory}/book.db`);
  book = await openNodeBook(directory, { driver });
  previousDump = await addClientsWithPhotos(book, ['Zoe']);
});

function fillDatabase() {
  // SQLite raises a limit that is below the current size to that size.
  return driver.executeScript('PRAGMA max_page_count = 1');
}

async function restoreLargerArchive() {
  const source = await openTestBook();
  await addClientsWithPhotos(source, ['Ana', 'Ben', 'Cleo', 'Dev']);
  await restoreFromBytes(book, await exportToBytes(source), 'replace');
}

async function expectBookUnchanged() {
  await book.close();
  expect(await dumpBook(await reopenBook(directory))).toEqual(previousDump);
}

test.each([
  ['a save', () => book.write((tx) => addClient(tx, LARGE_CLIENT))],
  [
    'an import',
    () => importContent(book, ['First name,Email', ...range(600).map((index) => `Ana,ana${index}@example.com`)]),
  ],
  ['a restore', restoreLargerArchive],
])('%s into a full database leaves the book as it was', async (_name, runOperation) => {
  await fillDatabase();
  await expect(runOperation()).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });
  await expectBookUnchanged();
});

test('a failed save succeeds without a restart once space is free', async () => {
  await fillDatabase();
  await expect(book.write((tx) => addClient(tx, LARGE_CLIENT))).rejects.toThrow();
  await driver.executeScript('PRAGMA max_page_count = 100000');
  await book.write((tx) => addClient(tx, LARGE_CLIENT));
  expect(await book.db.select().from(clients)).toHaveLength(2);
});

test('a photo that cannot be written leaves the book as it was', async () => {
  const [client] = await book.db.select().from(clients);
  book.files.writeFile = () => Promise.reject(new Error('ENOSPC'));
  await expect(addTestPhoto(book, client.id, 'New')).rejects.toThrow('ENOSPC');
  await expectBookUnchanged();
});

test('a safety copy that cannot be written leaves the book as it was', async () => {
  book.files.openWriter = () => Promise.reject(new Error('ENOSPC'));
  await expect(restoreLargerArchive()).rejects.toThrow('ENOSPC');
  await expectBookUnchanged();
});
