import { retry } from 'es-toolkit';
import { addTestPhoto, dumpBook, exportToBytes, restoreFromBytes } from '../../../test/support/archive.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { exportArchive } from '../archive/export-archive.ts';
import { addClient, deleteClient } from '../clients/client-commands.ts';
import { deletePhoto } from '../photos/photo-commands.ts';
import { savePhotoFile, subscribeToPhotoFiles } from '../photos/photo-files.ts';
import { photoCollection } from '../photos/tables.ts';
import { deleteUnusedFiles, startFileCleanup } from './file-cleanup.ts';

let book;
let clientId;
let photoId;

beforeEach(async () => {
  book = await openTestBook();
  clientId = await book.write((tx) => addClient(tx, { firstName: 'Ana' }));
  photoId = await addTestPhoto(book, clientId);
});

function expectFileCountEventually(fileCount) {
  return retry(async () => expect(await book.files.listFiles('photos')).toHaveLength(fileCount), {
    retries: 500,
    delay: 10,
  });
}

/** Requests a cleanup after each photo file that `work` writes, and waits for all of them. */
async function runWithConcurrentCleanup(targetBook, work) {
  const cleanups = [];
  subscribeToPhotoFiles(targetBook.files, () => cleanups.push(deleteUnusedFiles(targetBook)));
  await work();
  await Promise.all(cleanups);
}

function mergeTombstone(tx) {
  const tombstone = { id: photoId, stamp: tx.createStamp(), fieldStamps: {}, fields: { deleted: true } };
  return tx.merge(photoCollection, [tombstone], 'server');
}

test.each([
  ['the photo is deleted', (tx) => deletePhoto(tx, photoId)],
  ['the client is deleted', (tx) => deleteClient(tx, clientId)],
  ['sync delivers a tombstone', mergeTombstone],
])('the files are deleted after %s', async (_name, command) => {
  await book.files.writeFile('photos/orphan.jpg', Buffer.from('orphan'));
  const stopCleanup = startFileCleanup(book, console.error);
  await expectFileCountEventually(2);

  await book.write(command);
  await expectFileCountEventually(0);
  stopCleanup();
});

test('the files of a deletion that committed before a crash are deleted at the next start', async () => {
  await book.write((tx) => deletePhoto(tx, photoId));
  const stopCleanup = startFileCleanup(book, console.error);
  await expectFileCountEventually(0);
  stopCleanup();
});

test('a cleanup keeps the files of a photo that is being added', async () => {
  await runWithConcurrentCleanup(book, () => addTestPhoto(book, clientId));
  expect(await book.files.listFiles('photos')).toHaveLength(4);
});

test('a cleanup keeps the files that a restore has extracted', async () => {
  const bytes = await exportToBytes(book);
  const target = await openTestBook();
  await runWithConcurrentCleanup(target, () => restoreFromBytes(target, bytes, 'replace'));
  expect((await dumpBook(target)).files).toEqual((await dumpBook(book)).files);
});

test('a download that ends after its photo was deleted writes no file', async () => {
  await book.write((tx) => deletePhoto(tx, photoId));
  await deleteUnusedFiles(book);
  await savePhotoFile(book, photoId, 'original', Buffer.from('late'));
  expect(await book.files.listFiles('photos')).toEqual([]);
});

test.each([
  [0, true],
  [60, false],
])('after %i minutes, a cleanup keeps the export: %s', async (elapsedMin, isKept) => {
  const { path } = await exportArchive(book);
  book.clock.advanceBy(elapsedMin * 60_000);
  await deleteUnusedFiles(book);
  expect(await book.files.hasFile(path)).toBe(isKept);
});
