import type { ScheduledNotification } from '@regulars/core/clients/return-notifications.ts';

/** Sent between a phone frame and the dev page's Notifications panel. */
export type NotificationMessage =
  { type: 'notificationsScheduled'; notifications: readonly ScheduledNotification[] } | { type: 'notificationTapped' };
