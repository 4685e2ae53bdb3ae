import { searchClients } from '@regulars/book/clients/client-queries.ts';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery, usePagedBookQuery } from '../../state/use-book-query.ts';
import { SearchField } from '../../ui/fields/SearchField.tsx';
import { CircledIcon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme/tokens.ts';
import { ClientRow } from '../clients/ClientRow.tsx';
import { QuickClientForm } from './QuickClientForm.tsx';

const MAX_ARCHIVED_MATCH_COUNT = 10;

interface ClientPickerSheetProps {
  onSelect: (clientId: string) => void;
  onClose: () => void;
}

/** Finds a client or adds a new one. It closes when one is chosen. */
export function ClientPickerSheet({ onSelect, onClose }: ClientPickerSheetProps): ReactElement {
  /** Null until the owner chooses to add a client. Then it is the search text at that moment. */
  const [newClientText, setNewClientText] = useState<string | null>(null);

  function selectClient(clientId: string): void {
    onClose();
    onSelect(clientId);
  }

  if (newClientText !== null) {
    return (
      <Sheet title="New client" onClose={onClose}>
        <QuickClientForm searchText={newClientText} onAdded={selectClient} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Choose a client" onClose={onClose} isScrollable={false}>
      <ClientSearch onSelect={selectClient} onAdd={setNewClientText} />
    </Sheet>
  );
}

interface ClientSearchProps extends Pick<ClientPickerSheetProps, 'onSelect'> {
  onAdd: (searchText: string) => void;
}

function ClientSearch({ onSelect, onAdd }: ClientSearchProps): ReactElement {
  const { today } = useProfile();
  const [searchText, setSearchText] = useState('');
  const { items, loadMore } = usePagedBookQuery(searchClients, { filter: { kind: 'all' }, searchText, today });

  return (
    <>
      <Column gap="xs" style={{ paddingHorizontal: spacing.lg }}>
        <SearchField autoFocus label="Search name or phone" value={searchText} onChange={setSearchText} />
        <ListRow
          title="Add a new client"
          leading={<CircledIcon name="account-plus-outline" size={MIN_TARGET_SIZE} />}
          trailing={null}
          onPress={() => onAdd(searchText)}
        />
      </Column>
      <ScreenList
        data={items}
        scrollResetKey={searchText}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        renderItem={({ item }) => <ClientRow client={item} onPress={onSelect} />}
        ListEmptyComponent={searchText ? <ArchivedMatches searchText={searchText} onSelect={onSelect} /> : null}
      />
    </>
  );
}

/** Shown when no active client matches, so that a returning client is not added twice. */
function ArchivedMatches({
  searchText,
  onSelect,
}: Pick<ClientPickerSheetProps, 'onSelect'> & { searchText: string }): ReactElement | null {
  const { today } = useProfile();
  const matches = useBookQuery(
    searchClients,
    { filter: { kind: 'archived' }, searchText, today },
    MAX_ARCHIVED_MATCH_COUNT,
  );
  if (!matches) return null;
  return (
    <Column>
      <Text color="softText">{matches.length > 0 ? 'Archived' : 'Nobody in your book matches that.'}</Text>
      {matches.map((client) => (
        <ClientRow key={client.id} client={client} onPress={onSelect} />
      ))}
    </Column>
  );
}
