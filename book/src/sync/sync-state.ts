import { PHOTO_FILES_COLLECTION } from '@regulars/core/sync/photo-files.ts';
import type { Instant } from '@regulars/core/time/local-time.ts';
import { COLLECTIONS } from '../collections.ts';
import { logAllRecords } from '../store/change-log.ts';
import { defineLocalState } from '../store/local-state.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { resumeInvariants } from './deferred-invariants.ts';
import { cloudPhotoFiles, quarantinedRecords } from './tables.ts';

export interface SyncState {
  /** Changes with every reset, which invalidates the runs in progress. */
  generationId: string;
  ownerId: string;
  cursor?: string;
  /** Tokens of commits that this device has seen and that no later request has presented yet. */
  commitTokens: string[];
  lastSyncedAt: Instant | null;
}

export const syncState = defineLocalState<SyncState | null>('syncState', null);

/** Whether this device transfers full-size photos without Wi-Fi. */
export const photosOnMobileDataState = defineLocalState('photosOnMobileData', false);

/** Forgets everything about the cloud copy. The next sync uploads the whole book and pulls from the start. */
export async function resetSyncState(tx: BookTransaction): Promise<void> {
  await syncState.write(tx, null);
  await tx.db.delete(cloudPhotoFiles);
  tx.changedCollections.add(PHOTO_FILES_COLLECTION);
  await tx.db.delete(quarantinedRecords);
  await resumeInvariants(tx);
  for (const collection of COLLECTIONS) await logAllRecords(tx.db, collection, tx.createStamp());
}
