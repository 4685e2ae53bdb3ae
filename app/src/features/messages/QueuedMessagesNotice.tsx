import { listMessagesByStatus } from '@regulars/book/messages/outbox.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useSession } from '../../state/use-services.ts';
import { Notice } from '../../ui/Notice.tsx';

export function QueuedMessagesNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const queuedCount = useBookQuery(listMessagesByStatus, useSession()?.ownerId ?? '', 'queued')?.length;
  if (!queuedCount) return null;

  function openUnsentMessages(): void {
    navigation.navigate('MessagesTab', { screen: 'Messages', params: { filter: 'notSent' }, pop: true });
  }
  return (
    <Notice
      tone="neutral"
      icon="clock-outline"
      message={`${formatCount(queuedCount, 'message is', 'messages are')} waiting to be sent.`}
      action={{ label: 'See what’s waiting', onPress: openUnsentMessages }}
    />
  );
}
