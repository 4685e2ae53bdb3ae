import { searchClients } from '@regulars/book/clients/client-queries.ts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { usePagedBookQuery } from '../../state/use-book-query.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { SearchField } from '../../ui/fields/SearchField.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { ClientRow } from '../clients/ClientRow.tsx';

export function MergeWithScreen({ navigation, route }: ScreenProps<'MergeWith'>): ReactElement {
  const { clientId } = route.params;
  const { today } = useProfile();
  const [searchText, setSearchText] = useState('');
  const { items, loadMore } = usePagedBookQuery(searchClients, { filter: { kind: 'all' }, searchText, today });

  function openPreview(otherId: string): void {
    navigation.navigate('MergeClients', { clientIds: [clientId, otherId], returnTo: 'ClientDetail' });
  }

  return (
    <Screen title="Merge with…" isScrollable={false}>
      <Column style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.xs }}>
        <SearchField label="Search name or phone" value={searchText} onChange={setSearchText} />
      </Column>
      <ScreenList
        data={items?.filter(({ id }) => id !== clientId)}
        scrollResetKey={searchText}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        renderItem={({ item }) => <ClientRow client={item} onPress={openPreview} />}
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title="Nobody else matches"
            message="To merge an archived client, start from that client’s page."
          />
        }
      />
    </Screen>
  );
}
