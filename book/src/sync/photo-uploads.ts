import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import {
  getPhotoUrlPath,
  PHOTO_CONTENT_TYPE,
  PHOTO_VARIANTS,
  type PhotoVariant,
} from '@regulars/core/sync/photo-files.ts';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Book } from '../book.ts';
import { getPhotoPath } from '../photos/photo-paths.ts';
import { photos } from '../photos/tables.ts';
import type { BookReader } from '../store/database.ts';
import { beginRun, requireRunState, type SyncTarget } from './sync-run.ts';
import { cloudPhotoFiles } from './tables.ts';

export interface PhotoFile {
  photoId: string;
  variant: PhotoVariant;
}

export interface TransferOptions {
  /** Checked before each file. The transfer ends when it returns false. */
  canContinue?: (file: PhotoFile) => Promise<boolean>;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Returns the live photos of which the server lacks `variant`, newest first. */
export async function listPhotoIdsNotInCloud({ db }: BookReader, variant: PhotoVariant): Promise<string[]> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .leftJoin(cloudPhotoFiles, and(eq(cloudPhotoFiles.photoId, photos.id), eq(cloudPhotoFiles.variant, variant)))
    .where(and(eq(photos.deleted, false), isNull(cloudPhotoFiles.photoId)))
    .orderBy(desc(photos.takenAt));
  return rows.map(({ id }) => id);
}

/** Returns the files that this device has and the server lacked at the last pull, thumbnails first. */
export async function listPendingUploads(book: Book): Promise<PhotoFile[]> {
  const files: PhotoFile[] = [];
  for (const variant of PHOTO_VARIANTS) {
    for (const photoId of await listPhotoIdsNotInCloud(book, variant)) {
      if (await book.files.hasFile(getPhotoPath(photoId, variant))) files.push({ photoId, variant });
    }
  }
  return files;
}

/** The photos' records must have been pushed. A file that the server refuses does not block the others. */
export async function uploadPhotoFiles(
  target: SyncTarget,
  files: readonly PhotoFile[],
  { canContinue, onProgress }: TransferOptions = {},
): Promise<{ uploadedCount: number; refusedCount: number }> {
  const { book, api, ownerId } = target;
  const run = await beginRun(target);
  const result = { uploadedCount: 0, refusedCount: 0 };

  for (const [index, file] of files.entries()) {
    if (canContinue && !(await canContinue(file))) break;
    onProgress?.(index / files.length);
    const path = getPhotoPath(file.photoId, file.variant);
    if (!(await book.files.hasFile(path))) continue;
    const bytes = await book.files.readFile(path);
    await requireRunState(book, run);
    try {
      await api.uploadFile(getPhotoUrlPath(ownerId, file.photoId, file.variant), bytes, PHOTO_CONTENT_TYPE);
      result.uploadedCount += 1;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_request', 'payload_too_large')) result.refusedCount += 1;
      // `not_found` means that the photo was deleted on another device, or added after the last push.
      else if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
  return result;
}
