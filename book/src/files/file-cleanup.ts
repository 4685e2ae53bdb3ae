import { difference, noop } from 'es-toolkit';
import {
  OUTGOING_DIRECTORY,
  outgoingArchiveState,
  SAFETY_COPY_DIRECTORY,
  safetyCopiesState,
} from '../archive/archive-state.ts';
import type { Book } from '../book.ts';
import { getPhotoPaths, PHOTO_DIRECTORY } from '../photos/photo-paths.ts';
import { listPhotoIds } from '../photos/photo-queries.ts';
import { photoCollection } from '../photos/tables.ts';
import { watchQuery } from '../watch-query.ts';
import { runWithFileLock } from './file-lock.ts';
import { pruneDirectory } from './prune-directory.ts';

/** Deletes every file that no row refers to, including those left by an interrupted write. */
export function deleteUnusedFiles(book: Book): Promise<void> {
  return runWithFileLock(book.files, async () => {
    const photoIds = await listPhotoIds(book, { deleted: false });
    await pruneDirectory(book.files, PHOTO_DIRECTORY, photoIds.flatMap(getPhotoPaths));

    const safetyCopyPaths = (await safetyCopiesState.read(book)).map(({ path }) => path);
    await pruneDirectory(book.files, SAFETY_COPY_DIRECTORY, safetyCopyPaths);

    const outgoingArchive = await outgoingArchiveState.read(book);
    const isRetained = outgoingArchive && outgoingArchive.expiresAt > book.clock.now().toISOString();
    await pruneDirectory(book.files, OUTGOING_DIRECTORY, isRetained ? [outgoingArchive.path] : []);
  });
}

/** Deletes the files of the tombstones that are not in `handledIds`. Returns the ids of all tombstones. */
function deleteTombstoneFiles(book: Book, handledIds: readonly string[]): Promise<string[]> {
  return runWithFileLock(book.files, async () => {
    const deletedIds = await listPhotoIds(book, { deleted: true });
    for (const path of difference(deletedIds, handledIds).flatMap(getPhotoPaths)) await book.files.deleteFile(path);
    return deletedIds;
  });
}

/**
 * Scans for unused files once, then deletes a photo's files after any commit that deletes it.
 * Returns the function that stops it.
 */
export function startFileCleanup(book: Book, onError: (error: unknown) => void): () => void {
  let handledIds: string[] | undefined;

  async function cleanUpFiles(): Promise<void> {
    if (handledIds) {
      handledIds = await deleteTombstoneFiles(book, handledIds);
      return;
    }
    const deletedIds = await listPhotoIds(book, { deleted: true });
    await deleteUnusedFiles(book);
    handledIds = deletedIds;
  }

  return watchQuery(book, {
    load: cleanUpFiles,
    onResult: noop,
    onError,
    isRelevant: ({ changedCollections }) => changedCollections.has(photoCollection.name),
  });
}
