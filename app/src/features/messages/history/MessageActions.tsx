import { discardOutboxMessage } from '@regulars/book/messages/outbox.ts';
import type { Message } from '@regulars/book/messages/tables.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useBook } from '../../../state/BookProvider.tsx';
import { useAction, type Action } from '../../../state/use-action.ts';
import { Button } from '../../../ui/Button.tsx';
import { useFeedback } from '../../../ui/feedback/feedback.ts';
import { Row } from '../../../ui/layout.tsx';
import type { RetryScope } from './use-retry-message.ts';

interface MessageActionsProps {
  message: Message;
  retry: Action<[RetryScope]>;
}

/** A message from an archive, or from an account other than `linkedOwnerId`, is history only. */
export function hasMessageActions(message: Message, linkedOwnerId: string | undefined): boolean {
  if (message.ownerId !== linkedOwnerId || message.status === 'sending') return false;
  return message.isInOutbox || message.failedCount + message.unknownCount > 0;
}

function OutboxActions({ message, retry }: MessageActionsProps): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const isQueued = message.status === 'queued';

  const discard = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Discard this message?',
      message: isQueued ? 'It won’t be sent.' : 'If it did go out after all, it shows in your history again.',
      confirmLabel: 'Discard message',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await book.write((tx) => discardOutboxMessage(tx, message.id));
    navigation.goBack();
  });

  return (
    <Row gap="sm">
      <Button fill variant="outline" label="Discard" onPress={discard.run} />
      <Button fill label={isQueued ? 'Send now' : 'Retry'} onPress={() => retry.run('outbox')} />
    </Row>
  );
}

function ResendActions({ message: { failedCount, unknownCount }, retry }: MessageActionsProps): ReactElement {
  const { confirm } = useFeedback();
  const resendUnknown = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Send again to ${formatCount(unknownCount, 'client')}?`,
      message: 'We couldn’t confirm that it reached them, so they may get it twice.',
      confirmLabel: 'Send again',
    });
    if (isConfirmed) retry.run('unknown');
  });

  return (
    <>
      {unknownCount > 0 && <Button variant="outline" label="Send again to unconfirmed" onPress={resendUnknown.run} />}
      {failedCount > 0 && <Button label="Retry" isPending={retry.isPending} onPress={() => retry.run('failed')} />}
    </>
  );
}

export function MessageActions(props: MessageActionsProps): ReactElement {
  return props.message.isInOutbox ? <OutboxActions {...props} /> : <ResendActions {...props} />;
}
