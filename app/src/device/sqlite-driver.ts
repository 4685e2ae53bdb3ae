import type { SqlDriver, SqlValue } from '@regulars/book/store/sql-driver.ts';
import { noop } from 'es-toolkit';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import QuickLRU from 'quick-lru';

const STATEMENT_CACHE_SIZE = 200;

function discardStatement(statement: SQLiteStatement): void {
  // Finalizing repeats the error of the statement's last run, which its caller has already received.
  statement.finalizeAsync().catch(noop);
}

/** Uses the asynchronous API, which runs statements off the JavaScript thread. */
export async function openSqliteDriver(fileName: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(fileName);
  // Reusing a statement saves its compilation and two native calls. Closing the database finalizes them all.
  const idleStatements = new QuickLRU<string, SQLiteStatement>({
    maxSize: STATEMENT_CACHE_SIZE,
    onEviction: (_sql, statement) => discardStatement(statement),
  });

  /** A statement has one cursor, so it leaves the cache while it runs. */
  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const idleStatement = idleStatements.peek(sql);
    idleStatements.delete(sql);
    return idleStatement ?? database.prepareAsync(sql);
  }

  function releaseStatement(sql: string, statement: SQLiteStatement): void {
    if (idleStatements.has(sql)) discardStatement(statement);
    else idleStatements.set(sql, statement);
  }

  return {
    async executeStatement(sql, params) {
      const statement = await acquireStatement(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        releaseStatement(sql, statement);
      }
    },
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
