/* eslint-disable @typescript-eslint/require-await -- `async` turns the synchronous errors of node:sqlite into rejections. */
import { DatabaseSync } from 'node:sqlite';
import type { SqlDriver, SqlValue } from '@regulars/book/store/sql-driver.ts';

export function openNodeSqliteDriver(path = ':memory:'): SqlDriver {
  const database = new DatabaseSync(path, { returnArrays: true });
  return {
    executeStatement: async (sql, params) => database.prepare(sql).all(...params) as unknown as SqlValue[][],
    executeScript: async (sql) => database.exec(sql),
    close: async () => database.close(),
  };
}
