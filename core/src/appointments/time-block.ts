import type { WorkingHours } from '../profile/working-hours.ts';
import {
  addDays,
  addMinutes,
  getTimePart,
  getWeekday,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toInstant,
  toLocalDate,
  toLocalDateTime,
  toLocalTime,
  toMinuteOfDay,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '../time/local-time.ts';
import { DEFAULT_DURATION_MIN } from './appointment.ts';
import type { ScheduledItem } from './intervals.ts';
import { listRepeatDates } from './repeat.ts';

/** As an end time, the midnight at the end of the day. */
export const MIDNIGHT: LocalTime = '00:00';

export interface BlockTimes {
  isAllDay: boolean;
  startTime: LocalTime;
  endTime: LocalTime;
}

export interface BlockDates {
  date: LocalDate;
  /** The last day of an all-day block. */
  lastDate: LocalDate;
  /** A number is an interval in weeks. */
  repeat: number | 'workingDays' | null;
  repeatUntil: LocalDate | null;
}

type BlockSchedule = BlockDates & Pick<BlockTimes, 'isAllDay'>;

const ALL_DAY_TIMES: BlockTimes = { isAllDay: true, startTime: MIDNIGHT, endTime: MIDNIGHT };
const DEFAULT_START_TIME: LocalTime = '12:00';

/** The end is capped at midnight. */
export function createBlockTimes(startTime: LocalTime, durationMin = DEFAULT_DURATION_MIN): BlockTimes {
  const endTime = toLocalTime(Math.min(toMinuteOfDay(startTime) + durationMin, MINUTES_PER_DAY));
  return { isAllDay: false, startTime, endTime };
}

/** Returns the end time that keeps the length of `times` when they begin at `startTime` instead. */
export function moveEndTime(times: BlockTimes, startTime: LocalTime): LocalTime {
  const durationMin = toMinuteOfDay(times.endTime) - toMinuteOfDay(times.startTime);
  return createBlockTimes(startTime, durationMin > 0 ? durationMin : DEFAULT_DURATION_MIN).endTime;
}

/** The duration follows the wall clock, so a whole day lasts 23 or 25 hours at a daylight saving transition. */
export function scheduleBlock(
  date: LocalDate,
  times: BlockTimes,
  timezone: string,
): Omit<ScheduledItem, 'processingGaps'> {
  const { startTime, endTime } = times.isAllDay ? ALL_DAY_TIMES : times;
  const startAt = toInstant(`${date}T${startTime}`, timezone);
  const endAt = toInstant(endTime === MIDNIGHT ? addDays(date, 1) : `${date}T${endTime}`, timezone);
  return { startAt, durationMin: Math.max((Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS, 0) };
}

export function isAllDayBlock({ startAt, durationMin }: ScheduledItem, timezone: string): boolean {
  const isDateBoundary = (instant: Instant): boolean =>
    toLocalDate(addMinutes(instant, -1), timezone) !== toLocalDate(instant, timezone);
  return isDateBoundary(startAt) && isDateBoundary(addMinutes(startAt, durationMin));
}

/** The inverse of `scheduleBlock`. An all-day block gets default times, which apply if it is made a timed one. */
export function getBlockTimes(block: ScheduledItem, timezone: string): BlockTimes {
  if (isAllDayBlock(block, timezone)) return { ...createBlockTimes(DEFAULT_START_TIME), isAllDay: true };
  const toTime = (instant: Instant): LocalTime => getTimePart(toLocalDateTime(instant, timezone));
  return {
    isAllDay: false,
    startTime: toTime(block.startAt),
    endTime: toTime(addMinutes(block.startAt, block.durationMin)),
  };
}

export function isMultiDayBlock({ isAllDay, date, lastDate }: BlockSchedule): boolean {
  return isAllDay && lastDate > date;
}

/** The dates that each get a row. A block of several days does not repeat. */
export function listBlockDates(schedule: BlockSchedule, workingHours: WorkingHours): LocalDate[] {
  const { date, lastDate, repeat, repeatUntil } = schedule;
  if (isMultiDayBlock(schedule)) return listRepeatDates(date, 1, lastDate);
  if (repeat === null) return [date];
  if (repeat !== 'workingDays') return listRepeatDates(date, repeat * 7, repeatUntil);
  return listRepeatDates(date, 1, repeatUntil).filter(
    (candidate) => candidate === date || workingHours.some(({ weekday }) => weekday === getWeekday(candidate)),
  );
}
