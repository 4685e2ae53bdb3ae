import type { Book } from '@regulars/book/book.ts';
import {
  listReturnNotifications,
  notificationPermissionRequestedState,
} from '@regulars/book/clients/return-notifications.ts';
import { watchQuery } from '@regulars/book/watch-query.ts';
import type { ScheduledNotification } from '@regulars/core/clients/return-notifications.ts';
import { delay, isEqual, Mutex, noop } from 'es-toolkit';
import { useEffect } from 'react';
import { navigationRef } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useForegroundCount } from '../../state/use-foreground-count.ts';
import { useServices } from '../../state/use-services.ts';
import type { Notifier } from './notifier.ts';

/** Lets the screen's own queries run first after a commit. */
const REBUILD_DELAY_MS = 300;

/** The permission prompt changes the app state, which starts a second rebuild during the first. */
const rebuildMutex = new Mutex();

async function requestPermissionOnce(book: Book, notifier: Notifier): Promise<void> {
  if (await notificationPermissionRequestedState.read(book)) return;
  await notifier.requestPermission();
  await book.write((tx) => notificationPermissionRequestedState.write(tx, true));
}

function createScheduleRebuilder(book: Book, notifier: Notifier): () => Promise<void> {
  let scheduled: ScheduledNotification[] | undefined;

  async function rebuildSchedule(): Promise<void> {
    const notifications = await listReturnNotifications(book);
    if (isEqual(notifications, scheduled)) return;
    if (notifications.length > 0) await requestPermissionOnce(book, notifier);
    if (!(await notifier.hasPermission())) return;
    await notifier.replaceSchedule(notifications);
    scheduled = notifications;
  }

  return async () => {
    await delay(REBUILD_DELAY_MS);
    await rebuildMutex.acquire();
    await rebuildSchedule().finally(() => rebuildMutex.release());
  };
}

function openReturnReminders(): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('HomeTab', { screen: 'ReturnReminders', initial: false });
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    openReturnReminders();
  });
}

/** Rebuilds the 09:00 notifications after every change and whenever the app opens. */
export function useReturnNotifications(): void {
  const book = useBook();
  const { notifier, crashReporter } = useServices();
  const foregroundCount = useForegroundCount();

  useEffect(
    () =>
      watchQuery(book, {
        load: createScheduleRebuilder(book, notifier),
        onResult: noop,
        onError: (error) => crashReporter.reportError(error, 'background'),
      }),
    [book, notifier, crashReporter, foregroundCount],
  );
  useEffect(() => notifier.subscribeToTaps(openReturnReminders), [notifier]);
}
