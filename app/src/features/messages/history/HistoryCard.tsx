import {
  isReplyItem,
  type HistoryItem,
  type MessageItem,
  type ReplyItem,
} from '@regulars/book/messages/history-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import type { Instant } from '@regulars/core/time/local-time.ts';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { useAction } from '../../../state/use-action.ts';
import { useServices } from '../../../state/use-services.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Card } from '../../../ui/Card.tsx';
import { CircledIcon, type IconName } from '../../../ui/Icon.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing, type Tone } from '../../../ui/theme/tokens.ts';
import { CHANNEL_ICONS, CHANNEL_LABELS, formatRecipientSummary, KIND_LABELS } from '../message-labels.ts';
import { getMessageBadges, getRecipientBadge } from './status-labels.ts';
import { useHistoryFormat } from './use-history-format.ts';

interface HistoryCardProps<Item = HistoryItem> {
  item: Item;
  /** On a client's page, a card omits the name and shows that client's own status. */
  isOnClientPage?: boolean;
}

interface CardLayoutProps extends PropsWithChildren {
  icon: IconName;
  iconTone: Tone;
  title: string;
  time: Instant;
  onPress: () => void;
}

function CardLayout({ icon, iconTone, title, time, onPress, children }: CardLayoutProps): ReactElement {
  const { formatShortTime } = useHistoryFormat();
  return (
    <Card onPress={onPress} style={styles.card}>
      <CircledIcon name={icon} tone={iconTone} />
      <Column fill gap="xs">
        <Row gap="sm" align="baseline">
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="small" color="softText" style={styles.time}>
            {formatShortTime(time)}
          </Text>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

function MessageCard({ item, isOnClientPage }: HistoryCardProps<MessageItem>): ReactElement {
  const navigation = useAppNavigation();
  const { fillText } = useHistoryFormat();
  const typeLabel = item.kind === 'general' ? CHANNEL_LABELS[item.channel] : KIND_LABELS[item.kind];
  const badges = isOnClientPage ? [getRecipientBadge(item, item.result.status)] : getMessageBadges(item);
  return (
    <CardLayout
      icon={CHANNEL_ICONS[item.channel]}
      iconTone="neutral"
      title={isOnClientPage ? typeLabel : formatRecipientSummary(item.client, item.recipientCount)}
      time={item.createdAt}
      onPress={() => navigation.navigate('MessageDetail', { messageId: item.id })}
    >
      <Text variant="caption" color="softText" numberOfLines={2}>
        {fillText(item.subject || item.body, item.client?.firstName) || 'Erased with the client.'}
      </Text>
      <Row wrap gap="xs" style={styles.badges}>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
        <Text variant="small" color="softText" style={styles.note}>
          {isOnClientPage ? item.result.error : typeLabel}
        </Text>
      </Row>
    </CardLayout>
  );
}

function ReplyCard({ item, isOnClientPage }: HistoryCardProps<ReplyItem>): ReactElement {
  const { clientId, client, from } = item;
  const navigation = useAppNavigation();
  const { formatter } = useProfile();
  const { launcher } = useServices();
  const textFromOwnPhone = useAction(() => launcher.composeText(from, ''));

  function openReply(): void {
    if (!client || !clientId) textFromOwnPhone.run();
    else if (isOnClientPage) navigation.navigate('Composer', { clientIds: [clientId], channel: 'text' });
    else navigation.navigate('ClientDetail', { clientId, initialTab: 'Messages' });
  }

  return (
    <CardLayout
      icon="reply"
      iconTone="accent"
      title={isOnClientPage ? 'Reply' : `${client ? formatClientName(client) : formatter.formatPhone(from)} replied`}
      time={item.receivedAt}
      onPress={openReply}
    >
      <Text>{item.body}</Text>
      {item.isOptOut && (
        <Text variant="caption" color="attention">
          This word stops your texts until they text START. If they meant a visit, give them a call.
        </Text>
      )}
    </CardLayout>
  );
}

export function HistoryCard({ item, isOnClientPage }: HistoryCardProps): ReactElement {
  return isReplyItem(item) ? (
    <ReplyCard item={item} isOnClientPage={isOnClientPage} />
  ) : (
    <MessageCard item={item} isOnClientPage={isOnClientPage} />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  title: { flex: 1 },
  time: { flexShrink: 0 },
  badges: { marginTop: spacing.xs },
  note: { marginLeft: spacing.xs, flexShrink: 1 },
});
