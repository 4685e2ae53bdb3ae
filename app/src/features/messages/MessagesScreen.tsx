import { listHistory } from '@regulars/book/messages/history-queries.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { usePagedBookQuery } from '../../state/use-book-query.ts';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { HistoryCard } from './history/HistoryCard.tsx';
import { MessageShortcuts } from './MessageShortcuts.tsx';
import { useMessageRefresh } from './use-message-refresh.ts';

const FILTERS = [
  {
    kind: 'all',
    label: 'All',
    emptyState: {
      icon: 'message-outline',
      title: 'No messages yet',
      message: 'Email or text one client, a few or a whole tag. What you send, and their replies, show here.',
    },
  },
  {
    kind: 'replies',
    label: 'Replies',
    emptyState: {
      icon: 'reply',
      title: 'No replies yet',
      message: 'Answers to your texts show here. Answers to emails go to your inbox.',
    },
  },
  {
    kind: 'notSent',
    label: 'Not sent',
    emptyState: { icon: 'check', title: 'Nothing is waiting', message: 'Queued and failed messages show here.' },
  },
] as const;

export function MessagesScreen({ navigation }: ScreenProps<'Messages'>): ReactElement {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0]);
  const { items, loadMore } = usePagedBookQuery(listHistory, { kind: filter.kind });
  const { isError } = useMessageRefresh();

  return (
    <Screen
      title="Messages"
      isScrollable={false}
      fab={{ label: 'New message', icon: 'pencil-outline', onPress: () => navigation.navigate('Composer') }}
    >
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        ListHeaderComponent={
          <Column gap="md" style={{ paddingTop: spacing.xs, paddingBottom: spacing.sm }}>
            <MessageShortcuts />
            {isError && <Notice tone="neutral" message="We can’t reach Regulars, so this list may be behind." />}
            <ChipScroller>
              {FILTERS.map((option) => (
                <Chip
                  key={option.kind}
                  role="radio"
                  label={option.label}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipScroller>
          </Column>
        }
        renderItem={({ item }) => (
          <Column style={{ paddingVertical: spacing.xs }}>
            <HistoryCard item={item} />
          </Column>
        )}
        ListEmptyComponent={<EmptyState {...filter.emptyState} />}
      />
    </Screen>
  );
}
