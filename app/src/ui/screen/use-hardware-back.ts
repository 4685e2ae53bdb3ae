import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { runWhileFocused, ScreenFocusContext } from '../../state/screen-focus.ts';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const focus = use(ScreenFocusContext);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    return runWhileFocused(focus, () => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => subscription.remove();
    });
  }, [isEnabled, focus]);
}
