import { listOpenTimes, type OpenTimeSearch } from '@regulars/book/appointments/open-times.ts';
import { getDatePart, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { IconButton } from '../../ui/Button.tsx';
import { FieldFrame } from '../../ui/fields/FieldFrame.tsx';
import { OptionGrid } from '../../ui/fields/OptionGrid.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { MIN_TARGET_SIZE } from '../../ui/theme/tokens.ts';

const LABEL = 'Open times';
const COLLAPSED_COLUMN_COUNT = 3;
const EXPANDED_COLUMN_COUNT = 4;

interface OpenTimesProps extends Omit<OpenTimeSearch, 'date'> {
  value: LocalDateTime;
  onChange: (localStart: LocalDateTime) => void;
  /** Opens with all times, instead of one row. */
  isInitiallyExpanded?: boolean;
}

/** Rows have fixed boundaries, so that selecting a start does not move it from under the finger. */
function getNearestRow(starts: LocalDateTime[], selectedStart: LocalDateTime): LocalDateTime[] {
  const rows = chunk(starts, COLLAPSED_COLUMN_COUNT);
  return rows.find((row) => row.some((start) => start >= selectedStart)) ?? rows.at(-1) ?? [];
}

/** Offers the times on the date of `value` at which the visit fits. Renders nothing for a past date. */
export function OpenTimes({
  value,
  onChange,
  isInitiallyExpanded = false,
  ...search
}: OpenTimesProps): ReactElement | null {
  const { formatter, today } = useProfile();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const starts = useBookQuery(listOpenTimes, { ...search, date: getDatePart(value) });
  if (value < today) return null;
  if (!starts)
    return (
      <FieldFrame label={LABEL}>
        <Row style={{ height: MIN_TARGET_SIZE }} />
      </FieldFrame>
    );

  const visibleStarts = isExpanded ? starts : getNearestRow(starts, value);
  return (
    <FieldFrame label={LABEL} hint={starts.length === 0 ? 'None in your working hours that day.' : undefined}>
      <Row gap="xs">
        <Column fill>
          <OptionGrid
            label={LABEL}
            columnCount={isExpanded ? EXPANDED_COLUMN_COUNT : COLLAPSED_COLUMN_COUNT}
            options={visibleStarts}
            formatOption={(start) => formatter.formatTime(start)}
            value={value}
            onChange={onChange}
          />
        </Column>
        {visibleStarts.length < starts.length && (
          <IconButton icon="chevron-down" label="Show all open times" onPress={() => setIsExpanded(true)} />
        )}
      </Row>
    </FieldFrame>
  );
}
