import { toLocalDateTime, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './use-services.ts';

const POLL_INTERVAL_MS = 10_000;

/** Timers do not run in the background, so the time is also read when the app state changes. */
function subscribeToTime(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the wall-clock time in `timezone`, and renders again when the minute changes. */
export function useLocalNow(timezone: string): LocalDateTime {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => toLocalDateTime(clock.now(), timezone));
}
