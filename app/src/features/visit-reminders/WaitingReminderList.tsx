import { listClientsById } from '@regulars/book/clients/client-queries.ts';
import { UserError } from '@regulars/core/errors/user-error.ts';
import { formatReminderKey } from '@regulars/core/reminders/reminder-routes.ts';
import { keyBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { FIRST_PAGE_SIZE, useWaitingReminders, type WaitingRemindersQuery } from './use-waiting-reminders.ts';
import { WaitingReminderCard } from './WaitingReminderCard.tsx';

const POLL_INTERVAL_MS = 5000;

function NoWaitingReminders({ query }: { query: WaitingRemindersQuery }): ReactElement | null {
  const navigation = useAppNavigation();
  const { sendsReminders } = useProfile().profile;
  if (query.isLoading) return null;

  if (query.isPaused || query.error) {
    const message = query.error instanceof UserError ? query.error.message : 'Reconnect to see what is scheduled.';
    return <EmptyState icon="cloud-off-outline" title="Can’t load reminders" message={message} />;
  }
  return (
    <EmptyState
      icon="bell-outline"
      title="Nothing is scheduled"
      message={
        sendsReminders
          ? 'Book a client who has an email or a phone number, and their reminder shows here.'
          : 'A reminder the day before means fewer no-shows.'
      }
    >
      {!sendsReminders && (
        <Button variant="tonal" label="Set up reminders" onPress={() => navigation.navigate('VisitReminders')} />
      )}
    </EmptyState>
  );
}

/** The "Scheduled" list of the Messages screen. */
export function WaitingReminderList({ header }: { header: ReactElement }): ReactElement {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const query = useWaitingReminders(limit, POLL_INTERVAL_MS);
  const reminders = query.data?.reminders ?? [];
  const clientIds = reminders.map(({ clientId }) => clientId);
  const clientsById = keyBy(useBookQuery(listClientsById, clientIds) ?? [], ({ id }) => id);
  return (
    <ScreenList
      data={reminders}
      keyExtractor={formatReminderKey}
      onEndReached={reminders.length === limit ? () => setLimit(limit * 2) : undefined}
      ListHeaderComponent={header}
      renderItem={({ item }) => <WaitingReminderCard reminder={item} client={clientsById[item.clientId]} />}
      ListEmptyComponent={<NoWaitingReminders query={query} />}
    />
  );
}
