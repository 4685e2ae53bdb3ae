import { exportArchive } from '@regulars/book/archive/export-archive.ts';
import { openArchive } from '@regulars/book/archive/open-archive.ts';
import { restoreArchive } from '@regulars/book/archive/restore-archive.ts';
import { COLLECTIONS } from '@regulars/book/collections.ts';
import { addGalleryPhoto } from '@regulars/book/photos/photo-commands.ts';
import { listRecords } from '@regulars/book/store/record-storage.ts';
import { createMemoryReader } from '@regulars/dev/node/import-bytes.ts';

/** The book never decodes a photo, so any bytes serve. */
export function createEncodedPhoto(content = 'photo') {
  return { width: 3, height: 4, original: Buffer.from(content), thumbnail: Buffer.from(`thumbnail of ${content}`) };
}

export function addTestPhoto(book, clientId, content) {
  return addGalleryPhoto(book, { clientId }, createEncodedPhoto(content));
}

export { createMemoryReader };

export async function exportToBytes(book) {
  const { path } = await exportArchive(book);
  return book.files.readFile(path);
}

export async function restoreFromBytes(book, bytes, mode, onProgress) {
  await restoreArchive(book, await openArchive(createMemoryReader(bytes)), mode, onProgress);
}

/** Returns every record with its stamps, and the content of every file in the photo directory. */
export async function dumpBook(book) {
  const dump = { records: {}, files: {} };
  for (const collection of COLLECTIONS) dump.records[collection.name] = await listRecords(book, collection, '', -1);
  for (const name of await book.files.listFiles('photos'))
    dump.files[name] = (await book.files.readFile(`photos/${name}`)).toString('hex');
  return dump;
}
