import { assignColumns, splitAtMidnight, type PositionedSegment } from '@regulars/core/appointments/day-layout.ts';
import { getBusyIntervals, overlapsAny } from '@regulars/core/appointments/intervals.ts';
import { isAllDayBlock } from '@regulars/core/appointments/time-block.ts';
import type { LocalDate } from '@regulars/core/time/local-time.ts';
import { partition } from 'es-toolkit';
import { getProfile } from '../profile/profile.ts';
import type { BookReader } from '../store/database.ts';
import { isOccupyingEntry, listScheduleEntries, type ScheduleEntry } from './schedule-queries.ts';

export type EntrySegment = PositionedSegment<ScheduleEntry>;

export interface CalendarDay {
  date: LocalDate;
  allDayBlocks: ScheduleEntry[];
  segments: EntrySegment[];
}

/** A cancelled visit stays in the calendar until another visit or a block takes its time. */
function omitReplacedCancellations(entries: ScheduleEntry[]): ScheduleEntry[] {
  const busyIntervals = entries.filter(isOccupyingEntry).flatMap(getBusyIntervals);
  return entries.filter(
    (entry) => !(entry.kind === 'visit' && entry.status === 'cancelled' && overlapsAny(entry, busyIntervals)),
  );
}

export async function listCalendarDays(reader: BookReader, dates: readonly LocalDate[]): Promise<CalendarDay[]> {
  const [{ timezone }, entries] = await Promise.all([getProfile(reader), listScheduleEntries(reader, dates)]);
  const [allDayBlocks, timedEntries] = partition(
    omitReplacedCancellations(entries),
    (entry) => entry.kind === 'block' && isAllDayBlock(entry, timezone),
  );
  const segments = timedEntries.flatMap((entry) => splitAtMidnight(entry, timezone));
  return dates.map((date) => ({
    date,
    allDayBlocks: allDayBlocks.filter(({ localStart }) => localStart.startsWith(date)),
    segments: assignColumns(segments.filter((segment) => segment.date === date)),
  }));
}
