import { useDeletedAccountCheck } from './features/account/use-deleted-account-check.ts';
import { useMessageTasks } from './features/messages/use-message-tasks.ts';
import { useReturnNotifications } from './features/notifications/use-return-notifications.ts';
import { useFileCleanup } from './features/photos/use-file-cleanup.ts';
import { useBillingUpdates } from './features/plans/use-entitlements.ts';
import { useBackgroundSync } from './features/sync/use-background-sync.ts';
import { useReminderOutbox } from './features/visit-reminders/use-reminder-outbox.ts';
import { usePublication } from './features/website/use-publication.ts';

/** Runs the work that continues on every screen. Each feature contributes one hook. */
export function BackgroundTasks(): null {
  useBillingUpdates();
  useDeletedAccountCheck();
  useFileCleanup();
  useMessageTasks();
  useReturnNotifications();
  useBackgroundSync();
  usePublication();
  useReminderOutbox();
  return null;
}
