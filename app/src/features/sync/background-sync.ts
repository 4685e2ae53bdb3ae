import { photoCollection } from '@regulars/book/photos/tables.ts';
import { PHOTO_FILES_COLLECTION } from '@regulars/core/sync/photo-files.ts';
import { transferPhotos } from './photo-transfers.ts';
import { createRetryingTask } from './retrying-task.ts';
import type { SyncDependencies, SyncService } from './sync-service.ts';

const CHANGE_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 30_000;

/**
 * Syncs now, soon after each change and at intervals. Photo files have a task of their own, so that
 * they never delay an edit. With `isPaused`, it only downloads the photos of a restore.
 * Returns the function that stops both tasks.
 */
export function startBackgroundSync(
  dependencies: SyncDependencies,
  service: SyncService,
  { isPaused = false } = {},
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let hasPhotoChanges = true;

  const photoTask = createRetryingTask(() => transferPhotos(dependencies, service, signal), signal);
  const recordTask = createRetryingTask(service.syncNow, signal);

  function scheduleSync(delayMs: number): void {
    if (!isPaused) recordTask.schedule(delayMs);
  }

  const unsubscribeFromBook = dependencies.book.subscribe(({ hasLoggedChanges, changedCollections }) => {
    if (hasLoggedChanges) scheduleSync(CHANGE_DELAY_MS);
    hasPhotoChanges ||= changedCollections.has(photoCollection.name) || changedCollections.has(PHOTO_FILES_COLLECTION);
  });
  // This also follows a sync or a restore that the owner started.
  const unsubscribeFromPulls = service.completedPullCount.subscribe(() => {
    if (service.status.getValue().problem === null) recordTask.resetBackoff();
    scheduleSync(POLL_INTERVAL_MS);
    if (hasPhotoChanges) photoTask.schedule(0);
    hasPhotoChanges = false;
  });
  scheduleSync(0);

  return () => {
    unsubscribeFromBook();
    unsubscribeFromPulls();
    controller.abort();
  };
}
