import { isOccupyingStatus } from '@regulars/core/appointments/appointment.ts';
import { getBusyIntervals, overlapsAny, type ScheduledItem } from '@regulars/core/appointments/intervals.ts';
import { addDays, toLocalDate, type LocalDate } from '@regulars/core/time/local-time.ts';
import { sql, type SQL } from 'drizzle-orm';
import { getProfile } from '../profile/profile.ts';
import type { BookReader } from '../store/database.ts';
import { selectVisits, type VisitListItem } from './appointment-queries.ts';
import { appointments, timeBlocks, type TimeBlock } from './tables.ts';

const blockColumns = {
  id: timeBlocks.id,
  title: timeBlocks.title,
  startAt: timeBlocks.startAt,
  localStart: timeBlocks.localStart,
  durationMin: timeBlocks.durationMin,
};

export type ScheduleEntry =
  ({ kind: 'visit' } & VisitListItem) | ({ kind: 'block' } & Pick<TimeBlock, keyof typeof blockColumns>);

/** Makes one index seek per date, however far apart `dates` are. */
function startsOnDates(table: typeof appointments | typeof timeBlocks, dates: Iterable<LocalDate>): SQL {
  return sql`${table}.rowid in (
    select item.rowid from json_each(${JSON.stringify([...dates])}) as day
    cross join ${table} as item on item.local_start between day.value and day.value || 'T23:59')`;
}

/**
 * Returns the visits and blocks that can fall on `dates`, earliest first. No row is longer than a
 * calendar day, so these are the ones that start on one of `dates` or on the day before.
 */
export async function listScheduleEntries(reader: BookReader, dates: readonly LocalDate[]): Promise<ScheduleEntry[]> {
  const startDates = new Set(dates.flatMap((date) => [addDays(date, -1), date]));
  const [visits, blocks] = await Promise.all([
    selectVisits(reader, startsOnDates(appointments, startDates)),
    reader.db.select(blockColumns).from(timeBlocks).where(startsOnDates(timeBlocks, startDates)),
  ]);
  return [
    ...blocks.map((block) => ({ kind: 'block' as const, ...block })),
    ...visits.map((visit) => ({ kind: 'visit' as const, ...visit })),
  ].sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

export function isOccupyingEntry(entry: ScheduleEntry): boolean {
  return entry.kind === 'block' || isOccupyingStatus(entry.status);
}

/** Returns the visits and blocks whose busy time overlaps that of any of `items`, earliest first. */
export async function findOverlaps(
  reader: BookReader,
  items: readonly ScheduledItem[],
  excludedIds: readonly string[] = [],
): Promise<ScheduleEntry[]> {
  const { timezone } = await getProfile(reader);
  const intervals = items.flatMap(getBusyIntervals);
  const dates = intervals.flatMap(({ start, end }) =>
    [start, end].map((time) => toLocalDate(new Date(time), timezone)),
  );
  const entries = await listScheduleEntries(reader, dates);
  return entries.filter(
    (entry) => isOccupyingEntry(entry) && !excludedIds.includes(entry.id) && overlapsAny(entry, intervals),
  );
}
