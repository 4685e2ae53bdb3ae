import { noop } from 'es-toolkit';
import { use, useEffect } from 'react';
import { createObservable } from '../../state/observable.ts';
import { runWhileFocused, ScreenFocusContext } from '../../state/screen-focus.ts';

/** What the focused screen has at its bottom edge: a tab bar or home indicator, and its main action. */
export const toastAnchor = createObservable({ bottomInset: 0, mainActionHeight: 0 });

export function useToastAnchor(bottomInset: number, mainActionHeight: number): void {
  const focus = use(ScreenFocusContext);
  useEffect(
    () =>
      runWhileFocused(focus, () => {
        toastAnchor.setValue({ bottomInset, mainActionHeight });
        return noop;
      }),
    [focus, bottomInset, mainActionHeight],
  );
}
