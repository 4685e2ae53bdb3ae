import {
  countClients,
  searchClientIds,
  searchClients,
  type ClientFilter,
} from '@regulars/book/clients/client-queries.ts';
import type { Recipient } from '@regulars/core/templates/audience.ts';
import { union, xor } from 'es-toolkit';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useBook } from '../../../state/BookProvider.tsx';
import { useProfile } from '../../../state/ProfileProvider.tsx';
import { useAction } from '../../../state/use-action.ts';
import { useBookQuery, usePagedBookQuery } from '../../../state/use-book-query.ts';
import { Button } from '../../../ui/Button.tsx';
import { FieldFrame, PickerButton } from '../../../ui/fields/FieldFrame.tsx';
import { SearchField } from '../../../ui/fields/SearchField.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ScreenList } from '../../../ui/screen/ScreenList.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme/tokens.ts';
import { ClientFilters } from '../../clients/ClientFilters.tsx';
import { ClientRow } from '../../clients/ClientRow.tsx';
import { formatRecipientSummary } from '../message-labels.ts';

interface RecipientSheetProps {
  initialIds: string[];
  onClose: (selectedIds: string[]) => void;
}

function RecipientSheet({ initialIds, onClose }: RecipientSheetProps): ReactElement {
  const book = useBook();
  const { today } = useProfile();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [filter, setFilter] = useState<ClientFilter>({ kind: 'all' });
  const [searchText, setSearchText] = useState('');
  const search = { filter, searchText, today };
  const { items, loadMore } = usePagedBookQuery(searchClients, search);
  const matchCount = useBookQuery(countClients, search) ?? 0;

  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);
  const toggleClient = useCallback((clientId: string) => setSelectedIds((ids) => xor(ids, [clientId])), []);
  const selectMatches = useAction(async () => setSelectedIds(union(selectedIds, await searchClientIds(book, search))));

  return (
    <Sheet title="Choose clients" isScrollable={false} onClose={() => onClose(selectedIds)}>
      <Column gap="sm" style={{ paddingHorizontal: spacing.lg }}>
        <SearchField label="Search name or phone" value={searchText} onChange={setSearchText} />
        <ClientFilters selectedFilter={filter} onSelect={setFilter} hidesArchived />
      </Column>
      <Row justify="space-between">
        <Button
          isCompact
          variant="text"
          label={`Select all ${matchCount.toLocaleString('en')}`}
          isDisabled={matchCount === 0}
          onPress={selectMatches.run}
        />
        {selectedIds.length > 0 && <Button isCompact variant="text" label="Clear" onPress={() => setSelectedIds([])} />}
      </Row>
      <ScreenList
        data={items}
        scrollResetKey={JSON.stringify(search)}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        renderItem={({ item }) => (
          <ClientRow client={item} isChecked={selectedIdSet.has(item.id)} onPress={toggleClient} />
        )}
        ListEmptyComponent={<Text color="softText">No clients here. Try another search or filter.</Text>}
      />
      <Row gap="lg" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}>
        <Text role="status" variant="strong">
          {selectedIds.length.toLocaleString('en')} selected
        </Text>
        <Button fill label="Done" isDisabled={selectMatches.isPending} onPress={() => onClose(selectedIds)} />
      </Row>
    </Sheet>
  );
}

interface RecipientsFieldProps {
  recipients: Recipient[];
  onChange: (clientIds: string[]) => void;
}

export function RecipientsField({ recipients, onChange }: RecipientsFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [firstRecipient] = recipients;
  return (
    <FieldFrame label="To">
      <PickerButton
        label="To"
        icon="account-multiple-plus-outline"
        placeholder="Choose clients or a tag"
        valueText={firstRecipient && formatRecipientSummary(firstRecipient, recipients.length)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecipientSheet
          initialIds={recipients.map(({ id }) => id)}
          onClose={(clientIds) => {
            setIsOpen(false);
            onChange(clientIds);
          }}
        />
      )}
    </FieldFrame>
  );
}
