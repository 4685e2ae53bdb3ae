import * as fc from 'fast-check';
import { DEFAULT_WORKING_HOURS } from '../profile/working-hours.ts';
import { toInstant } from '../time/local-time.ts';
import { assignColumns, findFreeMinute, getVisibleSpan, splitAtMidnight } from './day-layout.ts';

const TIMEZONE = 'America/New_York';
const createSpan = (startMinute, endMinute) => ({ startMinute, endMinute });
const splitVisit = (localStart, durationMin) =>
  splitAtMidnight({ startAt: toInstant(localStart, TIMEZONE), durationMin }, TIMEZONE);

test('a visit across midnight has a segment on each date', () => {
  expect(splitVisit('2027-01-07T23:00', 120)).toMatchObject([
    { date: '2027-01-07', startMinute: 1380, endMinute: 1440 },
    { date: '2027-01-08', startMinute: 0, endMinute: 60 },
  ]);
});

test('a visit that ends at midnight has one segment', () => {
  expect(splitVisit('2027-01-07T23:00', 60)).toHaveLength(1);
});

test('a visit across a daylight saving transition ends at its wall-clock time', () => {
  expect(splitVisit('2027-03-14T01:30', 60)).toMatchObject([createSpan(90, 210)]);
});

test('back-to-back segments keep the full width', () => {
  expect(assignColumns([createSpan(540, 600), createSpan(600, 660)])).toMatchObject([
    { columnCount: 1 },
    { columnCount: 1 },
  ]);
});

test('a column is reused once it is free', () => {
  const segments = assignColumns([createSpan(540, 720), createSpan(540, 600), createSpan(600, 660)]);
  expect(segments.map(({ columnIndex }) => columnIndex)).toEqual([0, 1, 1]);
});

test('overlapping segments get different columns of the same width', () => {
  const spanArbitrary = fc
    .tuple(fc.nat(900), fc.integer({ min: 15, max: 480 }))
    .map(([start, length]) => createSpan(start, start + length));
  const property = fc.property(fc.array(spanArbitrary), (spans) => {
    const segments = assignColumns(spans);
    for (const [index, segment] of segments.entries()) {
      for (const other of segments.slice(index + 1).filter(({ startMinute }) => startMinute < segment.endMinute)) {
        expect(other.columnIndex).not.toBe(segment.columnIndex);
        expect(other.columnCount).toBe(segment.columnCount);
      }
    }
  });
  fc.assert(property, { seed: 1 });
});

test('the visible span grows to include a visit outside the working hours', () => {
  expect(getVisibleSpan(DEFAULT_WORKING_HOURS, [createSpan(330, 360)])).toEqual(createSpan(300, 1200));
});

test('a partly covered slot starts where the visit ends', () => {
  expect(findFreeMinute(createSpan(630, 660), [createSpan(600, 645)])).toBe(645);
});
