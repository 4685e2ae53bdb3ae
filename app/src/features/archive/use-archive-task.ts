import { usePreventRemove } from '@react-navigation/native';
import type { ArchiveProgress, ProgressListener } from '@regulars/book/archive/archive-progress.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { delay } from 'es-toolkit';
import { useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useFeedback } from '../../ui/feedback/feedback.ts';

const RENDER_INTERVAL_MS = 150;

export interface ArchiveTask {
  /** Null while no task runs. */
  progress: ArchiveProgress | null;
  runTask: <Result>(
    firstPhase: ArchiveProgress['phase'],
    work: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result>;
  /** Makes the running task reject at its next step. */
  cancelTask: () => void;
}

/** Tracks one export or restore at a time, and keeps the screen open until it ends. */
export function useArchiveTask(): ArchiveTask {
  const { showToast } = useFeedback();
  const [progress, setProgress] = useState<ArchiveProgress | null>(null);
  const isCancelledRef = useRef(false);
  const renderedAtMsRef = useRef(0);
  usePreventRemove(progress !== null, () => showToast('Wait for this to finish, or tap Stop.'));

  async function renderProgress(nextProgress: ArchiveProgress): Promise<void> {
    // Android suspends timers in the background, which would stall the task.
    if (AppState.currentState === 'background') return;
    if (performance.now() - renderedAtMsRef.current < RENDER_INTERVAL_MS) return;
    setProgress(nextProgress);
    // File reads on the phone are synchronous, so nothing renders unless the task yields to the event loop.
    await delay(0);
    renderedAtMsRef.current = performance.now();
  }

  /** Throws synchronously, so it also stops work that does not await its listener. */
  function reportProgress(nextProgress: ArchiveProgress): Promise<void> {
    if (isCancelledRef.current) throw new UserError('Stopped. Your book is unchanged.');
    return renderProgress(nextProgress);
  }

  return {
    progress,
    runTask(firstPhase, work) {
      isCancelledRef.current = false;
      setProgress({ phase: firstPhase, fraction: 0 });
      return work(reportProgress).finally(() => setProgress(null));
    },
    cancelTask() {
      isCancelledRef.current = true;
    },
  };
}
