import { listHistory } from '@regulars/book/messages/history-queries.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { usePagedBookQuery } from '../../state/use-book-query.ts';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { OutboxNotice } from '../visit-reminders/ReminderNotices.tsx';
import { WaitingReminderList } from '../visit-reminders/WaitingReminderList.tsx';
import { HistoryCard } from './history/HistoryCard.tsx';
import { MessageShortcuts } from './MessageShortcuts.tsx';
import { useMarkRepliesRead } from './use-mark-replies-read.ts';
import { useMessageRefresh } from './use-message-refresh.ts';

const FILTER_LABELS = { all: 'All', replies: 'Replies', scheduled: 'Scheduled', notSent: 'Not sent' };

const EMPTY_STATES = {
  all: {
    icon: 'message-outline',
    title: 'No messages yet',
    message: 'Email or text one client, a few or a whole tag. What you send, and their replies, show here.',
  },
  replies: {
    icon: 'reply',
    title: 'No replies yet',
    message: 'Answers to your texts show here. Answers to emails go to your inbox.',
  },
  notSent: { icon: 'check', title: 'Nothing is waiting', message: 'Queued and failed messages show here.' },
} as const;

export type MessageFilter = keyof typeof FILTER_LABELS;

function HistoryList({ kind, header }: { kind: keyof typeof EMPTY_STATES; header: ReactElement }): ReactElement {
  const { items, loadMore } = usePagedBookQuery(listHistory, { kind });
  return (
    <ScreenList
      data={items}
      keyExtractor={({ id }) => id}
      onEndReached={loadMore}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <Column style={{ paddingVertical: spacing.xs }}>
          <HistoryCard item={item} />
        </Column>
      )}
      ListEmptyComponent={<EmptyState {...EMPTY_STATES[kind]} />}
    />
  );
}

export function MessagesScreen({ navigation, route }: ScreenProps<'Messages'>): ReactElement {
  const filter = route.params?.filter ?? 'all';
  const { isError } = useMessageRefresh();
  useMarkRepliesRead(filter === 'all' || filter === 'replies');

  const header = (
    <Column gap="md" style={{ paddingTop: spacing.xs, paddingBottom: spacing.sm }}>
      <MessageShortcuts />
      <OutboxNotice />
      {isError && <Notice tone="neutral" message="We can’t reach Regulars, so this list may be behind." />}
      <ChipScroller>
        {(Object.keys(FILTER_LABELS) as MessageFilter[]).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={FILTER_LABELS[option]}
            isSelected={option === filter}
            onPress={() => navigation.setParams({ filter: option })}
          />
        ))}
      </ChipScroller>
    </Column>
  );

  return (
    <Screen
      title="Messages"
      isScrollable={false}
      fab={{ label: 'New message', icon: 'pencil-outline', onPress: () => navigation.navigate('Composer') }}
    >
      {filter === 'scheduled' ? <WaitingReminderList header={header} /> : <HistoryList kind={filter} header={header} />}
    </Screen>
  );
}
