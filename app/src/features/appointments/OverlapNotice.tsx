import { findOverlaps } from '@regulars/book/appointments/schedule-queries.ts';
import type { ScheduledItem } from '@regulars/core/appointments/intervals.ts';
import type { ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { Notice } from '../../ui/Notice.tsx';
import { formatEntryTitle, useVisitFormatter } from './visit-text.ts';

interface OverlapNoticeProps {
  items: ScheduledItem[];
  /** The stored rows that `items` will replace. */
  excludedIds?: string[];
  /** The verb in "You can still save." */
  actionName?: string;
}

/** Names the first visit or block that overlaps `items`. Renders nothing if there is none. */
export function OverlapNotice({
  items,
  excludedIds = [],
  actionName = 'save',
}: OverlapNoticeProps): ReactElement | null {
  const { formatter, today } = useProfile();
  const { formatTimeRange } = useVisitFormatter();
  const [first, ...others] = useBookQuery(findOverlaps, items, excludedIds) ?? [];
  if (!first) return null;

  const dateText = formatter.formatNearbyDate(first.localStart, today);
  const othersText = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    <Notice
      icon="calendar-alert-outline"
      message={`Overlaps ${formatEntryTitle(first)} on ${dateText}, ${formatTimeRange(first)}${othersText}. You can still ${actionName}.`}
    />
  );
}
