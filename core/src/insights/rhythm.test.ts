import { formatFrequency, getRhythmDays, toReturnInterval } from './rhythm.ts';

test('two visits give no rhythm', () => {
  expect(getRhythmDays([0, 35])).toBeNull();
});

test('one long gap does not change the rhythm', () => {
  expect(getRhythmDays([0, 34, 70, 300, 335])).toBe(35);
});

test.each([
  [3, 7],
  [35, 35],
  [420, 365],
])('a rhythm of %i days gives a return interval of %i', (rhythmDays, expected) => {
  expect(toReturnInterval(rhythmDays)).toBe(expected);
});

test.each([
  [7, 'every week'],
  [35, 'every 5 weeks'],
  [30, 'every 30 days'],
])('%i days is formatted as "%s"', (days, expected) => {
  expect(formatFrequency(days)).toBe(expected);
});
