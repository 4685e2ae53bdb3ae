import { randomUUID } from 'node:crypto';
import { createLocalBackend } from '@regulars/dev/local/local-backend.ts';
import { createLocalDatabase } from '@regulars/dev/local/local-database.ts';
import { openNodeSqliteDriver } from '@regulars/dev/node/sqlite-driver.ts';
import { createTestClock } from './clock.ts';
import { createMemorySessionStore } from './session.ts';

/** The SQLite stand-ins on an in-memory database, with a store sheet that always pays. */
export function createTestLocalBackend(overrides = {}) {
  const context = {
    database: createLocalDatabase(async () => openNodeSqliteDriver()),
    session: createMemorySessionStore(),
    clock: createTestClock(),
    createId: randomUUID,
    storeSheets: { showPurchaseSheet: async () => 'purchased', showSubscriptionSettings: async () => true },
    deliverMessages: async () => {},
    ...overrides,
  };
  return { ...createLocalBackend(context), session: context.session, clock: context.clock };
}
