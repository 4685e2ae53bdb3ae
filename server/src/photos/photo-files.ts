import { PHOTO_FILES_COLLECTION, type PhotoVariant } from '@regulars/core/sync/photo-files.ts';
import { isTombstone } from '@regulars/core/sync/record.ts';
import { createNextStamp, SYSTEM_NODE_ID } from '@regulars/core/sync/stamp.ts';
import { isEqual } from 'es-toolkit';
import type { ServerContext } from '../context.ts';
import type { Database, Transaction } from '../database/connection.ts';
import { getOwnerDirectory } from '../files/file-store.ts';
import { commitRecords, createWrite, findRecord, loadRecords } from '../sync/record-storage.ts';

/** Every file of a photo is in this directory, which is deleted with the photo. */
export function getPhotoDirectory(ownerId: string, photoId: string): string {
  return `${getOwnerDirectory(ownerId)}/photos/${photoId}`;
}

export function getPhotoFilePath(ownerId: string, photoId: string, variant: PhotoVariant): string {
  return `${getPhotoDirectory(ownerId, photoId)}/${variant}.jpg`;
}

export async function isLivePhoto(db: Database, ownerId: string, photoId: string): Promise<boolean> {
  const record = await findRecord(db, ownerId, 'photos', photoId);
  return record !== undefined && !isTombstone(record);
}

/** Resolves to `undefined` if the photo is unknown or deleted, or if its file has not been uploaded. */
export async function readPhotoFile(
  { db, files }: ServerContext,
  ownerId: string,
  photoId: string,
  variant: PhotoVariant,
): Promise<Buffer | undefined> {
  if (!(await isLivePhoto(db, ownerId, photoId))) return undefined;
  return files.readFile(getPhotoFilePath(ownerId, photoId, variant));
}

/** Tells the owner's phones, through the change feed, which files the server has. `tx` must hold the owner's lock. */
export async function publishFileAvailability(
  tx: Transaction,
  ownerId: string,
  photoIds: readonly string[],
  availability: Partial<Record<PhotoVariant, boolean>>,
): Promise<void> {
  const storedRecords = await loadRecords(tx, ownerId, PHOTO_FILES_COLLECTION, photoIds);
  // These records have one writer and are never merged, so the stamp is constant.
  const stamp = createNextStamp(null, 0, SYSTEM_NODE_ID);
  const writes = photoIds.flatMap((id) => {
    const previousFields = { thumbnail: false, original: false, ...storedRecords.get(id)?.record.fields };
    const fields = { ...previousFields, ...availability };
    return isEqual(fields, previousFields)
      ? []
      : createWrite(PHOTO_FILES_COLLECTION, { id, stamp, fieldStamps: {}, fields });
  });
  await commitRecords(tx, ownerId, writes);
}
