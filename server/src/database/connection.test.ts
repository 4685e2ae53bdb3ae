import { createTemporaryDatabase } from '@regulars/dev/host/postgres.ts';
import { sql } from 'drizzle-orm';
import { createLogger } from '../logger.ts';
import { createDatabase, createPool } from './connection.ts';
import { isDatabaseUnavailable } from './errors.ts';

let database;
let pool;
let db;
beforeAll(async () => {
  database = await createTemporaryDatabase();
  pool = createPool({ DATABASE_URL: database.url, DATABASE_POOL_SIZE: 1 }, createLogger('silent'));
  db = createDatabase(pool);
});
afterAll(async () => {
  await pool.end();
  await database.drop();
});

function runInTransaction(statement) {
  return db.transaction((tx) => tx.execute(statement));
}

test('a connection that is lost before "begin" is replaced', async () => {
  pool.once('acquire', (client) => client.connection.stream.destroy());
  await expect(runInTransaction(sql`select 1`)).rejects.toThrow('begin');
  await expect(runInTransaction(sql`select 1`)).resolves.toMatchObject({ rowCount: 1 });
});

test('a connection that is terminated in a transaction counts as unavailable', async () => {
  const error = await runInTransaction(sql`select pg_terminate_backend(pg_backend_pid())`).catch((error) => error);
  expect(isDatabaseUnavailable(error)).toBe(true);
});

test('an invalid statement does not count as unavailable', async () => {
  const error = await runInTransaction(sql`select 1 / 0`).catch((error) => error);
  expect(error.cause.message).toBe('division by zero');
  expect(isDatabaseUnavailable(error)).toBe(false);
});
