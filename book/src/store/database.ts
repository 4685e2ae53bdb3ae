import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver, SqlValue } from './sql-driver.ts';

export type Database = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/** What a query needs. Both `Book` and `BookTransaction` provide it. */
export interface BookReader {
  db: Pick<Database, 'select' | 'selectDistinct' | 'values' | 'with' | '$with'>;
}

export function createDatabase(executeStatement: SqlDriver['executeStatement']): Database {
  return drizzle(
    async (statement, params, method) => {
      const rows = await executeStatement(statement, params as SqlValue[]);
      // For `get`, drizzle expects the row itself, or `undefined` if there is none.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // drizzle reads `casing` only from the third argument; the second is an optional batch callback.
    undefined,
    { casing: 'snake_case' },
  );
}

/** Like drizzle's `inArray`, but binds one parameter however long `values` is. */
export function isInList(column: SQLiteColumn | SQL, values: Iterable<string>): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;
}
