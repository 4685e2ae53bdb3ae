import { createPlan, type ImportPlan } from '@regulars/book/import/import-plan.ts';
import { createContactSheet, type ContactCard } from '@regulars/book/import/sources/contact-sheet.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { foldText } from '@regulars/core/text/normalize.ts';
import { difference, sortBy, union, xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useServices } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { SearchField } from '../../ui/fields/SearchField.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { ScreenList } from '../../ui/screen/ScreenList.tsx';
import { spacing } from '../../ui/theme/tokens.ts';
import { ClientAvatar } from '../clients/ClientAvatar.tsx';
import type { ContactSelection } from './use-import-flow.ts';

interface ContactsStepProps {
  selection: ContactSelection;
  onChange: (selection: ContactSelection) => void;
  onImport: (plan: ImportPlan) => void;
}

interface ContactItem extends ContactCard {
  index: number;
  foldedName: string;
}

/** Returns the contacts that have a name, in name order. */
function listContactItems(contacts: readonly ContactCard[]): ContactItem[] {
  const items = contacts.map((contact, index) => ({ ...contact, index, foldedName: foldText(contact.fullName) }));
  return sortBy(
    items.filter(({ firstName, lastName }) => firstName || lastName),
    ['foldedName'],
  );
}

export function ContactsStep({ selection, onChange, onImport }: ContactsStepProps): ReactElement {
  const { contacts, selectedIndexes, isLimited } = selection;
  const { today } = useProfile();
  const { launcher } = useServices();
  const openSettings = useAction(() => launcher.openAppSettings());
  const [searchText, setSearchText] = useState('');

  const allItems = useMemo(() => listContactItems(contacts), [contacts]);
  const foldedSearch = foldText(searchText.trim());
  const items = allItems.filter(({ foldedName }) => foldedName.includes(foldedSearch));
  const shownIndexes = items.map(({ index }) => index);
  const areAllSelected = shownIndexes.every((index) => selectedIndexes.has(index));

  function updateSelection(combine: (selected: number[], indexes: number[]) => number[], indexes: number[]): void {
    onChange({ ...selection, selectedIndexes: new Set(combine([...selectedIndexes], indexes)) });
  }

  function importSelection(): void {
    const selectedContacts = allItems.filter(({ index }) => selectedIndexes.has(index));
    onImport(createPlan(createContactSheet('Your contacts', selectedContacts), today));
  }

  const actions = items.length > 0 && (
    <Button
      isCompact
      variant="text"
      label={areAllSelected ? 'Select none' : 'Select all'}
      onPress={() => updateSelection(areAllSelected ? difference : union, shownIndexes)}
    />
  );
  const importLabel =
    selectedIndexes.size > 0 ? `Import ${formatCount(selectedIndexes.size, 'contact')}` : 'Choose your clients';
  const footer = <Button label={importLabel} isDisabled={selectedIndexes.size === 0} onPress={importSelection} />;

  return (
    <Screen title="Contacts" isScrollable={false} actions={actions} footer={footer}>
      <Column gap="md" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
        <SearchField label="Search contacts" value={searchText} onChange={setSearchText} />
        {isLimited && (
          <Notice
            tone="neutral"
            message="Regulars sees only the contacts you’ve shared with it."
            action={{ label: 'Share more in Settings', onPress: openSettings.run }}
          />
        )}
      </Column>
      <ScreenList
        data={items}
        scrollResetKey={foldedSearch}
        keyExtractor={({ index }) => String(index)}
        ListEmptyComponent={
          <EmptyState
            icon="contacts-outline"
            title="No contacts found"
            message={foldedSearch ? 'Try another name.' : 'Go back to import a file instead.'}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.fullName}
            subtitle={item.phones[0]?.number ?? item.emails[0]}
            leading={<ClientAvatar client={{ ...item, avatarPhotoId: null }} />}
            isChecked={selectedIndexes.has(item.index)}
            onPress={() => updateSelection(xor, [item.index])}
          />
        )}
      />
    </Screen>
  );
}
