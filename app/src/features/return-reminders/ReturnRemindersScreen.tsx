import { countClients } from '@regulars/book/clients/client-queries.ts';
import { listDueClients } from '@regulars/book/clients/due-queries.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery, usePagedBookQuery } from '../../state/use-book-query.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { Section } from '../../ui/Section.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { DueClientCard } from './DueClientCard.tsx';
import { InviteAllFooter } from './InviteAllFooter.tsx';
import { useSnooze } from './use-snooze.ts';

export function ReturnRemindersScreen(): ReactElement {
  const { today } = useProfile();
  const { items, loadMore } = usePagedBookQuery(listDueClients, today);
  const dueCount = useBookQuery(countClients, { filter: { kind: 'due' }, searchText: '', today });
  const snooze = useSnooze();

  return (
    <Screen
      title="Return reminders"
      subtitle={dueCount ? `${formatCount(dueCount, 'client')} with nothing booked` : undefined}
      isScrollable={false}
      footer={dueCount ? <InviteAllFooter /> : null}
    >
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        renderItem={({ item, index }) => (
          <Column gap="sm" style={{ paddingVertical: spacing.xs }}>
            {item.isLapsed && !items?.[index - 1]?.isLapsed && <Section title="Not seen for a year" />}
            <DueClientCard client={item} onSnooze={snooze.run} />
          </Column>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="check"
            title="Nobody is due"
            message="Mark visits as done, and clients show here when it’s time to invite them back."
          />
        }
      />
    </Screen>
  );
}
