import { createContext, use } from 'react';
import { createObservable, type Observable } from './observable.ts';
import { useObservable } from './use-services.ts';

/**
 * False inside a screen that is mounted but covered. It is an observable, so that covering a screen
 * does not render it again while the next one opens.
 */
export const ScreenFocusContext = createContext<Observable<boolean>>(createObservable(true));

/** Renders the caller again on every change of focus. An effect avoids that with `runWhileFocused`. */
export function useIsScreenFocused(): boolean {
  return useObservable(use(ScreenFocusContext));
}

/**
 * Calls `startEffect` whenever the screen has or gains focus, and the function that it returned when
 * the screen loses focus. Returns the function that ends both.
 */
export function runWhileFocused(focus: Observable<boolean>, startEffect: () => () => void): () => void {
  let stopEffect: (() => void) | undefined;

  function applyFocus(): void {
    stopEffect?.();
    stopEffect = focus.getValue() ? startEffect() : undefined;
  }

  const unsubscribe = focus.subscribe(applyFocus);
  applyFocus();
  return () => {
    unsubscribe();
    stopEffect?.();
  };
}
