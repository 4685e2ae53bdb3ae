import type { Notifier } from '@regulars/app/features/notifications/notifier.ts';
import type { NotificationMessage } from '../notification-protocol.ts';
import { getPermissionStatus, requestPermission } from './permissions.ts';

/** Shows the schedule in the dev page's Notifications panel, where an entry can be tapped. */
export const notifier: Notifier = {
  hasPermission: () => Promise.resolve(getPermissionStatus('notifications') === 'granted'),
  requestPermission: () => requestPermission('notifications'),
  replaceSchedule(notifications) {
    parent.postMessage({ type: 'notificationsScheduled', notifications } satisfies NotificationMessage, '*');
    return Promise.resolve();
  },
  subscribeToTaps(listener) {
    function handleMessage({ source, data }: MessageEvent<NotificationMessage>): void {
      if (source === parent && data.type === 'notificationTapped') listener();
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  },
};
