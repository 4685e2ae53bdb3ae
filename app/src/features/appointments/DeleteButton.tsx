import type { BookTransaction } from '@regulars/book/store/transaction.ts';
import type { SeriesScope } from '@regulars/core/appointments/appointment.ts';
import { useState, type ReactElement } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useAction } from '../../state/use-action.ts';
import { IconButton } from '../../ui/Button.tsx';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { ScopeSheet } from './ScopeSheet.tsx';

interface DeleteButtonProps {
  /** What is deleted, such as "visit". */
  noun: string;
  /** The number of later occurrences in its series. */
  laterCount?: number;
  confirmationMessage: string;
  command: (tx: BookTransaction, scope: SeriesScope) => Promise<void>;
  onDeleted: () => void;
}

/** Asks for the scope if the series has later occurrences, and otherwise for confirmation. */
export function DeleteButton({
  noun,
  laterCount = 0,
  confirmationMessage,
  command,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const book = useBook();
  const { confirm } = useFeedback();
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);

  const deleteInScope = useAction(async (scope: SeriesScope) => {
    await book.write((tx) => command(tx, scope));
    onDeleted();
  });
  const requestDeletion = useAction(async () => {
    if (laterCount > 0) return setIsScopeSheetOpen(true);
    const isConfirmed = await confirm({
      title: `Delete this ${noun}?`,
      message: confirmationMessage,
      confirmLabel: `Delete ${noun}`,
      isDestructive: true,
    });
    if (isConfirmed) deleteInScope.run('single');
  });

  return (
    <>
      <IconButton icon="trash-can-outline" label="Delete" onPress={requestDeletion.run} />
      {isScopeSheetOpen && (
        <ScopeSheet
          title="Delete for good"
          noun={noun}
          laterCount={laterCount}
          onSelect={deleteInScope.run}
          onClose={() => setIsScopeSheetOpen(false)}
        />
      )}
    </>
  );
}
