import * as fc from 'fast-check';
import { createDeviceDefaultStamp, createNextStamp } from './stamp.ts';

const NOW_MS = Date.parse('2027-01-07T15:00:00Z');

test('stamps increase for any sequence of wall-clock readings', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -NOW_MS, max: NOW_MS })), (clockErrors) => {
      let lastStamp = createNextStamp(null, NOW_MS, 'bbbbbbbb');
      for (const clockError of clockErrors) {
        const stamp = createNextStamp(lastStamp, NOW_MS + clockError, 'aaaaaaaa');
        expect(stamp > lastStamp).toBe(true);
        lastStamp = stamp;
      }
    }),
    { seed: 1 },
  );
});

test('a counter overflow carries into the time part', () => {
  expect(createNextStamp('000000001-zzzz-aaaaaaaa', 0, 'aaaaaaaa')).toBe('000000002-0000-aaaaaaaa');
});

test('the device defaults of an earlier install win over those of a later install', () => {
  expect(createDeviceDefaultStamp(NOW_MS, 'aaaaaaaa') > createDeviceDefaultStamp(NOW_MS + 5000, 'bbbbbbbb')).toBe(true);
});
