import type { ReplacePreview } from '@regulars/book/archive/replace-plan.ts';
import { listClientsById } from '@regulars/book/clients/client-queries.ts';
import { formatClientName } from '@regulars/core/clients/client-name.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { formatAllRecordCounts, formatNames, MAX_LISTED_NAME_COUNT } from './archive-text.ts';

interface ReplaceConfirmationProps {
  preview: ReplacePreview;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReplaceConfirmation({ preview, onConfirm, onCancel }: ReplaceConfirmationProps): ReactElement {
  const { removedIds, revertedCount, strategy } = preview;
  const clientIds = removedIds.clients ?? [];
  const clients = useBookQuery(listClientsById, clientIds.slice(0, MAX_LISTED_NAME_COUNT)) ?? [];
  const removedText = formatAllRecordCounts(mapValues(removedIds, (ids) => ids.length));

  return (
    <>
      <Column gap="xs">
        <Text variant="strong">{removedText ? `This removes ${removedText}.` : 'Nothing is removed.'}</Text>
        {clients.length > 0 && (
          <Text color="softText">
            Not in the archive: {formatNames(clients.map(formatClientName), clientIds.length)}.
          </Text>
        )}
        {revertedCount > 0 && (
          <Text color="softText">Your later changes to {formatCount(revertedCount, 'item')} are undone.</Text>
        )}
      </Column>
      <Column gap="sm">
        {strategy === 'edit' && (
          <Notice
            icon="cloud-alert-outline"
            message="This counts as new edits. Sync will make the same changes to your cloud copy and your other phones."
          />
        )}
        <Notice
          tone="accent"
          icon="history"
          message="A copy of your book as it is now is kept first, so you can go back to it."
        />
      </Column>
      <Column gap="sm">
        <Button label="Replace my book" variant="danger" onPress={onConfirm} />
        <Button label="Cancel" variant="outline" onPress={onCancel} />
      </Column>
    </>
  );
}
