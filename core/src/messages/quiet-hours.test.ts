import { getQuietHoursEnd, isInQuietHours } from './quiet-hours.ts';

test.each([
  ['07:59', true],
  ['08:00', false],
  ['20:59', false],
  ['21:00', true],
])('%s is in quiet hours: %s', (time, expected) => {
  expect(isInQuietHours(`2027-01-07T${time}`)).toBe(expected);
});

test.each(['2027-01-07T21:00', '2027-01-08T07:59'])('the quiet hours at %s end at 08:00 on 8 January', (local) => {
  expect(getQuietHoursEnd(local)).toBe('2027-01-08T08:00');
});
