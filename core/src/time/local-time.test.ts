import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { getWeekRange, isSkippedTime, toLocalDateTime } from './local-time.ts';

test('toLocalDateTime agrees with luxon in zones with unusual offsets and transitions', () => {
  const timezones = fc.constantFrom('America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Africa/Casablanca');
  const dates = fc.date({ min: new Date('2026-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(timezones, dates, (zone, date) => {
      expect(toLocalDateTime(date, zone)).toBe(DateTime.fromJSDate(date, { zone }).toFormat("yyyy-MM-dd'T'HH:mm"));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['2027-03-14T01:59', false],
  ['2027-03-14T02:30', true],
  ['2027-03-14T03:00', false],
  ['2027-11-07T01:30', false],
])('isSkippedTime(%s) in New York is %s', (local, expected) => {
  expect(isSkippedTime(local, 'America/New_York')).toBe(expected);
});

test.each([
  [7, '2027-01-03'],
  [1, '2027-01-04'],
  [6, '2027-01-02'],
])('a week with first weekday %i starts on %s', (firstWeekday, expected) => {
  expect(getWeekRange('2027-01-07', firstWeekday).start).toBe(expected);
});
