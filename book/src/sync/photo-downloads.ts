import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { getPhotoUrlPath } from '@regulars/core/sync/photo-files.ts';
import { desc, eq } from 'drizzle-orm';
import type { Book } from '../book.ts';
import { savePhotoFile } from '../photos/photo-files.ts';
import { getPhotoPath, PHOTO_DIRECTORY } from '../photos/photo-paths.ts';
import { listPhotoIds } from '../photos/photo-queries.ts';
import { photos } from '../photos/tables.ts';
import type { PhotoFile, TransferOptions } from './photo-uploads.ts';
import type { SyncTarget } from './sync-run.ts';
import { cloudPhotoFiles } from './tables.ts';

async function listLocalPaths({ files }: Book): Promise<Set<string>> {
  return new Set((await files.listFiles(PHOTO_DIRECTORY)).map((name) => `${PHOTO_DIRECTORY}/${name}`));
}

/** Returns those of `photoIds` whose original is not on this device. `all` stands for every live photo. */
export async function listPhotoIdsWithoutOriginal(
  book: Book,
  photoIds: readonly string[] | 'all' = 'all',
): Promise<string[]> {
  const missingIds: string[] = [];
  for (const photoId of photoIds === 'all' ? await listPhotoIds(book, { deleted: false }) : photoIds) {
    if (!(await book.files.hasFile(getPhotoPath(photoId, 'original')))) missingIds.push(photoId);
  }
  return missingIds;
}

/** Returns the files that the server has and this device lacks: thumbnails first, and newest first. */
export async function listPendingDownloads(book: Book): Promise<PhotoFile[]> {
  const localPaths = await listLocalPaths(book);
  const cloudFiles = await book.db
    .select({ photoId: cloudPhotoFiles.photoId, variant: cloudPhotoFiles.variant })
    .from(cloudPhotoFiles)
    .innerJoin(photos, eq(photos.id, cloudPhotoFiles.photoId))
    .where(eq(photos.deleted, false))
    .orderBy(desc(eq(cloudPhotoFiles.variant, 'thumbnail')), desc(photos.takenAt));
  return cloudFiles.filter(({ photoId, variant }) => !localPaths.has(getPhotoPath(photoId, variant)));
}

/** Skips the files that the server does not have. It needs no tier. */
export async function downloadPhotoFiles(
  { book, api, ownerId }: SyncTarget,
  files: readonly PhotoFile[],
  { canContinue, onProgress }: TransferOptions = {},
): Promise<void> {
  for (const [index, file] of files.entries()) {
    if (canContinue && !(await canContinue(file))) break;
    onProgress?.(index / files.length);
    const { photoId, variant } = file;
    if (await book.files.hasFile(getPhotoPath(photoId, variant))) continue;
    try {
      await savePhotoFile(book, photoId, variant, await api.downloadFile(getPhotoUrlPath(ownerId, photoId, variant)));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
}
