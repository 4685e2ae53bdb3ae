import { useReturnNotifications } from './features/notifications/use-return-notifications.ts';
import { useFileCleanup } from './features/photos/use-file-cleanup.ts';

/** Runs the work that continues on every screen. Each feature contributes one hook. */
export function BackgroundTasks(): null {
  useFileCleanup();
  useReturnNotifications();
  return null;
}
