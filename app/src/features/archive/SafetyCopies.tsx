import type { SafetyCopy } from '@regulars/book/archive/archive-state.ts';
import { deleteSafetyCopy, listSafetyCopies } from '@regulars/book/archive/safety-copies.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { toLocalDateTime } from '@regulars/core/time/local-time.ts';
import { useState, type ReactElement } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { useBookQuery } from '../../state/use-book-query.ts';
import { ListCard } from '../../ui/Card.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { ActionSheet } from '../../ui/Sheet.tsx';
import type { Restore } from './use-restore.ts';

interface SafetyCopiesProps {
  onRestore: Restore['run'];
}

function SafetyCopyRow({ copy, onRestore }: SafetyCopiesProps & { copy: SafetyCopy }): ReactElement {
  const book = useBook();
  const { confirm } = useFeedback();
  const { profile, formatter, today } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const createdAt = toLocalDateTime(copy.createdAt, profile.timezone);
  const name = `${formatter.formatNearbyDate(createdAt, today)}, ${formatter.formatTime(createdAt)}`;

  const restoreCopy = (): void => onRestore(async () => ({ name, reader: await book.files.openReader(copy.path) }));
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this copy?',
      message: 'You won’t be able to go back to it. Your current book stays as it is.',
      confirmLabel: 'Delete copy',
      isDestructive: true,
    });
    if (isConfirmed) await deleteSafetyCopy(book, copy.path);
  });

  return (
    <>
      <ListRow
        icon="history"
        title={name}
        subtitle={formatCount(copy.clientCount, 'client')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={name}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            { label: 'Restore this copy', icon: 'backup-restore', onPress: restoreCopy },
            { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: confirmDeletion.run },
          ]}
        />
      )}
    </>
  );
}

export function SafetyCopies({ onRestore }: SafetyCopiesProps): ReactElement | null {
  const copies = useBookQuery(listSafetyCopies) ?? [];
  if (copies.length === 0) return null;
  return (
    <Section title="Kept before replacing">
      <ListCard>
        {copies.map((copy) => (
          <SafetyCopyRow key={copy.path} copy={copy} onRestore={onRestore} />
        ))}
      </ListCard>
    </Section>
  );
}
