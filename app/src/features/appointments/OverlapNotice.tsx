import { findOverlaps } from '@regulars/book/appointments/schedule-queries.ts';
import type { ScheduledItem } from '@regulars/core/appointments/intervals.ts';
import { isAllDayBlock } from '@regulars/core/appointments/time-block.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Notice } from '../../ui/Notice.tsx';
import { formatEntryTitle, useVisitFormatter } from './visit-text.ts';

interface OverlapNoticeProps {
  items: ScheduledItem[];
  /** The stored rows that `items` will replace. */
  excludedIds?: string[];
  /** Set when `items` are blocks themselves. */
  ignoresBlocks?: boolean;
  /** The verb in "You can still save." */
  actionName?: string;
}

/** Names the first visit or block that overlaps `items`. Renders nothing if there is none. */
export function OverlapNotice({
  items,
  excludedIds = [],
  ignoresBlocks,
  actionName = 'save',
}: OverlapNoticeProps): ReactElement | null {
  const { profile, formatter, today } = useProfile();
  const { formatTimeRange } = useVisitFormatter();
  const overlaps = useBookQuery(findOverlaps, items, excludedIds) ?? [];
  const [first, ...others] = ignoresBlocks ? overlaps.filter(({ kind }) => kind === 'visit') : overlaps;
  if (!first) return null;

  const dateText = formatter.formatNearbyDate(first.localStart, today);
  const timeText = isAllDayBlock(first, profile.timezone) ? 'all day' : formatTimeRange(first);
  const othersText = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    <Notice
      icon="calendar-alert-outline"
      message={`Overlaps ${formatEntryTitle(first)} on ${dateText}, ${timeText}${othersText}. You can still ${actionName}.`}
    />
  );
}
