import { countUnreadReplies } from '@regulars/book/messages/unread-replies.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useMessageRefresh } from './use-message-refresh.ts';

const POLL_INTERVAL_MS = 20_000;

/** The card on Home. Renders nothing if every reply is read. */
export function UnreadRepliesCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const unreadCount = useBookQuery(countUnreadReplies);
  useMessageRefresh(POLL_INTERVAL_MS);
  if (!unreadCount) return null;
  return (
    <ListCard>
      <ListRow
        icon="reply"
        iconTone="attention"
        title={formatCount(unreadCount, 'new reply', 'new replies')}
        subtitle="To your texts"
        onPress={() =>
          navigation.navigate('MessagesTab', { screen: 'Messages', params: { filter: 'replies' }, pop: true })
        }
      />
    </ListCard>
  );
}
