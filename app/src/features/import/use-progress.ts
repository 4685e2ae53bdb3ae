import type { ProgressListener } from '@regulars/book/import/import-commands.ts';
import { delay } from 'es-toolkit';
import { useState } from 'react';
import { AppState } from 'react-native';

export interface ProgressState {
  label: string;
  /** Undefined until the work first reports its progress. */
  fraction?: number;
}

export type ProgressTracker = <Result>(
  label: string,
  work: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result>;

const MIN_UPDATE_INTERVAL_MS = 200;
const FRAME_MS = 17;

/** Awaited promises run as microtasks, so only a timer lets React commit and the phone draw. */
async function waitForFrame(): Promise<void> {
  // Android suspends timers in the background, which would stall the work inside its transaction.
  if (AppState.currentState !== 'background') await delay(FRAME_MS);
}

/** Tracks long work on the JavaScript thread, pausing it so that each update is drawn. */
export function useProgress(): { progress: ProgressState | null; trackProgress: ProgressTracker } {
  const [progress, setProgress] = useState<ProgressState | null>(null);

  const trackProgress: ProgressTracker = async (label, work) => {
    let updatedAtMs = -Infinity;
    async function reportProgress(fraction: number): Promise<void> {
      if (performance.now() - updatedAtMs < MIN_UPDATE_INTERVAL_MS) return;
      setProgress({ label, fraction });
      await waitForFrame();
      updatedAtMs = performance.now();
    }

    setProgress({ label });
    await waitForFrame();
    return work(reportProgress).finally(() => setProgress(null));
  };

  return { progress, trackProgress };
}
