import { SyncCancelledError, type SyncProgress } from '@regulars/book/sync/sync-run.ts';
import { hasErrorCode } from '@regulars/core/api/api-error.ts';

type SyncProblem = 'paused' | 'unreachable' | 'failed';

export interface SyncStatus {
  /** Why the latest sync failed, or null if it succeeded. */
  problem: SyncProblem | null;
  recordProgress: SyncProgress | null;
  photoProgress: SyncProgress | null;
  refusedChangeCount: number;
  refusedFileCount: number;
}

export type StatusUpdater = (changes: Partial<SyncStatus>) => void;

export const INITIAL_STATUS: SyncStatus = {
  problem: null,
  recordProgress: null,
  photoProgress: null,
  refusedChangeCount: 0,
  refusedFileCount: 0,
};

/** Returns null if the owner signed out during the sync. Only `failed` is unexpected. */
export function classifyError(error: unknown): SyncProblem | null {
  if (error instanceof SyncCancelledError || hasErrorCode(error, 'unauthorized')) return null;
  if (hasErrorCode(error, 'plan_required', 'forbidden')) return 'paused';
  return hasErrorCode(error, 'unreachable', 'timeout', 'unavailable', 'not_configured') ? 'unreachable' : 'failed';
}
