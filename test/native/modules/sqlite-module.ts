/** The native side of expo-sqlite, on node:sqlite. The library's own JavaScript runs on top of it. */
import { DatabaseSync } from 'node:sqlite';

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }

  async initAsync() {
    this.connection = new DatabaseSync(this.path, { returnArrays: true });
  }

  async execAsync(sql) {
    this.connection.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.connection.prepare(sql);
  }

  async closeAsync() {
    this.connection.close();
  }
}

class NativeStatement {
  /** Returns the first row, like the native module. `getAllAsync` continues after it. */
  async runAsync(_database, paramsByIndex) {
    const [firstRowValues = [], ...remainingRows] = this.statement.all(...Object.values(paramsByIndex));
    this.remainingRows = remainingRows;
    return { firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {
    this.statement = null;
  }
}

export function createSqliteModule(defaultDatabaseDirectory) {
  return { NativeDatabase, NativeStatement, defaultDatabaseDirectory, ensureDatabasePathExistsAsync: async () => {} };
}
