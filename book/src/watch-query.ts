import type { Book, CommitEvent } from './book.ts';

interface WatchOptions<Result> {
  load: () => Promise<Result>;
  onResult: (result: Result) => void;
  onError: (error: unknown) => void;
  /** By default, every commit is relevant. */
  isRelevant?: (event: CommitEvent) => boolean;
}

/**
 * Runs `load` now and after each commit. Runs never overlap: commits during a run cause one more run.
 * Returns the function that stops watching.
 */
export function watchQuery<Result>(
  book: Book,
  { load, onResult, onError, isRelevant }: WatchOptions<Result>,
): () => void {
  const state = { isStopped: false, isRunning: false, isStale: false };

  async function loadOnce(): Promise<void> {
    try {
      const result = await load();
      if (!state.isStopped) onResult(result);
    } catch (error) {
      if (!state.isStopped) onError(error);
    }
  }

  async function refresh(): Promise<void> {
    state.isStale = true;
    if (state.isRunning) return;
    state.isRunning = true;
    while (state.isStale && !state.isStopped) {
      state.isStale = false;
      await loadOnce();
    }
    state.isRunning = false;
  }

  const unsubscribe = book.subscribe((event) => {
    if (isRelevant?.(event) ?? true) void refresh();
  });
  void refresh();

  return () => {
    state.isStopped = true;
    unsubscribe();
  };
}
