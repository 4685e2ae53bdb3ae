import { clients } from '@regulars/book/clients/tables.ts';
import { range } from 'es-toolkit';
import { dumpBook } from '../support/archive.ts';
import { killOperationAt, reopenBook } from './kill-operation.ts';

const ROW_COUNT = 1500;
const CSV = ['First name,Email', ...range(ROW_COUNT).map((index) => `Ana,ana${index}@example.com`)].join('\n');

test.each(['importRows', 'before COMMIT'])('a process killed at "%s" leaves the book as it was', async (killPoint) => {
  const { directory, previousDump } = await killOperationAt(killPoint, 'import', CSV);
  expect(await dumpBook(await reopenBook(directory))).toEqual(previousDump);
});

test('a process killed after the commit leaves every row imported', async () => {
  const { directory } = await killOperationAt('after COMMIT', 'import', CSV);
  const rows = await (await reopenBook(directory)).db.select().from(clients);
  expect(rows.filter(({ firstName }) => firstName === 'Ana')).toHaveLength(ROW_COUNT);
});
