import { listOpenTimes, type OpenTimeSearch } from '@regulars/book/appointments/open-times.ts';
import { getDatePart, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Chip, ChipScroller } from '../../ui/Chip.tsx';
import { FieldFrame } from '../../ui/fields/FieldFrame.tsx';
import { Row } from '../../ui/layout.tsx';

interface OpenTimesProps extends Omit<OpenTimeSearch, 'date'> {
  value: LocalDateTime;
  onChange: (localStart: LocalDateTime) => void;
  /** Shows all times at once, instead of one line that scrolls. */
  wrap?: boolean;
}

/** Offers the times on the date of `value` at which the visit fits. */
export function OpenTimes({ value, onChange, wrap, ...search }: OpenTimesProps): ReactElement {
  const { formatter } = useProfile();
  const starts = useBookQuery(listOpenTimes, { ...search, date: getDatePart(value) });
  const chips = starts?.map((start) => (
    <Chip
      key={start}
      role="radio"
      label={formatter.formatTime(start)}
      isSelected={start === value}
      onPress={() => onChange(start)}
    />
  ));
  return (
    <FieldFrame
      label="Open times"
      hint={starts?.length === 0 ? 'No room left in your working hours that day.' : undefined}
    >
      {wrap ? (
        <Row gap="sm" wrap>
          {chips}
        </Row>
      ) : (
        <ChipScroller>{chips}</ChipScroller>
      )}
    </FieldFrame>
  );
}
