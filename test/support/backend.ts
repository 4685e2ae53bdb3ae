import { randomUUID } from 'node:crypto';
import { createHttpClient } from '@regulars/app/backend/http-client.ts';
import { signUpRoute } from '@regulars/core/accounts/account-routes.ts';
import { startBackend } from '@regulars/dev/host/backend.ts';
import { createTemporaryDatabase } from '@regulars/dev/host/postgres.ts';
import { owners } from '@regulars/server/accounts/tables.ts';
import { eq } from 'drizzle-orm';
import { createTestClock } from './clock.ts';
import { createMemorySessionStore } from './session.ts';

export const TEST_PASSWORD = 'correct horse battery';

/** Starts the real server and the stand-ins on a new database, with a test clock. */
export async function startTestBackend(environment = {}, initialSql = '') {
  const database = await createTemporaryDatabase(initialSql);
  const clock = createTestClock();
  const backend = await startBackend({ databaseUrl: database.url, clock, environment });
  return {
    ...backend,
    clock,
    db: backend.server.context.db,
    async close() {
      await backend.close();
      await database.drop();
    },
  };
}

export function createApiClient(backend, session = createMemorySessionStore()) {
  return createHttpClient({ serverUrl: backend.url, session, fetch });
}

/** Sets columns of an owner's row, such as `tier`, for tests of other behavior. */
export async function updateOwner(backend, ownerId, columns) {
  await backend.db.update(owners).set(columns).where(eq(owners.id, ownerId));
}

/** Signs up an owner with a unique address, which is confirmed unless `columns` says otherwise. */
export async function createTestOwner(backend, columns = {}) {
  const email = `owner-${randomUUID()}@example.com`;
  const session = createMemorySessionStore();
  const api = createApiClient(backend, session);
  const { token, ownerId } = await api.request(signUpRoute, { body: { email, password: TEST_PASSWORD } });
  await session.save({ token, ownerId, email });
  await updateOwner(backend, ownerId, { emailConfirmedAt: backend.clock.now(), ...columns });
  return { ownerId, email, token, session, api, params: { ownerId } };
}
