import type { BookTransaction } from '@regulars/book/store/transaction.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { useRef, useState } from 'react';
import { useFeedback } from '../ui/feedback/feedback.ts';
import { useBook } from './BookProvider.tsx';
import { useServices } from './use-services.ts';

export const DOUBLE_TAP_INTERVAL_MS = 300;

const UNEXPECTED_ERROR_MESSAGE = 'That didn’t work. Check that your phone has free space, then try again.';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isPending: boolean;
}

/** Wraps the handler of a tap. Taps are ignored while it runs, and a failure is shown in a toast. */
export function useAction<Args extends unknown[]>(handler: (...args: Args) => Promise<unknown>): Action<Args> {
  const { crashReporter } = useServices();
  const { showToast } = useFeedback();
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runExclusively(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await handler(...args);
    } catch (error) {
      if (!(error instanceof UserError)) crashReporter.reportError(error, 'action');
      showToast(error instanceof UserError ? error.message : UNEXPECTED_ERROR_MESSAGE);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runExclusively(args), isPending };
}

/** A `useAction` whose handler is one transaction on the book. */
export function useBookAction<Args extends unknown[]>(
  command: (tx: BookTransaction, ...args: Args) => Promise<unknown>,
): Action<Args> {
  const book = useBook();
  return useAction((...args: Args) => book.write((tx) => command(tx, ...args)));
}
