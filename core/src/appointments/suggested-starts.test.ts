import { DEFAULT_WORKING_HOURS } from '../profile/working-hours.ts';
import { suggestNextVisitStart, suggestStart } from './suggested-starts.ts';

test.each([
  ['another day starts at opening', '2027-01-06T15:00', '09:00'],
  ['today before opening starts at opening', '2027-01-07T07:10', '09:00'],
  ['today starts at the next quarter hour', '2027-01-07T10:07', '10:15'],
  ['the last minutes of today stay on today', '2027-01-07T23:55', '23:45'],
])('%s', (_title, localNow, expectedTime) => {
  expect(suggestStart('2027-01-07', localNow, DEFAULT_WORKING_HOURS)).toBe(`2027-01-07T${expectedTime}`);
});

test.each([
  [42, '2027-02-18T11:00'],
  [30, '2027-02-04T11:00'],
])('a return interval of %i days keeps the weekday and time', (intervalDays, expected) => {
  expect(suggestNextVisitStart('2027-01-07T11:00', intervalDays, '2027-01-07')).toBe(expected);
});

test('the next visit after an old one is in the future', () => {
  expect(suggestNextVisitStart('2026-10-01T11:00', 14, '2027-01-07')).toBe('2027-01-14T11:00');
});
