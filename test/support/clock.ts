/** Thursday 7 January 2027, 10:00 in New York. */
export const TEST_NOW = '2027-01-07T15:00:00.000Z';
export const TEST_TODAY = '2027-01-07';

/** A `Clock` that moves only when a test moves it. */
export function createTestClock(initialTime = TEST_NOW) {
  let epochMs = new Date(initialTime).getTime();
  return {
    now: () => new Date(epochMs),
    setTime(time) {
      epochMs = new Date(time).getTime();
    },
    advanceBy(durationMs) {
      epochMs += durationMs;
    },
  };
}
