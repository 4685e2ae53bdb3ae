import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { openBook, type Book, type BookOptions } from '@regulars/book/book.ts';
import { systemClock } from '@regulars/core/time/clock.ts';
import { createNodeFileStore } from './file-store.ts';
import { openNodeSqliteDriver } from './sqlite-driver.ts';

export const NEW_YORK_DEFAULTS = { timezone: 'America/New_York', region: 'US', currency: 'USD' };

/** Opens a book whose database and files are in `directory`, which must exist. */
export function openNodeBook(directory: string, overrides: Partial<BookOptions> = {}): Promise<Book> {
  return openBook({
    driver: overrides.driver ?? openNodeSqliteDriver(join(directory, 'book.db')),
    files: createNodeFileStore(directory),
    clock: systemClock,
    createId: randomUUID,
    deviceDefaults: NEW_YORK_DEFAULTS,
    ...overrides,
  });
}
