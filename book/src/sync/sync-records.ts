/** The coordinator of a sync. Calls for one book must not overlap. */
import { hasErrorCode } from '@regulars/core/api/api-error.ts';
import { pullBackupRoute, pullChangesRoute } from '@regulars/core/sync/sync-routes.ts';
import { countPendingChanges } from './pending-changes.ts';
import { pullChanges } from './pull.ts';
import { pushChanges } from './push.ts';
import { beginRun, requireRunState, type SyncOptions, type SyncRun, type SyncTarget } from './sync-run.ts';
import { resetSyncState } from './sync-state.ts';

/** A round can log new changes: corrected stamps, and the cascade of a pulled deletion. */
const MAX_ROUND_COUNT = 3;

/** Runs `work`, and once more from a reset state if the server was restored from a backup. */
async function runWithRecovery<Result>(
  target: SyncTarget,
  options: SyncOptions,
  work: (run: SyncRun) => Promise<Result>,
): Promise<Result> {
  const run = await beginRun(target, options);
  try {
    return await work(run);
  } catch (error) {
    if (!hasErrorCode(error, 'conflict')) throw error;
    await target.book.write(async (tx) => {
      await requireRunState(tx, run);
      await resetSyncState(tx);
    });
    return work(await beginRun(target, options));
  }
}

/** Pushes and pulls until the book and the cloud copy agree, except for the refused changes. */
export function syncRecords(target: SyncTarget, options: SyncOptions = {}): Promise<{ refusedCount: number }> {
  return runWithRecovery(target, options, async (run) => {
    for (let roundCount = 1; ; roundCount += 1) {
      const refusedCount = await pushChanges(run);
      await pullChanges(run, pullChangesRoute);
      const isComplete = (await countPendingChanges(run.book)) <= refusedCount;
      if (isComplete || roundCount === MAX_ROUND_COUNT) return { refusedCount };
    }
  });
}

/** Merges the cloud copy into the book and uploads nothing. It needs no tier. */
export function restoreFromCloud(target: SyncTarget, options: SyncOptions = {}): Promise<{ hasCloudCopy: boolean }> {
  return runWithRecovery(target, options, async (run) => {
    await pullChanges(run, pullBackupRoute);
    const { commitTokens } = await requireRunState(run.book, run);
    return { hasCloudCopy: commitTokens.length > 0 };
  });
}
