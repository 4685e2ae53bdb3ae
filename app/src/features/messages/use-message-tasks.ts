import { StackActions } from '@react-navigation/native';
import type { SenderContext } from '@regulars/book/messages/message-sender.ts';
import { findMessage } from '@regulars/book/messages/message-storage.ts';
import { failInterruptedMessages, listMessagesByStatus } from '@regulars/book/messages/outbox.ts';
import { sendOutboxMessage } from '@regulars/book/messages/send-message.ts';
import type { Message } from '@regulars/book/messages/tables.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { noop, sumBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { navigationRef } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useNetwork, useServices } from '../../state/use-services.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { useLateHourWarning } from './use-late-hour-warning.ts';
import { useMessageRefresh } from './use-message-refresh.ts';
import { useSendRequest } from './use-send-request.ts';
import { useSenderContext } from './use-sender-context.ts';

const PROGRESS_POLL_INTERVAL_MS = 1500;
const IDLE_POLL_INTERVAL_MS = 2 * MINUTE_MS;

/** Asks whether to send the queued messages each time the phone is online and signed in again. */
function useQueuedMessagePrompt(): void {
  const senderContext = useSenderContext();
  const isOnline = useNetwork() !== 'offline';
  const { network } = useServices();
  const { confirm, showToast } = useFeedback();
  const runRequest = useSendRequest();
  const lateHourWarning = useLateHourWarning();

  async function sendMessages(context: SenderContext, queued: Message[]): Promise<void> {
    const unsentIds: string[] = [];
    for (const { id } of queued) {
      if (network.getValue() === 'offline') return showToast('You’re offline again. We’ll ask once you’re back.');
      // A failure is stored on the message, and must not hold up the others.
      await runRequest(() => sendOutboxMessage(context, id)).catch(noop);
      const status = (await findMessage(context.book, id))?.status;
      if (status === 'failed' || status === 'partial') unsentIds.push(id);
    }
    if (unsentIds.length === 0) return showToast(`${formatCount(queued.length, 'queued message')} went out`);
    showToast(`${formatCount(unsentIds.length, 'message')} didn’t reach everyone`, {
      label: 'See why',
      onPress: () => navigationRef.dispatch(StackActions.push('MessageDetail', { messageId: unsentIds[0] })),
    });
  }

  const promptToSend = useAction(async (context: SenderContext) => {
    const queued = await listMessagesByStatus(context.book, context.ownerId, 'queued');
    if (queued.length === 0) return;
    const recipientCount = sumBy(queued, ({ pendingCount }) => pendingCount);
    const summary = `You’re back online. What you wrote offline goes to ${formatCount(recipientCount, 'client')}.`;
    const isConfirmed = await confirm({
      title: `Send ${formatCount(queued.length, 'queued message')}?`,
      message: [summary, lateHourWarning].filter(Boolean).join(' '),
      confirmLabel: 'Send now',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await sendMessages(context, queued);
  });

  const showPrompt = useEffectEvent(promptToSend.run);
  useEffect(() => {
    if (isOnline && senderContext) showPrompt(senderContext);
  }, [isOnline, senderContext]);
}

export function useMessageTasks(): void {
  const book = useBook();
  const { crashReporter } = useServices();
  const sendingMessages = useBookQuery(listMessagesByStatus, useSenderContext()?.ownerId ?? '', 'sending');

  useEffect(() => {
    book.write(failInterruptedMessages).catch((error: unknown) => crashReporter.reportError(error, 'background'));
  }, [book, crashReporter]);
  useMessageRefresh(sendingMessages?.length ? PROGRESS_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS);
  useQueuedMessagePrompt();
}
