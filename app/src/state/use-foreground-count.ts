import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Increases each time the app returns to the foreground. Use it as an effect dependency. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setForegroundCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
  return foregroundCount;
}
