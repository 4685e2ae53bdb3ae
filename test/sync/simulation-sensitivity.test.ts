import { jest } from '@jest/globals';
import * as merge from '@regulars/core/sync/merge.ts';
import { getLatestStamp } from '@regulars/core/sync/record.ts';
import { range } from 'es-toolkit';

jest.unstable_mockModule('@regulars/core/sync/merge.ts', () => ({
  ...merge,
  mergeRecords: (first, second) => (getLatestStamp(first) > getLatestStamp(second) ? first : second),
}));
const { startTestBackend } = await import('../support/backend.ts');
const { runHistory } = await import('./simulation/run-history.ts');

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

test('the simulation reports lost edits when the last write wins per record', async () => {
  let failureMessage;
  for (const seed of range(1, 5)) {
    failureMessage = await runHistory(backend, seed).catch(({ message }) => message);
    if (failureMessage?.includes('Lost edit')) break;
  }
  expect(failureMessage).toContain('Lost edit');
});
