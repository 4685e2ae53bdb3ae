import type { Book } from '../book.ts';
import { runWithFileLock } from '../files/file-lock.ts';
import type { FileStore } from '../files/file-store.ts';
import { getPhotoPath, type PhotoVariant } from './photo-paths.ts';
import { findPhoto } from './photo-queries.ts';

type PhotoFileListener = (photoId: string) => void;

const listenersByStore = new WeakMap<FileStore, Set<PhotoFileListener>>();

/** Calls `listener` after a photo's file is written. Returns the function that unsubscribes it. */
export function subscribeToPhotoFiles(files: FileStore, listener: PhotoFileListener): () => void {
  const listeners = listenersByStore.get(files) ?? new Set();
  listenersByStore.set(files, listeners.add(listener));
  return () => listeners.delete(listener);
}

/** Writes through a temporary file, so a photo file that exists is complete. The caller holds the file lock. */
export async function writePhotoFile(
  files: FileStore,
  photoId: string,
  variant: PhotoVariant,
  bytes: Uint8Array,
): Promise<void> {
  const path = getPhotoPath(photoId, variant);
  const temporaryPath = `${path}.tmp`;
  await files.writeFile(temporaryPath, bytes);
  await files.moveFile(temporaryPath, path);
  for (const listener of listenersByStore.get(files) ?? []) listener(photoId);
}

/** Stores a downloaded file, unless its photo was deleted during the download. */
export function savePhotoFile(book: Book, photoId: string, variant: PhotoVariant, bytes: Uint8Array): Promise<void> {
  return runWithFileLock(book.files, async () => {
    if (await findPhoto(book, photoId)) await writePhotoFile(book.files, photoId, variant, bytes);
  });
}

/** Returns the URI of `variant`, or of the thumbnail while the original is absent, or `null` if both are. */
export async function findPhotoUri(files: FileStore, photoId: string, variant: PhotoVariant): Promise<string | null> {
  const path = getPhotoPath(photoId, variant);
  if (await files.hasFile(path)) return files.getUri(path);
  return variant === 'original' ? findPhotoUri(files, photoId, 'thumbnail') : null;
}
