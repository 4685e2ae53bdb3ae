import type { BookReader } from '@regulars/book/store/database.ts';
import { getSyncSummary, type SyncSummary } from '@regulars/book/sync/sync-summary.ts';
import type { Confirmation } from '../../ui/feedback/feedback.ts';

function describeBackup({ lastSyncedAt, pendingChanges, pendingPhotoCount }: SyncSummary): string {
  if (lastSyncedAt === null) return 'This book has no cloud backup. Unless you exported it, it’s gone for good.';
  if (pendingChanges + pendingPhotoCount > 0) {
    return 'Some changes or photos aren’t in the cloud yet. Unless you exported them, they’re gone for good.';
  }
  return 'Your cloud backup is up to date, and stays with its account.';
}

export async function createClearBookConfirmation(reader: BookReader): Promise<Confirmation> {
  return {
    title: 'Remove the book from this phone?',
    message: `Clients, visits, photos and notes are erased here. ${describeBackup(await getSyncSummary(reader))}`,
    confirmLabel: 'Remove the book',
    isDestructive: true,
  };
}
