import type { SqlDriver, SqlValue } from '@regulars/book/store/sql-driver.ts';
import { openDatabaseAsync } from 'expo-sqlite';

/** Uses the asynchronous API, which runs statements off the JavaScript thread. */
export async function openSqliteDriver(fileName: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(fileName);
  return {
    async executeStatement(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
