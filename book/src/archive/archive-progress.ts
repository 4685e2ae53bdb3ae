export type ArchivePhase =
  'downloadPhotos' | 'exportRecords' | 'exportPhotos' | 'verify' | 'restorePhotos' | 'restoreRecords';

export interface ArchiveProgress {
  phase: ArchivePhase;
  /** From 0 to 1 within the phase. */
  fraction: number;
}

/** The work waits for a returned promise, which lets the listener yield to rendering. A rejection aborts the work. */
export type ProgressListener = (progress: ArchiveProgress) => void | Promise<void>;

/** Returns the function to call after each of the `stepCount` steps of a phase. */
export function createStepReporter(
  phase: ArchivePhase,
  stepCount: number,
  onProgress: ProgressListener,
): () => Promise<void> {
  let completedCount = 0;
  return async () => {
    completedCount += 1;
    await onProgress({ phase, fraction: Math.min(1, completedCount / stepCount) });
  };
}
