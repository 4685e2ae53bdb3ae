import type { ClientFilter, ClientSearch } from '@regulars/book/clients/client-queries.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';

const EMPTY_TEXTS: Record<ClientFilter['kind'], { title: string; message: string }> = {
  all: { title: 'No clients yet', message: 'Add them one by one, or bring your whole list over in a minute.' },
  due: {
    title: 'Nobody is due',
    message: 'Clients show here once their return interval has passed with nothing booked.',
  },
  newThisMonth: { title: 'Nobody new this month', message: 'Clients you add this month show here.' },
  tag: { title: 'Nobody has this tag', message: 'Edit a client to give them a tag.' },
  archived: {
    title: 'Nobody is archived',
    message: 'Archive clients who have moved away to keep them out of reminders and group messages.',
  },
};

export function NoClients({ search }: { search: ClientSearch }): ReactElement {
  const navigation = useAppNavigation();
  if (search.searchText.trim()) {
    return (
      <EmptyState icon="magnify" title="No match" message="Try part of a name or phone number, or another filter." />
    );
  }
  return (
    <EmptyState icon="account-multiple-outline" {...EMPTY_TEXTS[search.filter.kind]}>
      {search.filter.kind === 'all' && (
        <Button label="Import your clients" variant="tonal" onPress={() => navigation.navigate('Import')} />
      )}
    </EmptyState>
  );
}
