import { listDuplicatePairs } from '@regulars/book/duplicates/find-duplicates.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { ListCard } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';

/**
 * An import matches only by phone and email, so it can add a client whose name is already in the book.
 * The card is not a link: after a merge, the summary's Undo could delete the merged client.
 */
export function PossibleDuplicatesCard({ addedClientIds }: { addedClientIds: readonly string[] }): ReactElement | null {
  const pairs = useBookQuery(listDuplicatePairs) ?? [];
  const addedIds = new Set(addedClientIds);
  const pairCount = pairs.filter(({ clientIds }) => clientIds.some((id) => addedIds.has(id))).length;
  if (pairCount === 0) return null;
  return (
    <ListCard>
      <ListRow
        icon="account-multiple-outline"
        title={`${formatCount(pairCount, 'client')} may be in twice`}
        subtitle="Merge them in More › Duplicate clients"
      />
    </ListCard>
  );
}
