import { setClientsArchived } from '@regulars/book/clients/client-commands.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction, useBookAction } from '../../state/use-action.ts';
import { Button } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { Row } from '../../ui/layout.tsx';

interface SelectionActionsProps {
  clientIds: string[];
  areArchived: boolean;
  onDone: () => void;
}

export function SelectionActions({ clientIds, areArchived, onDone }: SelectionActionsProps): ReactElement {
  const book = useBook();
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const setArchived = useBookAction(setClientsArchived);
  const isDisabled = clientIds.length === 0;

  const toggleArchived = useAction(async () => {
    await book.write((tx) => setClientsArchived(tx, clientIds, !areArchived));
    showToast(`${formatCount(clientIds.length, 'client')} ${areArchived ? 'back in your book' : 'archived'}`, {
      label: 'Undo',
      onPress: () => setArchived.run(clientIds, areArchived),
    });
    onDone();
  });

  function openComposer(): void {
    navigation.navigate('Composer', { clientIds });
    onDone();
  }

  return (
    <Row gap="sm">
      <Button
        fill
        label={areArchived ? 'Unarchive' : 'Archive'}
        variant="outline"
        isDisabled={isDisabled}
        onPress={toggleArchived.run}
      />
      {!areArchived && (
        <Button fill label="Message" icon="message-outline" isDisabled={isDisabled} onPress={openComposer} />
      )}
    </Row>
  );
}
