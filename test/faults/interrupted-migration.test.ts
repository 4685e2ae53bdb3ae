import { clients } from '@regulars/book/clients/tables.ts';
import migrations from '../../book/migrations/bundle.json' with { type: 'json' };
import { dumpBook } from '../support/archive.ts';
import { killOperationAt, reopenBook } from './kill-operation.ts';

const SHIPPED_MIGRATION_COUNT = migrations.length;
/** Neither statement is idempotent. */
const NEXT_MIGRATION = `
  ALTER TABLE clients ADD COLUMN added_later text;
  UPDATE clients SET last_name = last_name || 'migrated', notes = notes || notes;`;

afterEach(() => {
  migrations.length = SHIPPED_MIGRATION_COUNT;
});

test('a process killed before the commit of a migration leaves the book as it was', async () => {
  const { directory, previousDump } = await killOperationAt('before COMMIT', 'migrate', NEXT_MIGRATION);
  expect(await dumpBook(await reopenBook(directory))).toEqual(previousDump);
});

test.each(['before COMMIT', 'after COMMIT'])(
  'a migration killed at "%s" is applied once by the next start',
  async (killPoint) => {
    const { directory } = await killOperationAt(killPoint, 'migrate', NEXT_MIGRATION);
    migrations.push(NEXT_MIGRATION);
    const rows = await (await reopenBook(directory)).db.select().from(clients);
    expect(rows.map(({ lastName }) => lastName)).toEqual(['migrated', 'migrated']);
  },
);
