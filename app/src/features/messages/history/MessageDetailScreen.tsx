import { accountLinkState } from '@regulars/book/account/account-link.ts';
import type { Book } from '@regulars/book/book.ts';
import { listHistoryRecipients, type HistoryRecipient } from '@regulars/book/messages/history-queries.ts';
import { findMessage } from '@regulars/book/messages/message-storage.ts';
import type { Message } from '@regulars/book/messages/tables.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes.ts';
import { useBookQuery, usePagedBookQuery } from '../../../state/use-book-query.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { Progress } from '../../../ui/Progress.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { ScreenList } from '../../../ui/screen/ScreenList.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { ClientAvatar } from '../../clients/ClientAvatar.tsx';
import { CHANNEL_LABELS, FIRST_NAME_PLACEHOLDER, formatRecipientName, KIND_LABELS } from '../message-labels.ts';
import { useMessageRefresh } from '../use-message-refresh.ts';
import { hasMessageActions, MessageActions } from './MessageActions.tsx';
import { getMessageBadges, getRecipientBadge } from './status-labels.ts';
import { useHistoryFormat } from './use-history-format.ts';
import { useRetryMessage } from './use-retry-message.ts';

async function findLinkedOwnerId(book: Book): Promise<string | undefined> {
  return (await accountLinkState.read(book))?.ownerId;
}

function SendProgress({ message }: { message: Message }): ReactElement {
  if (message.isInOutbox) return <Progress label="Sending…" />;
  const totalCount = message.recipientCount - message.skippedCount;
  const doneCount = totalCount - message.pendingCount;
  return (
    <Progress
      fraction={doneCount / totalCount}
      label={`${doneCount.toLocaleString('en')} of ${totalCount.toLocaleString('en')} done. You can close the app.`}
    />
  );
}

function MessageSummary({ message, firstName }: { message: Message; firstName: string | undefined }): ReactElement {
  const { fillText } = useHistoryFormat();
  const name = message.recipientCount === 1 ? firstName : FIRST_NAME_PLACEHOLDER;
  return (
    <Column gap="md">
      {message.status === 'queued' && (
        <Notice tone="neutral" icon="clock-outline" message="Written offline. It goes out only when you say so." />
      )}
      {message.error !== null && <Notice message={`${message.error} Nobody gets it twice if you retry.`} />}
      <Card>
        {message.subject ? <Text variant="strong">{fillText(message.subject, name)}</Text> : null}
        <Text selectable>{fillText(message.body, name) || 'Erased with the client.'}</Text>
      </Card>
      {message.status === 'sending' && <SendProgress message={message} />}
      <Section title={formatCount(message.recipientCount, 'recipient')}>
        {message.recipientCount > 1 && (
          <Row wrap gap="xs">
            {getMessageBadges(message).map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Section>
    </Column>
  );
}

function RecipientRow({ message, recipient }: { message: Message; recipient: HistoryRecipient }): ReactElement {
  const { clientId, client, status, error } = recipient;
  const navigation = useAppNavigation();
  const rowProps = {
    title: formatRecipientName(client),
    subtitle: error,
    trailing: <Badge {...getRecipientBadge(message, status)} />,
  };
  if (!client?.firstName) return <ListRow {...rowProps} icon="account-off-outline" iconTone="neutral" />;
  return (
    <ListRow
      {...rowProps}
      leading={<ClientAvatar client={client} />}
      onPress={() => navigation.navigate('ClientDetail', { clientId })}
    />
  );
}

export function MessageDetailScreen({ route }: ScreenProps<'MessageDetail'>): ReactElement {
  const { messageId } = route.params;
  const message = useBookQuery(findMessage, messageId);
  const linkedOwnerId = useBookQuery(findLinkedOwnerId);
  const { items, loadMore } = usePagedBookQuery(listHistoryRecipients, messageId);
  const retry = useRetryMessage(messageId);
  const { formatFullTime } = useHistoryFormat();
  useMessageRefresh();
  if (!message || !items) return <Screen />;

  return (
    <Screen
      title={KIND_LABELS[message.kind]}
      subtitle={`${CHANNEL_LABELS[message.channel]} · ${formatFullTime(message.createdAt)}`}
      isScrollable={false}
      footer={hasMessageActions(message, linkedOwnerId) && <MessageActions message={message} retry={retry} />}
    >
      <ScreenList
        data={items}
        onEndReached={loadMore}
        ListHeaderComponent={<MessageSummary message={message} firstName={items[0]?.client?.firstName} />}
        renderItem={({ item }) => <RecipientRow message={message} recipient={item} />}
      />
      {retry.confirmEmailSheet}
    </Screen>
  );
}
