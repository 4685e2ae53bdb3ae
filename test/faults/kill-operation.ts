import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { deleteUnusedFiles } from '@regulars/book/files/file-cleanup.ts';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { addTestPhoto, dumpBook } from '../support/archive.ts';
import { createTestDirectory } from '../support/book.ts';

const SCRIPT_PATH = join(import.meta.dirname, 'interrupted-process.ts');

/** Returns the dump of the resulting book. */
export async function addClientsWithPhotos(book, firstNames) {
  for (const firstName of firstNames) {
    const clientId = await book.write((tx) => addClient(tx, { firstName, notes: firstName.repeat(4000) }));
    await addTestPhoto(book, clientId, firstName);
  }
  return dumpBook(book);
}

/** Runs an operation of `interrupted-process.ts` on a book on disk. Returns its directory and its earlier dump. */
export async function killOperationAt(killPoint, operationName, input) {
  const directory = createTestDirectory();
  const book = await openNodeBook(directory);
  const previousDump = await addClientsWithPhotos(book, ['Yara', 'Zoe']);
  await book.close();

  const inputPath = join(createTestDirectory(), 'input');
  writeFileSync(inputPath, input);
  const child = spawnSync(process.execPath, [SCRIPT_PATH, directory, killPoint, operationName, inputPath]);
  expect({ signal: child.signal, stderr: String(child.stderr) }).toEqual({
    signal: 'SIGKILL',
    stderr: expect.any(String),
  });
  return { directory, previousDump };
}

/** Opens the book as the next app start does, and checks the integrity of its file. */
export async function reopenBook(directory) {
  const driver = openNodeSqliteDriver(join(directory, 'book.db'));
  const book = await openNodeBook(directory, { driver });
  await deleteUnusedFiles(book);
  expect(String(await driver.executeStatement('PRAGMA integrity_check', []))).toBe('ok');
  return book;
}
