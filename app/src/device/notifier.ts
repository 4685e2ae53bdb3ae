import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from '../features/notifications/notifier.ts';

const CHANNEL_ID = 'return-reminders';

/** Android 13 shows no permission prompt until a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Return reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
  });

  return {
    hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureChannel();
      return isGranted(await Notifications.requestPermissionsAsync());
    },
    async replaceSchedule(notifications) {
      await ensureChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { fireAt, title, body } of notifications) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(fireAt),
            channelId: CHANNEL_ID,
          },
        });
      }
    },
    subscribeToTaps(listener) {
      function handleTap(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      if (Notifications.getLastNotificationResponse()) handleTap();
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      return () => subscription.remove();
    },
  };
}
