import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeBook } from '@regulars/dev/node/node-book.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { createTestClock } from './clock.ts';

const rootDirectory = join(tmpdir(), `regulars-test-${randomUUID()}`);
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

/** The directory is removed after the last test of the file. */
export function createTestDirectory() {
  const directory = join(rootDirectory, randomUUID());
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Opens an empty in-memory book in New York. `book.clock` is a test clock. */
export function openTestBook(overrides = {}) {
  return openNodeBook(createTestDirectory(), {
    driver: openNodeSqliteDriver(),
    clock: createTestClock(),
    ...overrides,
  });
}
