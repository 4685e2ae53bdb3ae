import { DEFAULT_DURATION_MIN } from '../appointments/appointment.ts';
import { findUsualVisit } from '../appointments/service-selection.ts';
import { getDatePart, getTimePart, getWeekday, toMinuteOfDay, type LocalDateTime } from '../time/local-time.ts';

export const SLOT_DURATION_MIN = 15;
export const MIN_GAP_DURATION_MIN = 30;
/** A client is nearly due if their due date is at most this many days after the gap. */
export const NEARLY_DUE_DAYS = 7;
const SIMILAR_TIME_TOLERANCE_MIN = 120;

/** Free time in the calendar. */
export interface Gap {
  localStart: LocalDateTime;
  durationMin: number;
}

export interface PastVisit extends Gap {
  service: string;
}

export interface GapFit {
  /** Null for a client without a done visit. */
  usualVisit: PastVisit | null;
  isUsualTime: boolean;
  isUsualWeekday: boolean;
}

function getStartMinute(localStart: LocalDateTime): number {
  return toMinuteOfDay(getTimePart(localStart));
}

function getEndMinute({ localStart, durationMin }: Gap): number {
  return getStartMinute(localStart) + durationMin;
}

/** Joins adjacent free slots into gaps. `slotStarts` are on one date, earliest first. */
export function joinSlots(slotStarts: readonly LocalDateTime[]): Gap[] {
  const gaps: Gap[] = [];
  for (const localStart of slotStarts) {
    const lastGap = gaps.at(-1);
    if (lastGap && getEndMinute(lastGap) === getStartMinute(localStart)) lastGap.durationMin += SLOT_DURATION_MIN;
    else gaps.push({ localStart, durationMin: SLOT_DURATION_MIN });
  }
  return gaps;
}

/** Returns `null` if the client's usual service is longer than `gap`. `visits` is ordered latest first. */
export function findGapFit(gap: Gap, visits: readonly PastVisit[]): GapFit | null {
  const usualVisit = findUsualVisit(visits) ?? null;
  if ((usualVisit?.durationMin ?? DEFAULT_DURATION_MIN) > gap.durationMin) return null;

  const gapMinute = getStartMinute(gap.localStart);
  const gapWeekday = getWeekday(getDatePart(gap.localStart));
  const isUsual = (predicate: (localStart: LocalDateTime) => boolean): boolean =>
    visits.length > 0 && visits.filter(({ localStart }) => predicate(localStart)).length >= visits.length / 2;
  return {
    usualVisit,
    isUsualTime: isUsual((start) => Math.abs(getStartMinute(start) - gapMinute) <= SIMILAR_TIME_TOLERANCE_MIN),
    isUsualWeekday: isUsual((start) => getWeekday(getDatePart(start)) === gapWeekday),
  };
}
