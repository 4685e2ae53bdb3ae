import { toLocalDate } from '@regulars/core/time/local-time.ts';
import { noop } from 'es-toolkit';
import type { Book } from '../book.ts';
import { runWithFileLock } from '../files/file-lock.ts';
import { pruneDirectory } from '../files/prune-directory.ts';
import { getProfile } from '../profile/profile.ts';
import type { ProgressListener } from './archive-progress.ts';
import { OUTGOING_DIRECTORY } from './archive-state.ts';
import { writeArchive } from './write-archive.ts';

/** Writes the whole book to a `FileStore` path. The file lasts until the next export, restore or app start. */
export function exportArchive(book: Book, onProgress: ProgressListener = noop): Promise<{ path: string }> {
  return runWithFileLock(book.files, async () => {
    const { timezone } = await getProfile(book);
    const path = `${OUTGOING_DIRECTORY}/Regulars-${toLocalDate(book.clock.now(), timezone)}.zip`;
    await pruneDirectory(book.files, OUTGOING_DIRECTORY, []);
    try {
      await writeArchive(book, { path, readSnapshot: (work) => book.write(work), onProgress });
      return { path };
    } catch (error) {
      await book.files.deleteFile(path);
      throw error;
    }
  });
}
