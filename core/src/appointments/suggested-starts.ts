import type { WorkingHours } from '../profile/working-hours.ts';
import {
  addDays,
  countDaysBetween,
  getDatePart,
  getTimePart,
  getWeekday,
  MINUTES_PER_DAY,
  toLocalTime,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
} from '../time/local-time.ts';

const STEP_MIN = 15;
const LAST_START_MINUTE = MINUTES_PER_DAY - STEP_MIN;
const CLOSED_DAY_START = '09:00';

/** The opening time on `date`, or the next quarter hour if `date` is today and that is later. */
export function suggestStart(date: LocalDate, localNow: LocalDateTime, workingHours: WorkingHours): LocalDateTime {
  const openingTime = workingHours.find(({ weekday }) => weekday === getWeekday(date))?.start ?? CLOSED_DAY_START;
  if (date !== getDatePart(localNow) || getTimePart(localNow) <= openingTime) return `${date}T${openingTime}`;
  const nextMinute = Math.ceil(toMinuteOfDay(getTimePart(localNow)) / STEP_MIN) * STEP_MIN;
  return `${date}T${toLocalTime(Math.min(nextMinute, LAST_START_MINUTE))}`;
}

/** The weekday and time of `visitStart`, in the week nearest to the return interval that is after `today`. */
export function suggestNextVisitStart(
  visitStart: LocalDateTime,
  returnIntervalDays: number,
  today: LocalDate,
): LocalDateTime {
  const visitDate = getDatePart(visitStart);
  const elapsedWeeks = Math.floor(countDaysBetween(visitDate, today) / 7);
  const weekCount = Math.max(Math.round(returnIntervalDays / 7), elapsedWeeks + 1);
  return `${addDays(visitDate, weekCount * 7)}T${getTimePart(visitStart)}`;
}
