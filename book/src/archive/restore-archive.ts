import { noop } from 'es-toolkit';
import type { Book } from '../book.ts';
import { deleteUnusedFiles } from '../files/file-cleanup.ts';
import { runWithFileLock } from '../files/file-lock.ts';
import type { FileStore } from '../files/file-store.ts';
import { writePhotoFile } from '../photos/photo-files.ts';
import { getPhotoPath, PHOTO_VARIANTS } from '../photos/photo-paths.ts';
import { photoCollection } from '../photos/tables.ts';
import { createStepReporter, type ProgressListener } from './archive-progress.ts';
import { lastExportState } from './archive-state.ts';
import { getLiveIds, type Archive } from './open-archive.ts';
import { planReplace } from './replace-plan.ts';
import { restoreRecords } from './restore-records.ts';
import { saveSafetyCopy } from './safety-copies.ts';

export type RestoreMode = 'merge' | 'replace';

/** The image of a photo id never changes, so this only adds files and the current book is unaffected. */
async function extractPhotos(files: FileStore, archive: Archive, onProgress: ProgressListener): Promise<void> {
  const photoIds = getLiveIds(archive, photoCollection);
  const reportStep = createStepReporter('restorePhotos', photoIds.size, onProgress);
  for (const photoId of photoIds) {
    for (const variant of PHOTO_VARIANTS) {
      const path = getPhotoPath(photoId, variant);
      if (archive.hasEntry(path) && !(await files.hasFile(path)))
        await writePhotoFile(files, photoId, variant, await archive.readEntry(path));
    }
    await reportStep();
  }
}

/**
 * Extracts the photos, then writes every record in one transaction. If the process ends before the
 * commit, the book is unchanged and the next `deleteUnusedFiles` removes the extracted files.
 */
export async function restoreArchive(
  book: Book,
  archive: Archive,
  mode: RestoreMode,
  onProgress: ProgressListener = noop,
): Promise<void> {
  try {
    await runWithFileLock(book.files, async () => {
      await extractPhotos(book.files, archive, onProgress);
      await book.write(async (tx) => {
        if (mode === 'merge') return restoreRecords(tx, archive, 'merge', onProgress);
        const { strategy, needsSafetyCopy } = await planReplace(tx);
        if (needsSafetyCopy) await saveSafetyCopy(book, tx, onProgress);
        await restoreRecords(tx, archive, strategy, onProgress);
        await lastExportState.write(tx, archive.manifest.createdAt);
      });
    });
  } finally {
    // A failed cleanup must not hide the outcome of the restore. It runs again at the next app start.
    await deleteUnusedFiles(book).catch(noop);
  }
}
