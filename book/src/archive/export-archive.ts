import { addMinutes, toLocalDate } from '@regulars/core/time/local-time.ts';
import { noop } from 'es-toolkit';
import type { Book } from '../book.ts';
import { runWithFileLock } from '../files/file-lock.ts';
import { pruneDirectory } from '../files/prune-directory.ts';
import { getProfile } from '../profile/profile.ts';
import type { ProgressListener } from './archive-progress.ts';
import { OUTGOING_DIRECTORY, outgoingArchiveState } from './archive-state.ts';
import { writeArchive } from './write-archive.ts';

const RETENTION_MIN = 60;

/** Writes the whole book to a `FileStore` path. The file lasts until the next export, or at least `RETENTION_MIN`. */
export function exportArchive(book: Book, onProgress: ProgressListener = noop): Promise<{ path: string }> {
  return runWithFileLock(book.files, async () => {
    const { timezone } = await getProfile(book);
    const path = `${OUTGOING_DIRECTORY}/Regulars-${toLocalDate(book.clock.now(), timezone)}.zip`;
    await pruneDirectory(book.files, OUTGOING_DIRECTORY, []);
    try {
      await writeArchive(book, { path, readSnapshot: (work) => book.write(work), onProgress });
      const expiresAt = addMinutes(book.clock.now().toISOString(), RETENTION_MIN);
      await book.write((tx) => outgoingArchiveState.write(tx, { path, expiresAt }));
      return { path };
    } catch (error) {
      await book.files.deleteFile(path);
      throw error;
    }
  });
}
