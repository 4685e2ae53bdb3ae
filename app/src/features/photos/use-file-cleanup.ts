import { startFileCleanup } from '@regulars/book/files/file-cleanup.ts';
import { useEffect } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useServices } from '../../state/use-services.ts';

/** The first cleanup lists every photo file, which must not delay the first screen. */
const START_DELAY_MS = 2000;

export function useFileCleanup(): void {
  const book = useBook();
  const { crashReporter } = useServices();

  useEffect(() => {
    let stopCleanup: (() => void) | undefined;
    const timer = setTimeout(() => {
      stopCleanup = startFileCleanup(book, (error) => crashReporter.reportError(error, 'background'));
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stopCleanup?.();
    };
  }, [book, crashReporter]);
}
