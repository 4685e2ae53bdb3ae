import { downloadPhotoFiles, listPendingDownloads } from '@regulars/book/sync/photo-downloads.ts';
import { listPendingUploads, uploadPhotoFiles, type TransferOptions } from '@regulars/book/sync/photo-uploads.ts';
import type { SyncProgress } from '@regulars/book/sync/sync-run.ts';
import { photosOnMobileDataState } from '@regulars/book/sync/sync-state.ts';
import { partition } from 'es-toolkit';
import { getSyncTarget, type SyncDependencies, type SyncService } from './sync-service.ts';
import { classifyError } from './sync-status.ts';

/** Transfers the photo files that the network allows. Thumbnails download on any network. */
export async function transferPhotos(
  dependencies: SyncDependencies,
  service: SyncService,
  signal: AbortSignal,
): Promise<void> {
  const { book, network, crashReporter } = dependencies;
  const target = getSyncTarget(dependencies);

  function createOptions(direction: SyncProgress['direction']): TransferOptions {
    return {
      async canContinue({ variant }) {
        if (signal.aborted) return false;
        const isThumbnailDownload = direction === 'download' && variant === 'thumbnail';
        return isThumbnailDownload || network.getValue() === 'wifi' || photosOnMobileDataState.read(book);
      },
      onProgress: (fraction) => service.updateStatus({ photoProgress: { direction, fraction } }),
    };
  }

  async function uploadPendingFiles(): Promise<void> {
    const files = await listPendingUploads(book);
    const { uploadedCount, refusedCount } = await uploadPhotoFiles(target, files, createOptions('upload'));
    if (refusedCount > service.status.getValue().refusedFileCount) {
      crashReporter.reportError(new Error(`The server refused ${refusedCount} photo files`), 'sync');
    }
    service.updateStatus({ refusedFileCount: refusedCount });
    // Only the change feed marks a file as uploaded, so that a server restore cannot go unnoticed.
    if (uploadedCount > 0) await service.syncNow();
  }

  try {
    const [thumbnails, originals] = partition(await listPendingDownloads(book), (file) => file.variant === 'thumbnail');
    await downloadPhotoFiles(target, thumbnails, createOptions('download'));
    if (service.status.getValue().problem !== 'paused') await uploadPendingFiles();
    await downloadPhotoFiles(target, originals, createOptions('download'));
  } catch (error) {
    if (classifyError(error) === 'failed') crashReporter.reportError(error, 'sync');
    throw error;
  } finally {
    service.updateStatus({ photoProgress: null });
  }
}
