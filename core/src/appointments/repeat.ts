import {
  addDays,
  addMonths,
  countDaysBetween,
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
} from '../time/local-time.ts';

export const REPEAT_WEEK_OPTIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 16, 26] as const;

/** The last date that a series starting on `firstDate` can include. */
export function getRepeatLimit(firstDate: LocalDate): LocalDate {
  return addDays(addMonths(firstDate, 12), -1);
}

/** Includes both ends. `lastDate` defaults to, and is capped at, `getRepeatLimit(firstDate)`. */
export function listRepeatDates(firstDate: LocalDate, stepDays: number, lastDate: LocalDate | null): LocalDate[] {
  const limit = getRepeatLimit(firstDate);
  const endDate = lastDate && lastDate < limit ? lastDate : limit;
  const dates: LocalDate[] = [];
  for (let date = firstDate; date <= endDate; date = addDays(date, stepDays)) dates.push(date);
  return dates;
}

/** The starts after `firstStart`. They keep its wall-clock time across daylight saving transitions. */
export function listRepeatStarts(
  firstStart: LocalDateTime,
  repeatWeeks: number | null,
  repeatUntil: LocalDate | null,
): LocalDateTime[] {
  if (!repeatWeeks) return [];
  return listRepeatDates(getDatePart(firstStart), repeatWeeks * 7, repeatUntil)
    .slice(1)
    .map((date) => `${date}T${getTimePart(firstStart)}`);
}

/** A change of the start of one occurrence. */
interface Move {
  from: LocalDateTime;
  to: LocalDateTime | LocalDate;
}

/** Returns the date of `start`, moved by as many days as `move`. */
export function shiftDate(start: LocalDateTime, move: Move): LocalDate {
  return addDays(getDatePart(start), countDaysBetween(getDatePart(move.from), getDatePart(move.to)));
}

/** Applies the move of one occurrence to `start`, which keeps its own time if only the date moved. */
export function shiftStart(start: LocalDateTime, move: Move): LocalDateTime {
  const hasTimeChanged = getTimePart(move.from) !== getTimePart(move.to);
  return `${shiftDate(start, move)}T${getTimePart(hasTimeChanged ? move.to : start)}`;
}

export function formatRepeat(repeatWeeks: number): string {
  return repeatWeeks === 1 ? 'Every week' : `Every ${repeatWeeks} weeks`;
}
