import { listClientTags, type ClientFilter } from '@regulars/book/clients/client-queries.ts';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';

interface ClientFiltersProps {
  selectedFilter: ClientFilter;
  onSelect: (filter: ClientFilter) => void;
  hidesArchived?: boolean;
}

export function ClientFilters({ selectedFilter, onSelect, hidesArchived }: ClientFiltersProps): ReactElement {
  const tags = useBookQuery(listClientTags) ?? [];
  const options: { label: string; filter: ClientFilter }[] = [
    { label: 'All', filter: { kind: 'all' } },
    { label: 'Due for return', filter: { kind: 'due' } },
    { label: 'New', filter: { kind: 'newThisMonth' } },
    ...tags.map(({ tag }) => ({ label: tag, filter: { kind: 'tag', tag } as const })),
  ];
  if (!hidesArchived) options.push({ label: 'Archived', filter: { kind: 'archived' } });
  return (
    <ChipScroller>
      {options.map(({ label, filter }) => (
        <Chip
          key={JSON.stringify(filter)}
          role="radio"
          label={label}
          isSelected={isEqual(filter, selectedFilter)}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipScroller>
  );
}
