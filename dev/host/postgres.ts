import { userInfo } from 'node:os';
import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';

/** The user comes from the operating system, because `$USER` may be unset. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost/regulars_dev');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${name} template template0 encoding 'UTF8'`,
  );
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    await createDatabase(databaseUrl);
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a database on the server at `DATABASE_URL`, for one test file or benchmark. */
export async function createTemporaryDatabase(initialSql = ''): Promise<TemporaryDatabase> {
  const name = `regulars_test_${crypto.randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(url);
  if (initialSql) await runStatement(url, initialSql);
  return { url, drop: () => runStatement(replaceDatabaseName(url, 'postgres'), `drop database ${name} with (force)`) };
}
