import { getBusyIntervals, type ScheduledItem } from '@regulars/core/appointments/intervals.ts';
import { listOpenStarts } from '@regulars/core/booking/free-times.ts';
import { toLocalDateTime, type LocalDate, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import type { Book } from '../book.ts';
import { getProfile } from '../profile/profile.ts';
import { isOccupyingEntry, listScheduleEntries } from './schedule-queries.ts';

export interface OpenTimeSearch extends Omit<ScheduledItem, 'startAt'> {
  date: LocalDate;
  /** The visit that is being moved. */
  excludedId?: string;
}

/** Returns the future starts on `date` at which a visit fits the working hours without an overlap. */
export async function listOpenTimes(
  book: Book,
  { date, excludedId, ...timing }: OpenTimeSearch,
): Promise<LocalDateTime[]> {
  const [{ timezone, workingHours }, entries] = await Promise.all([
    getProfile(book),
    listScheduleEntries(book, [date]),
  ]);
  const busyIntervals = entries
    .filter((entry) => isOccupyingEntry(entry) && entry.id !== excludedId)
    .flatMap(getBusyIntervals);
  const starts = listOpenStarts({ timezone, workingHours, busyIntervals }, timing, date, book.clock.now());
  return starts.map((startAt) => toLocalDateTime(startAt, timezone));
}
