import { deleteClient, setClientsArchived } from '@regulars/book/clients/client-commands.ts';
import type { Client } from '@regulars/book/clients/tables.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, useBookAction } from '../../state/use-action.ts';
import { IconButton } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { ActionSheet, type SheetAction } from '../../ui/Sheet.tsx';

export function ClientMenu({ client }: { client: Client }): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const setArchived = useBookAction(setClientsArchived);
  const name = formatClientName(client);

  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        'Their details, gallery and upcoming visits are erased for good. Past visits stay in your takings, without a name.',
      confirmLabel: 'Delete client',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await book.write((tx) => deleteClient(tx, client.id));
    navigation.goBack();
  });

  const actions: SheetAction[] = [
    {
      label: client.archived ? 'Unarchive' : 'Archive',
      description: client.archived
        ? undefined
        : 'Keeps their history, and leaves them out of reminders and group messages',
      icon: 'archive-outline',
      onPress: () => setArchived.run([client.id], !client.archived),
    },
    {
      label: 'Merge with…',
      icon: 'call-merge',
      onPress: () => navigation.navigate('MergeWith', { clientId: client.id }),
    },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: confirmDeletion.run },
  ];

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
      />
      <IconButton icon="dots-vertical" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={name} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
