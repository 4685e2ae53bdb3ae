import { UserError } from '@regulars/core/errors/user-error.ts';
import migrations from '../../migrations/bundle.json' with { type: 'json' };
import { runInTransaction, type SqlDriver } from './sql-driver.ts';

/** Applies each pending migration in a transaction that also advances `PRAGMA user_version`. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const rows = await driver.executeStatement('PRAGMA user_version', []);
  const schemaVersion = Number(rows[0]?.[0]);
  if (schemaVersion > migrations.length) {
    throw new UserError('This book was saved by a newer version of Regulars. Update the app to open it.');
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runInTransaction(driver, () => driver.executeScript(`${migration}\nPRAGMA user_version = ${index + 1};`));
  }
}
