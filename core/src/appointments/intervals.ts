import { MINUTE_MS, type Instant } from '../time/local-time.ts';
import type { ProcessingGap } from './appointment.ts';

/** A half-open interval in epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}

export interface ScheduledItem {
  startAt: Instant;
  durationMin: number;
  processingGaps?: readonly ProcessingGap[];
}

function createInterval(startMs: number, durationMin: number): Interval {
  return { start: startMs, end: startMs + durationMin * MINUTE_MS };
}

/** Adjacent intervals do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

function subtractIntervals(intervals: readonly Interval[], exclusions: readonly Interval[]): Interval[] {
  let remaining = [...intervals];
  for (const exclusion of exclusions) {
    remaining = remaining.flatMap((interval) =>
      hasOverlap(interval, exclusion)
        ? [
            { start: interval.start, end: exclusion.start },
            { start: exclusion.end, end: interval.end },
          ].filter(({ start, end }) => start < end)
        : [interval],
    );
  }
  return remaining;
}

/** The time that a visit or a block occupies, without its processing gaps. */
export function getBusyIntervals({ startAt, durationMin, processingGaps = [] }: ScheduledItem): Interval[] {
  const startMs = Date.parse(startAt);
  const gaps = processingGaps.map((gap) => createInterval(startMs + gap.offsetMin * MINUTE_MS, gap.durationMin));
  return subtractIntervals([createInterval(startMs, durationMin)], gaps);
}

/** Whether the busy time of `item` overlaps any of `intervals`. */
export function overlapsAny(item: ScheduledItem, intervals: readonly Interval[]): boolean {
  return getBusyIntervals(item).some((busy) => intervals.some((interval) => hasOverlap(busy, interval)));
}
