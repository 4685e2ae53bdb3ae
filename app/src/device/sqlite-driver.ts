import type { SqlDriver, SqlValue } from '@regulars/book/store/sql-driver.ts';
import { noop } from 'es-toolkit';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import QuickLRU from 'quick-lru';

const STATEMENT_CACHE_SIZE = 200;

/** Uses the asynchronous API, which runs statements off the JavaScript thread. */
export async function openSqliteDriver(fileName: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(fileName);
  // A cached statement saves its compilation and two native calls. Closing the database finalizes them all.
  const statementsBySql = new QuickLRU<string, SQLiteStatement>({
    maxSize: STATEMENT_CACHE_SIZE,
    // Finalizing repeats the error of the statement's last run, which its caller has already received.
    onEviction: (_sql, statement) => void statement.finalizeAsync().catch(noop),
  });

  return {
    async executeStatement(sql, params) {
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.set(sql, statement);
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      return result.getAllAsync();
    },
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
