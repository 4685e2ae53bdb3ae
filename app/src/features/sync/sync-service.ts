import type { Book } from '@regulars/book/book.ts';
import { downloadPhotoFiles, listPhotoIdsWithoutOriginal } from '@regulars/book/sync/photo-downloads.ts';
import { listPendingUploads, uploadPhotoFiles, type TransferOptions } from '@regulars/book/sync/photo-uploads.ts';
import { restoreFromCloud, syncRecords } from '@regulars/book/sync/sync-records.ts';
import { SyncCancelledError, type SyncOptions, type SyncTarget } from '@regulars/book/sync/sync-run.ts';
import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { PHOTO_VARIANTS } from '@regulars/core/sync/photo-files.ts';
import { MAX_PAGE_SIZE } from '@regulars/core/sync/sync-routes.ts';
import { Mutex } from 'es-toolkit';
import type { Services } from '../../services.ts';
import { createObservable, type Observable } from '../../state/observable.ts';
import { classifyError, INITIAL_STATUS, type StatusUpdater, type SyncStatus } from './sync-status.ts';

/** The page size after a timeout, so that a slow connection still makes progress. */
const REDUCED_PAGE_SIZE = 100;

export type SyncDependencies = Pick<Services, 'api' | 'session' | 'network' | 'crashReporter'> & { book: Book };

export interface SyncService {
  status: Observable<SyncStatus>;
  updateStatus: StatusUpdater;
  /** Increases with each successful sync or restore. */
  completedPullCount: Observable<number>;
  /** Pushes and pulls all records, after any sync in progress. */
  syncNow: () => Promise<void>;
  /** Pulls all records. It needs no tier. */
  restoreFromCloud: () => Promise<{ hasCloudCopy: boolean }>;
  /** Syncs, then uploads the files of these photos that the server lacks, on any network. */
  uploadPhotos: (photoIds: readonly string[], onProgress?: TransferOptions['onProgress']) => Promise<void>;
  /** Downloads missing originals on any network and any plan. Resolves to the ids that are still missing. */
  downloadOriginals: (
    photoIds: readonly string[] | 'all',
    onProgress?: TransferOptions['onProgress'],
  ) => Promise<string[]>;
}

export function getSyncTarget({ book, api, session }: SyncDependencies): SyncTarget {
  const ownerId = session.getValue()?.ownerId;
  if (ownerId === undefined) throw new SyncCancelledError();
  return { book, api, ownerId };
}

export function createSyncService(dependencies: SyncDependencies): SyncService {
  const { book, crashReporter } = dependencies;
  const status = createObservable(INITIAL_STATUS);
  const updateStatus: StatusUpdater = (changes) => status.setValue({ ...status.getValue(), ...changes });
  const completedPullCount = createObservable(0);
  const mutex = new Mutex();
  let pageSize = MAX_PAGE_SIZE;

  async function runExclusively<Result>(
    work: (target: SyncTarget, options: SyncOptions) => Promise<Result>,
  ): Promise<Result> {
    await mutex.acquire();
    try {
      const result = await work(getSyncTarget(dependencies), {
        pageSize,
        onProgress: (recordProgress) => updateStatus({ recordProgress }),
      });
      pageSize = MAX_PAGE_SIZE;
      completedPullCount.setValue(completedPullCount.getValue() + 1);
      return result;
    } catch (error) {
      if (hasErrorCode(error, 'timeout')) pageSize = REDUCED_PAGE_SIZE;
      throw error;
    } finally {
      updateStatus({ recordProgress: null });
      mutex.release();
    }
  }

  async function syncAndReport(target: SyncTarget, options: SyncOptions): Promise<void> {
    try {
      const { refusedCount } = await syncRecords(target, options);
      if (refusedCount > status.getValue().refusedChangeCount) {
        crashReporter.reportError(new Error(`The server refused ${refusedCount} changes`), 'sync');
      }
      updateStatus({ problem: null, refusedChangeCount: refusedCount });
    } catch (error) {
      const problem = classifyError(error);
      if (problem === 'failed') crashReporter.reportError(error, 'sync');
      updateStatus({ problem });
      throw error;
    }
  }

  return {
    status,
    updateStatus,
    completedPullCount,
    syncNow: () => runExclusively(syncAndReport),
    restoreFromCloud: () => runExclusively(restoreFromCloud),
    async uploadPhotos(photoIds, onProgress) {
      await runExclusively(syncAndReport);
      const files = (await listPendingUploads(book)).filter(({ photoId }) => photoIds.includes(photoId));
      const { uploadedCount } = await uploadPhotoFiles(getSyncTarget(dependencies), files, { onProgress });
      if (uploadedCount > 0) await runExclusively(syncAndReport);
    },
    async downloadOriginals(photoIds, onProgress) {
      const missingIds = await listPhotoIdsWithoutOriginal(book, photoIds);
      const files = missingIds.flatMap((photoId) => PHOTO_VARIANTS.map((variant) => ({ photoId, variant })));
      try {
        await downloadPhotoFiles(getSyncTarget(dependencies), files, { onProgress });
      } catch (error) {
        if (classifyError(error) === 'failed') throw error;
      }
      return listPhotoIdsWithoutOriginal(book, missingIds);
    },
  };
}
