import { addTestPhoto, createMemoryReader, exportToBytes } from '../../../test/support/archive.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { addClient } from '../clients/client-commands.ts';
import { getPhotoPath } from '../photos/photo-paths.ts';
import { lastExportState, OUTGOING_DIRECTORY } from './archive-state.ts';
import { exportArchive } from './export-archive.ts';
import { countPhotosByClient, findOverdueExport } from './export-queries.ts';
import { countMissingOriginals, openArchive } from './open-archive.ts';

let book;
let photoId;

beforeEach(async () => {
  book = await openTestBook();
  const clientId = await book.write((tx) => addClient(tx, { firstName: 'Ana', lastName: 'Ruiz' }));
  await addTestPhoto(book, clientId);
  photoId = await addTestPhoto(book, clientId);
});

test('countPhotosByClient counts only the given photos', async () => {
  expect(await countPhotosByClient(book, [photoId])).toEqual([
    { client: { firstName: 'Ana', lastName: 'Ruiz' }, photoCount: 1 },
  ]);
});

test('an archive made without an original is valid and reports it', async () => {
  await book.files.deleteFile(getPhotoPath(photoId, 'original'));
  const archive = await openArchive(createMemoryReader(await exportToBytes(book)));
  expect(countMissingOriginals(archive)).toBe(1);
});

test('a failed export leaves no partial file', async () => {
  await expect(exportArchive(book, () => Promise.reject(new Error('Aborted')))).rejects.toThrow('Aborted');
  expect(await book.files.listFiles(OUTGOING_DIRECTORY)).toEqual([]);
});

describe('findOverdueExport', () => {
  test('the first export is due a month after the first client was added', async () => {
    expect(await findOverdueExport(book, '2027-02-06')).toBeNull();
    expect(await findOverdueExport(book, '2027-02-07')).toEqual({ lastExportOn: null });
  });

  test('the next export is due a month after the last', async () => {
    await book.write((tx) => lastExportState.write(tx, '2027-01-20T15:00:00.000Z'));
    expect(await findOverdueExport(book, '2027-02-19')).toBeNull();
    expect(await findOverdueExport(book, '2027-02-20')).toEqual({ lastExportOn: '2027-01-20' });
  });

  test('an empty book needs no export', async () => {
    expect(await findOverdueExport(await openTestBook(), '2030-01-01')).toBeNull();
  });
});
