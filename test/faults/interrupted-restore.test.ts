import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAFETY_COPY_DIRECTORY } from '@regulars/book/archive/archive-state.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { deleteUnusedFiles } from '@regulars/book/files/file-cleanup.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { addTestPhoto, dumpBook, exportToBytes, restoreFromBytes } from '../support/archive.ts';
import { createTestDirectory, openTestBook } from '../support/book.ts';

const SCRIPT_PATH = join(import.meta.dirname, 'restore-process.ts');

let archiveBytes;
let archivedDump;

async function addClientsWithPhotos(book, firstNames) {
  for (const firstName of firstNames) {
    const clientId = await book.write((tx) => addClient(tx, { firstName, notes: firstName.repeat(4000) }));
    await addTestPhoto(book, clientId, firstName);
  }
  return dumpBook(book);
}

beforeAll(async () => {
  const source = await openTestBook();
  archivedDump = await addClientsWithPhotos(source, ['Ana', 'Ben', 'Cleo', 'Dev']);
  archiveBytes = await exportToBytes(source);
});

/** Returns the book as the next app start finds it, and its content before the restore. */
async function killRestoreAt(killPoint) {
  const directory = createTestDirectory();
  const book = await openNodeBook(directory);
  const previousDump = await addClientsWithPhotos(book, ['Yara', 'Zoe']);
  await book.close();

  const archivePath = join(directory, 'archive.zip');
  writeFileSync(archivePath, archiveBytes);
  const child = spawnSync(process.execPath, [SCRIPT_PATH, directory, archivePath, killPoint], { encoding: 'utf8' });
  expect(child).toMatchObject({ signal: 'SIGKILL' });

  const reopenedBook = await openNodeBook(directory);
  await deleteUnusedFiles(reopenedBook);
  return { reopenedBook, previousDump };
}

test.each(['restorePhotos', 'exportPhotos', 'restoreRecords', 'before COMMIT'])(
  'a process killed at "%s" leaves the book as it was',
  async (killPoint) => {
    const { reopenedBook, previousDump } = await killRestoreAt(killPoint);
    expect(await dumpBook(reopenedBook)).toEqual(previousDump);
    expect(await reopenedBook.files.listFiles(SAFETY_COPY_DIRECTORY)).toEqual([]);
  },
);

test('a process killed after the commit leaves the whole archive and the safety copy', async () => {
  const { reopenedBook } = await killRestoreAt('after COMMIT');
  expect(await dumpBook(reopenedBook)).toEqual(archivedDump);
  expect(await reopenedBook.files.listFiles(SAFETY_COPY_DIRECTORY)).toHaveLength(1);
});

test('a full database leaves the book as it was', async () => {
  const driver = openNodeSqliteDriver();
  const book = await openTestBook({ driver });
  const previousDump = await addClientsWithPhotos(book, ['Zoe']);
  // SQLite raises a limit that is below the current size to that size.
  await driver.executeScript('PRAGMA max_page_count = 1');

  await expect(restoreFromBytes(book, archiveBytes, 'replace')).rejects.toMatchObject({
    cause: { message: 'database or disk is full' },
  });
  expect(await dumpBook(book)).toEqual(previousDump);
});

test('a safety copy that cannot be written leaves the book as it was', async () => {
  const book = await openTestBook();
  const previousDump = await addClientsWithPhotos(book, ['Zoe']);
  book.files.openWriter = () => Promise.reject(new Error('ENOSPC'));

  await expect(restoreFromBytes(book, archiveBytes, 'replace')).rejects.toThrow('ENOSPC');
  expect(await dumpBook(book)).toEqual(previousDump);
});
