import { useCallback, useState } from 'react';

/** Returns a function that passes an asynchronous error to the nearest error boundary. */
export function useRethrow(): (error: unknown) => void {
  const [, setState] = useState();
  return useCallback((error) => {
    setState(() => {
      throw error;
    });
  }, []);
}
