import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';
import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/connection.ts';
import { removeWebsitePhotos } from '../website/snapshot-photos.ts';
import { getPhotoDirectory, isLivePhoto, publishFileAvailability } from './photo-files.ts';

const QUEUE_NAME = 'photo-deletion';

interface PhotoDeletionJob {
  ownerId: string;
  photoIds: readonly string[];
}

/** Runs in the transaction that stores the tombstones of `photoIds`, under the owner's lock. */
export async function erasePhotos(
  context: ServerContext,
  tx: Transaction,
  ownerId: string,
  photoIds: readonly string[],
): Promise<void> {
  await publishFileAvailability(tx, ownerId, photoIds, { thumbnail: false, original: false });
  await removeWebsitePhotos(tx, ownerId, photoIds);
  await context.jobs.send(QUEUE_NAME, { ownerId, photoIds } satisfies PhotoDeletionJob, { db: fromDrizzle(tx, sql) });
}

/** Keeps the files of a photo that a restore has revived. The lock prevents a revival during the deletion. */
export async function deleteFilesUnlessLive(
  { db, files }: ServerContext,
  ownerId: string,
  photoId: string,
): Promise<void> {
  const directory = getPhotoDirectory(ownerId, photoId);
  try {
    await db.transaction(async (tx) => {
      await lockOwner(tx, ownerId);
      if (!(await isLivePhoto(tx, ownerId, photoId))) await files.deleteDirectory(directory);
    });
  } catch (error) {
    const isAccountDeleted = hasErrorCode(error, 'unauthorized');
    if (!isAccountDeleted) throw error;
    await files.deleteDirectory(directory);
  }
}

export async function startPhotoDeletionWorker(context: ServerContext): Promise<void> {
  const { jobs } = context;
  await jobs.createQueue(QUEUE_NAME, { retryLimit: 15, retryDelay: 5, retryBackoff: true, deleteAfterSeconds: 60 });
  await jobs.work<PhotoDeletionJob>(QUEUE_NAME, { batchSize: 50, pollingIntervalSeconds: 1 }, async (batch) => {
    for (const { data } of batch) {
      for (const photoId of data.photoIds) await deleteFilesUnlessLive(context, data.ownerId, photoId);
    }
  });
}
