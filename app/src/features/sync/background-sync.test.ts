import { jest } from '@jest/globals';
import { accountLinkState } from '@regulars/book/account/account-link.ts';
import { addClient } from '@regulars/book/clients/client-commands.ts';
import { countPendingChanges } from '@regulars/book/sync/pending-changes.ts';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { openTestBook } from '../../../../test/support/book.ts';
import { TEST_NOW } from '../../../../test/support/clock.ts';
import { createObservable } from '../../state/observable.ts';
import { startBackgroundSync } from './background-sync.ts';
import { createSyncService } from './sync-service.ts';

/** Valid as the response to both a push and a pull. */
const EMPTY_RESPONSE = {
  serverTime: TEST_NOW,
  commitToken: null,
  refusals: [],
  changes: {},
  cursor: '',
  hasMore: false,
};
const ACCOUNT = { ownerId: 'owner', email: 'owner@example.com' };

let book, dependencies, request, reportError, service, stopSync;

beforeEach(async () => {
  book = await openTestBook();
  await book.write((tx) => accountLinkState.write(tx, ACCOUNT));
  request = jest.fn().mockResolvedValue(EMPTY_RESPONSE);
  reportError = jest.fn();
  dependencies = {
    book,
    api: { request },
    session: createObservable(ACCOUNT),
    network: createObservable('wifi'),
    crashReporter: { reportError },
  };
  service = createSyncService(dependencies);

  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  stopSync = startBackgroundSync(dependencies, service);
  await jest.advanceTimersByTimeAsync(0);
  request.mockClear();
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('it syncs when it starts', async () => {
  expect(await countPendingChanges(book)).toBe(0);
});

test('it syncs one second after a change', async () => {
  await book.write((tx) => addClient(tx, { firstName: 'Ana' }));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await countPendingChanges(book)).toBe(0);
});

test('it makes one request every 30 seconds while nothing changes', async () => {
  await jest.advanceTimersByTimeAsync(90_000);
  expect(request).toHaveBeenCalledTimes(3);
});

test('it doubles the delay after each failure', async () => {
  request.mockRejectedValue(new ApiError('unreachable', ''));
  await jest.advanceTimersByTimeAsync(30_000 + 2000 + 4000 + 8000);
  expect(request).toHaveBeenCalledTimes(4);
});

test('a successful manual sync ends the back-off', async () => {
  request.mockRejectedValue(new ApiError('unreachable', ''));
  await jest.advanceTimersByTimeAsync(600_000);
  request.mockResolvedValue(EMPTY_RESPONSE);
  await service.syncNow();
  await book.write((tx) => addClient(tx, { firstName: 'Ana' }));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await countPendingChanges(book)).toBe(0);
});

test('it makes no request after it is stopped', async () => {
  stopSync();
  await jest.advanceTimersByTimeAsync(90_000);
  expect(request).not.toHaveBeenCalled();
});

test('it makes no request while it is paused', async () => {
  stopSync();
  stopSync = startBackgroundSync(dependencies, service, { isPaused: true });
  await book.write((tx) => addClient(tx, { firstName: 'Ana' }));
  await jest.advanceTimersByTimeAsync(90_000);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['plan_required', 'paused', 0],
  ['timeout', 'unreachable', 0],
  ['internal_error', 'failed', 1],
])('error %s sets the problem to %s and is reported %i times', async (code, problem, reportCount) => {
  request.mockRejectedValue(new ApiError(code, ''));
  await jest.advanceTimersByTimeAsync(30_000);
  expect(service.status.getValue().problem).toBe(problem);
  expect(reportError).toHaveBeenCalledTimes(reportCount);
});
