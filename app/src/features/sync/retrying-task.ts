const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

interface RetryingTask {
  /** Runs the task after `delayMs`, unless a shorter delay is already scheduled or the task is backing off. */
  schedule(delayMs: number): void;
  /** Ends any back-off, so that `schedule` takes effect again. */
  resetBackoff(): void;
}

/** Exponential, with jitter so that phones do not all return at once after an outage. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1)) * (1 - Math.random() / 4);
}

/** Runs never overlap, a run that rejects is retried with back-off, and none starts once `signal` is aborted. */
export function createRetryingTask(work: () => Promise<void>, signal: AbortSignal): RetryingTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scheduledDelayMs = Infinity;
  let failureCount = 0;
  let isRunning = false;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function startTimer(): void {
    clearTimeout(timer);
    if (signal.aborted || isRunning || scheduledDelayMs === Infinity) return;
    timer = setTimeout(() => void runOnce(), scheduledDelayMs);
  }

  async function runOnce(): Promise<void> {
    isRunning = true;
    scheduledDelayMs = Infinity;
    try {
      await work();
      failureCount = 0;
    } catch {
      failureCount += 1;
      scheduledDelayMs = getRetryDelayMs(failureCount);
    }
    isRunning = false;
    startTimer();
  }

  return {
    schedule(delayMs) {
      const isBackingOff = failureCount > 0 && !isRunning;
      if (isBackingOff || delayMs >= scheduledDelayMs) return;
      scheduledDelayMs = delayMs;
      startTimer();
    },
    resetBackoff() {
      failureCount = 0;
    },
  };
}
