import type { WorkingHours } from '../profile/working-hours.ts';
import {
  addMinutes,
  getDatePart,
  getTimePart,
  MINUTES_PER_DAY,
  toLocalDateTime,
  toMinuteOfDay,
  type LocalDate,
  type LocalDateTime,
} from '../time/local-time.ts';
import type { ScheduledItem } from './intervals.ts';

/** A shorter item is drawn at this length, so that its title fits. */
const MIN_SEGMENT_MIN = 15;
/** The grid extends this far before opening and after closing. */
const MARGIN_MIN = 120;
const MIN_VISIBLE_SPAN: MinuteSpan = { startMinute: 8 * 60, endMinute: 19 * 60 };

/** Wall-clock minutes since midnight. */
export interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

/** The part of an item that falls on one date. */
export interface DaySegment<Item> extends MinuteSpan {
  item: Item;
  date: LocalDate;
}

export interface PositionedSegment<Item> extends DaySegment<Item> {
  columnIndex: number;
  columnCount: number;
}

function getMinuteOfDay(local: LocalDateTime): number {
  return toMinuteOfDay(getTimePart(local));
}

/** Returns two segments for an item that continues after midnight, and otherwise one. */
export function splitAtMidnight<Item extends ScheduledItem>(item: Item, timezone: string): DaySegment<Item>[] {
  const start = toLocalDateTime(item.startAt, timezone);
  const end = toLocalDateTime(addMinutes(item.startAt, item.durationMin), timezone);
  const createSegment = (local: LocalDateTime, startMinute: number, endMinute: number): DaySegment<Item> => ({
    item,
    date: getDatePart(local),
    startMinute,
    endMinute: Math.max(endMinute, startMinute + MIN_SEGMENT_MIN),
  });

  if (getDatePart(start) === getDatePart(end))
    return [createSegment(start, getMinuteOfDay(start), getMinuteOfDay(end))];
  const firstSegment = createSegment(start, getMinuteOfDay(start), MINUTES_PER_DAY);
  return getMinuteOfDay(end) === 0 ? [firstSegment] : [firstSegment, createSegment(end, 0, getMinuteOfDay(end))];
}

/** Groups the segments that overlap, directly or through others. */
function clusterSegments<Item>(segments: readonly DaySegment<Item>[]): DaySegment<Item>[][] {
  const clusters: DaySegment<Item>[][] = [];
  let clusterEndMinute = 0;
  for (const segment of [...segments].sort((first, second) => first.startMinute - second.startMinute)) {
    if (segment.startMinute >= clusterEndMinute) clusters.push([]);
    clusters.at(-1)?.push(segment);
    clusterEndMinute = Math.max(clusterEndMinute, segment.endMinute);
  }
  return clusters;
}

/** Positions the overlapping segments of one date side by side, each in the first free column. */
export function assignColumns<Item>(segments: readonly DaySegment<Item>[]): PositionedSegment<Item>[] {
  return clusterSegments(segments).flatMap((cluster) => {
    const columnEndMinutes: number[] = [];
    const indexedSegments = cluster.map((segment) => {
      const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= segment.startMinute);
      const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
      columnEndMinutes[columnIndex] = segment.endMinute;
      return { ...segment, columnIndex };
    });
    return indexedSegments.map((segment) => ({ ...segment, columnCount: columnEndMinutes.length }));
  });
}

/** The whole hours that cover `workingHours` with a margin, and all of `segments`. */
export function getVisibleSpan(workingHours: WorkingHours, segments: readonly MinuteSpan[]): MinuteSpan {
  const workingSpans = workingHours.map(({ start, end }) => ({
    startMinute: toMinuteOfDay(start) - MARGIN_MIN,
    endMinute: toMinuteOfDay(end) + MARGIN_MIN,
  }));
  const spans = [MIN_VISIBLE_SPAN, ...workingSpans, ...segments];
  const startHour = Math.floor(Math.min(...spans.map(({ startMinute }) => startMinute)) / 60);
  const endHour = Math.ceil(Math.max(...spans.map(({ endMinute }) => endMinute)) / 60);
  return { startMinute: Math.max(startHour * 60, 0), endMinute: Math.min(endHour * 60, MINUTES_PER_DAY) };
}

/** The earliest opening time or segment start. */
export function getFirstBusyMinute(workingHours: WorkingHours, segments: readonly MinuteSpan[]): number {
  const startMinutes = [
    ...workingHours.map(({ start }) => toMinuteOfDay(start)),
    ...segments.map(({ startMinute }) => startMinute),
  ];
  return startMinutes.length > 0 ? Math.min(...startMinutes) : MIN_VISIBLE_SPAN.startMinute;
}

/** The first minute of `slot` that no segment covers, or its start if all are covered. `segments` is sorted by start. */
export function findFreeMinute(slot: MinuteSpan, segments: readonly MinuteSpan[]): number {
  let minute = slot.startMinute;
  for (const { startMinute, endMinute } of segments) {
    if (startMinute <= minute && minute < endMinute) minute = endMinute;
  }
  return minute < slot.endMinute ? minute : slot.startMinute;
}
