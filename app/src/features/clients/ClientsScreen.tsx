import {
  countClients,
  searchClientIds,
  searchClients,
  type ClientFilter,
} from '@regulars/book/clients/client-queries.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { union, xor } from 'es-toolkit';
import { useCallback, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery, usePagedBookQuery } from '../../state/use-book-query.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { SearchField } from '../../ui/fields/SearchField.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { useHardwareBack } from '../../ui/screen/use-hardware-back.ts';
import { spacing } from '../../ui/theme/tokens.ts';
import { ClientFilters } from './ClientFilters.tsx';
import { ClientRow } from './ClientRow.tsx';
import { NoClients } from './NoClients.tsx';
import { SelectionActions } from './SelectionActions.tsx';

export function ClientsScreen({ navigation, route }: ScreenProps<'Clients'>): ReactElement {
  const book = useBook();
  const { today } = useProfile();
  const [filter, setFilter] = useState<ClientFilter>(route.params?.filter ?? { kind: 'all' });
  const [searchText, setSearchText] = useState('');
  /** Null unless the list is in selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const search = { filter, searchText, today };
  const { items, loadMore } = usePagedBookQuery(searchClients, search);
  const clientCount = useBookQuery(countClients, search);

  const openClient = useCallback((clientId: string) => navigation.navigate('ClientDetail', { clientId }), [navigation]);
  const toggleClient = useCallback((clientId: string) => setSelectedIds((ids) => xor(ids ?? [], [clientId])), []);
  const selectAll = useAction(async () =>
    setSelectedIds(union(selectedIds ?? [], await searchClientIds(book, search))),
  );
  const endSelection = (): void => setSelectedIds(null);
  useHardwareBack(selectedIds !== null, endSelection);

  function selectFilter(nextFilter: ClientFilter): void {
    // Archived and active clients have different actions, so one selection cannot hold both.
    if (selectedIds && [filter.kind, nextFilter.kind].includes('archived')) setSelectedIds([]);
    setFilter(nextFilter);
  }

  const screenProps = selectedIds
    ? {
        subtitle: `${selectedIds.length} selected`,
        actions: (
          <>
            <Button isCompact variant="text" label="Select all" onPress={selectAll.run} />
            <IconButton icon="close" label="Cancel selection" onPress={endSelection} />
          </>
        ),
        footer: (
          <SelectionActions clientIds={selectedIds} areArchived={filter.kind === 'archived'} onDone={endSelection} />
        ),
      }
    : {
        subtitle: clientCount === undefined ? ' ' : formatCount(clientCount, 'client'),
        actions: clientCount ? (
          <Button isCompact variant="text" label="Select" onPress={() => setSelectedIds([])} />
        ) : null,
        fab: { label: 'Add client', onPress: () => navigation.navigate('ClientForm') },
      };

  return (
    <Screen title="Clients" isScrollable={false} {...screenProps}>
      <Column gap="md" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
        <SearchField label="Search name or phone" value={searchText} onChange={setSearchText} />
        <ClientFilters selectedFilter={filter} onSelect={selectFilter} />
      </Column>
      <ScreenList
        data={items}
        scrollResetKey={JSON.stringify(search)}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        ListEmptyComponent={<NoClients search={search} />}
        renderItem={({ item }) => (
          <ClientRow
            client={item}
            isChecked={selectedIds?.includes(item.id)}
            onPress={selectedIds ? toggleClient : openClient}
            onLongPress={toggleClient}
          />
        )}
      />
    </Screen>
  );
}
