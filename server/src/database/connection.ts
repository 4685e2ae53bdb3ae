import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { SettingsError, type Settings } from '../settings.ts';
import { isDatabaseUnavailable } from './errors.ts';

export type Database = NodePgDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 7_340_001;

export function createPool(settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that loses power sends no FIN, and its open transaction would keep an owner locked for hours.
    idle_in_transaction_session_timeout: 60_000,
  });
  // An unhandled `error` event would end the process. The pool emits it only for idle connections.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost')),
  );
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return pool;
}

function wrapClient(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

export function createDatabase(pool: pg.Pool): Database {
  const db = wrapClient(pool);
  // drizzle never releases a connection on which `begin` fails, so lost connections would exhaust the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    let isConnectionLost = false;
    try {
      return await wrapClient(client).transaction(work, config);
    } catch (error) {
      isConnectionLost = isDatabaseUnavailable(error);
      throw error;
    } finally {
      client.release(isConnectionLost);
    }
  };
  return db;
}

/** The advisory lock serializes servers that start at the same time. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(`Cannot connect to the database at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(wrapClient(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
