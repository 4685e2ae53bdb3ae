import type { SeriesScope } from '@regulars/core/appointments/appointment.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../ui/Sheet.tsx';

interface ScopeSheetProps {
  title: string;
  /** The name of one occurrence, such as "visit". */
  noun: string;
  laterCount: number;
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
}

/** Asks which occurrences of a series to cancel or delete. */
export function ScopeSheet({ noun, laterCount, onSelect, ...sheetProps }: ScopeSheetProps): ReactElement {
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: `This ${noun}`,
          icon: 'calendar-remove-outline',
          isDestructive: true,
          onPress: () => onSelect('single'),
        },
        {
          label: 'This and later',
          description: `${formatCount(laterCount + 1, noun)} in all`,
          icon: 'calendar-multiple',
          isDestructive: true,
          onPress: () => onSelect('following'),
        },
      ]}
    />
  );
}
