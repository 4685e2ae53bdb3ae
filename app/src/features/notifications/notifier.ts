import type { ScheduledNotification } from '@regulars/core/clients/return-notifications.ts';

export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** The system delivers these even if the app is closed. */
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}
