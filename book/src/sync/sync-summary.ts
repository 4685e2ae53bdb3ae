import type { Instant } from '@regulars/core/time/local-time.ts';
import type { BookReader } from '../store/database.ts';
import { countPendingChanges } from './pending-changes.ts';
import { listPhotoIdsNotInCloud } from './photo-uploads.ts';
import { countQuarantinedRecords } from './quarantine.ts';
import { photosOnMobileDataState, syncState } from './sync-state.ts';

export interface SyncSummary {
  lastSyncedAt: Instant | null;
  pendingChanges: number;
  /** Photos whose original is not in the cloud. It may be waiting on another device. */
  pendingPhotoCount: number;
  quarantinedCount: number;
  usesMobileDataForPhotos: boolean;
}

export async function getSyncSummary(reader: BookReader): Promise<SyncSummary> {
  const [state, pendingChanges, pendingPhotoIds, quarantinedCount, usesMobileDataForPhotos] = await Promise.all([
    syncState.read(reader),
    countPendingChanges(reader),
    listPhotoIdsNotInCloud(reader, 'original'),
    countQuarantinedRecords(reader),
    photosOnMobileDataState.read(reader),
  ]);
  const lastSyncedAt = state?.lastSyncedAt ?? null;
  return {
    lastSyncedAt,
    pendingChanges,
    pendingPhotoCount: pendingPhotoIds.length,
    quarantinedCount,
    usesMobileDataForPhotos,
  };
}
