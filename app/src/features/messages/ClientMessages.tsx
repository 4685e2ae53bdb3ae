import { listHistory } from '@regulars/book/messages/history-queries.ts';
import { listRecipients } from '@regulars/book/messages/recipient-queries.ts';
import { useState, type ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { HistoryCard } from './history/HistoryCard.tsx';
import { useMessageRefresh } from './use-message-refresh.ts';

const PAGE_SIZE = 20;

/** What a client was sent, and their replies. */
export function ClientMessages({ clientId }: { clientId: string }): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useBookQuery(listHistory, { kind: 'client', clientId }, limit + 1);
  useMessageRefresh();

  if (items?.length === 0) {
    return (
      <EmptyState
        icon="message-outline"
        title="No messages yet"
        message="What you send through Regulars, and their replies to texts, show here."
      />
    );
  }
  return (
    <Column gap="sm">
      {items?.slice(0, limit).map((item) => (
        <HistoryCard key={item.id} item={item} isOnClientPage />
      ))}
      {items && items.length > limit && (
        <Button isCompact variant="text" label="Show earlier messages" onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Column>
  );
}

/** The opt-outs that the client made themselves, which the owner cannot clear. */
export function ClientOptOuts({ clientId }: { clientId: string }): ReactElement {
  const [recipient] = useBookQuery(listRecipients, [clientId]) ?? [];
  useMessageRefresh(false);
  return (
    <>
      {recipient?.email.isOptedOutByClient && (
        <Notice tone="neutral" icon="email-off-outline" message="Unsubscribed from your emails." />
      )}
      {recipient?.text.isOptedOutByClient && (
        <Notice tone="neutral" icon="message-off-outline" message="Replied STOP. Texts resume if they text START." />
      )}
    </>
  );
}
