import { SAFETY_COPY_DIRECTORY } from '@regulars/book/archive/archive-state.ts';
import { dumpBook, exportToBytes } from '../support/archive.ts';
import { openTestBook } from '../support/book.ts';
import { addClientsWithPhotos, killOperationAt, reopenBook } from './kill-operation.ts';

let archiveBytes;
let archivedDump;

beforeAll(async () => {
  const source = await openTestBook();
  archivedDump = await addClientsWithPhotos(source, ['Ana', 'Ben', 'Cleo', 'Dev']);
  archiveBytes = await exportToBytes(source);
});

/** Returns the book as the next app start finds it, and its content before the restore. */
async function killRestoreAt(killPoint) {
  const { directory, previousDump } = await killOperationAt(killPoint, 'restore', archiveBytes);
  return { reopenedBook: await reopenBook(directory), previousDump };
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
