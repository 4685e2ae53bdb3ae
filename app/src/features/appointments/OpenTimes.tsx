import { listOpenTimes, type OpenTimeSearch } from '@regulars/book/appointments/open-times.ts';
import { getDatePart, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { FieldFrame } from '../../ui/fields/FieldFrame.tsx';
import { OptionGrid } from '../../ui/fields/OptionGrid.tsx';

const LABEL = 'Open times';

interface OpenTimesProps extends Omit<OpenTimeSearch, 'date'> {
  value: LocalDateTime;
  onChange: (localStart: LocalDateTime) => void;
  /** Shows all times in a grid, instead of one line that scrolls. */
  isExpanded?: boolean;
}

/** Offers the times on the date of `value` at which the visit fits. Renders nothing for a past date. */
export function OpenTimes({ value, onChange, isExpanded, ...search }: OpenTimesProps): ReactElement | null {
  const { formatter, today } = useProfile();
  const starts = useBookQuery(listOpenTimes, { ...search, date: getDatePart(value) });
  if (!starts || value < today) return null;

  const formatOption = (start: LocalDateTime): string => formatter.formatTime(start);
  return (
    <FieldFrame label={LABEL} hint={starts.length === 0 ? 'None in your working hours that day.' : undefined}>
      {isExpanded ? (
        <OptionGrid
          label={LABEL}
          columnCount={4}
          options={starts}
          formatOption={formatOption}
          value={value}
          onChange={onChange}
        />
      ) : (
        <ChipScroller>
          {starts.map((start) => (
            <Chip
              key={start}
              role="radio"
              label={formatOption(start)}
              isSelected={start === value}
              onPress={() => onChange(start)}
            />
          ))}
        </ChipScroller>
      )}
    </FieldFrame>
  );
}
