import { appointmentCollection } from '@regulars/book/appointments/tables.ts';
import { clientCollection } from '@regulars/book/clients/tables.ts';
import { profileCollection } from '@regulars/book/profile/tables.ts';
import { refreshOutbox } from '@regulars/book/reminders/refresh-outbox.ts';
import { trackWaitingReminders } from '@regulars/book/reminders/track-waiting-reminders.ts';
import { uploadOutbox } from '@regulars/book/reminders/upload-outbox.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useForegroundCount } from '../../state/use-foreground-count.ts';
import { useNetwork, useServices } from '../../state/use-services.ts';
import { useSenderContext } from '../messages/use-sender-context.ts';
import { createRetryingTask } from '../sync/retrying-task.ts';
import { useSync } from '../sync/SyncProvider.tsx';
import { REMINDERS_QUERY_KEY, useWaitingReminders } from './use-waiting-reminders.ts';

/** Lets the screen that saved the change render first. */
const COMMIT_DELAY_MS = 200;
const SOURCE_COLLECTIONS = [appointmentCollection, clientCollection, profileCollection];

/** Keeps the server's confirmations and reminders in line with the book. */
export function useReminderOutbox(): void {
  const { api, crashReporter, deviceLocale } = useServices();
  const book = useBook();
  const sync = useSync();
  const queryClient = useQueryClient();
  const senderContext = useSenderContext();
  const isOnline = useNetwork() !== 'offline';
  const foregroundCount = useForegroundCount();
  const waitingReminders = useWaitingReminders().data?.reminders;
  const restartRef = useRef<() => void>(undefined);

  function reportAndRethrow(error: unknown): never {
    if (!(error instanceof UserError)) crashReporter.reportError(error, 'background');
    throw error;
  }

  const refreshEntries = useEffectEvent(async () => {
    if (waitingReminders?.length) await trackWaitingReminders(book, waitingReminders).catch(reportAndRethrow);
    await refreshOutbox(book, deviceLocale.locale).catch(reportAndRethrow);
  });

  const uploadEntries = useEffectEvent(async () => {
    if (!senderContext || !isOnline) return;
    const syncBook = sync.status.getValue().problem === 'paused' ? undefined : sync.syncNow;
    const hasUploaded = await uploadOutbox(senderContext, api, syncBook).catch(reportAndRethrow);
    if (hasUploaded) void queryClient.invalidateQueries({ queryKey: [REMINDERS_QUERY_KEY] });
  });

  useEffect(() => {
    const controller = new AbortController();
    // Two tasks, so that the outbox stays current while uploads back off.
    const uploadTask = createRetryingTask(() => uploadEntries(), controller.signal);
    const refreshTask = createRetryingTask(
      () => refreshEntries().then(() => uploadTask.schedule(0)),
      controller.signal,
    );
    restartRef.current = () => {
      uploadTask.resetBackoff();
      refreshTask.schedule(COMMIT_DELAY_MS);
    };
    const unsubscribe = book.subscribe(({ changedCollections }) => {
      if (SOURCE_COLLECTIONS.some(({ name }) => changedCollections.has(name))) refreshTask.schedule(COMMIT_DELAY_MS);
    });
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [book]);

  useEffect(() => restartRef.current?.(), [book, senderContext, isOnline, foregroundCount, waitingReminders]);
}
