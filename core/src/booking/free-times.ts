import { range } from 'es-toolkit';
import { getBusyIntervals, hasOverlap, type Interval, type ScheduledItem } from '../appointments/intervals.ts';
import type { WorkingHours } from '../profile/working-hours.ts';
import {
  addDays,
  getWeekday,
  MINUTE_MS,
  toInstant,
  toLocalDate,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../time/local-time.ts';
import type { WebsiteService } from '../website/website-content.ts';

const STEP_MS = 15 * MINUTE_MS;
const MIN_NOTICE_MS = 12 * 60 * MINUTE_MS;
const MAX_DAYS_AHEAD = 56;

type ServiceTiming = Pick<WebsiteService, 'durationMin' | 'processingGap'>;

interface Schedule {
  timezone: string;
  workingHours: WorkingHours;
  busyIntervals: readonly Interval[];
}

/** The dates on which a visitor can request a time. */
export function getBookableDates(now: Date, timezone: string): DateRange {
  return {
    start: toLocalDate(new Date(now.getTime() + MIN_NOTICE_MS), timezone),
    end: addDays(toLocalDate(now, timezone), MAX_DAYS_AHEAD + 1),
  };
}

function findWorkingInterval({ workingHours, timezone }: Schedule, date: LocalDate): Interval | undefined {
  const hours = workingHours.find(({ weekday }) => weekday === getWeekday(date));
  const toEpochMs = (time: string): number => Date.parse(toInstant(`${date}T${time}`, timezone));
  return hours && { start: toEpochMs(hours.start), end: toEpochMs(hours.end) };
}

/** Every UTC offset is a multiple of `STEP_MS`, so the starts fall on local quarter hours. */
function listStartsWithin({ start, end }: Interval, durationMin: number): Instant[] {
  const firstStartMs = Math.ceil(start / STEP_MS) * STEP_MS;
  const lastStartMs = end - durationMin * MINUTE_MS;
  return range(firstStartMs, lastStartMs + 1, STEP_MS).map((startMs) => new Date(startMs).toISOString());
}

/** Returns the starts on `date`, from `earliest` on, at which `visit` fits the working hours and overlaps nothing. */
export function listOpenStarts(
  schedule: Schedule,
  visit: Omit<ScheduledItem, 'startAt'>,
  date: LocalDate,
  earliest: Date,
): Instant[] {
  const workingInterval = findWorkingInterval(schedule, date);
  if (!workingInterval) return [];

  const openInterval = { ...workingInterval, start: Math.max(workingInterval.start, earliest.getTime()) };
  const busyIntervals = schedule.busyIntervals.filter((busy) => hasOverlap(busy, openInterval));
  const isFree = (interval: Interval): boolean => !busyIntervals.some((busy) => hasOverlap(busy, interval));
  return listStartsWithin(openInterval, visit.durationMin).filter((startAt) =>
    getBusyIntervals({ ...visit, startAt }).every(isFree),
  );
}

/** Returns the open starts on `date` that a visitor can request at `now`. */
export function listFreeStarts(
  schedule: Schedule,
  { durationMin, processingGap }: ServiceTiming,
  date: LocalDate,
  now: Date,
): Instant[] {
  if (date >= getBookableDates(now, schedule.timezone).end) return [];
  const visit = { durationMin, processingGaps: processingGap ? [processingGap] : [] };
  return listOpenStarts(schedule, visit, date, new Date(now.getTime() + MIN_NOTICE_MS));
}
