import { DateTime, IANAZone } from 'luxon';

/** A UTC timestamp in the format of `Date.prototype.toISOString`. */
export type Instant = string;
/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** A wall-clock date and time, `YYYY-MM-DDTHH:mm`. Sorts and compares with `LocalDate`. */
export type LocalDateTime = string;

/** A half-open range of dates: `start` is included and `end` is not. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const MINUTES_PER_DAY = 1440;

const midnightOffsetCache = new Map<string, number>();

function getOffsetAtUtcMidnight(epochDay: number, timezone: string): number {
  const cacheKey = `${timezone}/${epochDay}`;
  const offset = midnightOffsetCache.get(cacheKey) ?? IANAZone.create(timezone).offset(epochDay * DAY_MS);
  midnightOffsetCache.set(cacheKey, offset);
  return offset;
}

/** An Intl lookup costs about 0.1 ms on Hermes, so it is made per instant only on transition days. */
function getOffsetMinutes(epochMs: number, timezone: string): number {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offset = getOffsetAtUtcMidnight(epochDay, timezone);
  const isTransitionDay = offset !== getOffsetAtUtcMidnight(epochDay + 1, timezone);
  return isTransitionDay ? IANAZone.create(timezone).offset(epochMs) : offset;
}

export function isValidTimezone(timezone: string): boolean {
  return IANAZone.create(timezone).isValid;
}

export function toLocalDateTime(instant: Instant | Date, timezone: string): LocalDateTime {
  const epochMs = new Date(instant).getTime();
  return new Date(epochMs + getOffsetMinutes(epochMs, timezone) * MINUTE_MS).toISOString().slice(0, 16);
}

export function toLocalDate(instant: Instant | Date, timezone: string): LocalDate {
  return getDatePart(toLocalDateTime(instant, timezone));
}

/** A wall-clock time that does not exist in `timezone` moves forward; see `isSkippedTime`. */
export function toInstant(local: LocalDateTime | LocalDate, timezone: string): Instant {
  const wallClockMs = Date.parse(local.includes('T') ? `${local}Z` : local);
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  // Every offset is under a day, so the instant lies between these two midnights.
  const offset = getOffsetAtUtcMidnight(epochDay - 1, timezone);
  const isNearTransition = offset !== getOffsetAtUtcMidnight(epochDay + 2, timezone);
  if (!isNearTransition) return new Date(wallClockMs - offset * MINUTE_MS).toISOString();
  return DateTime.fromISO(local, { zone: timezone }).toJSDate().toISOString();
}

/** Whether `local` falls in the gap of a daylight saving transition. */
export function isSkippedTime(local: LocalDateTime, timezone: string): boolean {
  return toLocalDateTime(toInstant(local, timezone), timezone) !== local;
}

export function getDatePart(local: LocalDateTime): LocalDate {
  return local.slice(0, 10);
}

export function getTimePart(local: LocalDateTime): LocalTime {
  return local.slice(11, 16);
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function toLocalTime(minuteOfDay: number): LocalTime {
  return getTimePart(new Date(minuteOfDay * MINUTE_MS).toISOString());
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return getDatePart(new Date(Date.parse(date) + days * DAY_MS).toISOString());
}

export function addMonths(date: LocalDate, months: number): LocalDate {
  return getDatePart(DateTime.fromISO(date, { zone: 'utc' }).plus({ months }).toJSDate().toISOString());
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** `firstWeekday` is an ISO weekday. */
export function getWeekRange(date: LocalDate, firstWeekday: number): DateRange {
  const start = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { start, end: addDays(start, 7) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const start = `${date.slice(0, 7)}-01`;
  return { start, end: addMonths(start, 1) };
}

export function getDayRange(date: LocalDate): DateRange {
  return { start: date, end: addDays(date, 1) };
}
