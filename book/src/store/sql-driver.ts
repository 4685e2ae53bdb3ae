export type SqlValue = string | number | null;

/** One SQLite connection. The book lets reads overlap, and runs each transaction alone. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export async function runInTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
