import { loadSampleBook } from '@regulars/dev/sample/sample-book.ts';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { openTestBook } from '../../../test/support/book.ts';
import { importContent, reportImport } from '../../../test/support/import.ts';
import { addAppointment } from '../appointments/appointment-commands.ts';
import { addClient } from '../clients/client-commands.ts';
import { replaceOptOuts } from '../messages/opt-outs.ts';
import { exportCsv } from './export-csv.ts';

async function exportBytes(book, tableName) {
  return book.files.readFile((await exportCsv(book, tableName)).path);
}

async function exportSortedLines(book, tableName) {
  return String(await exportBytes(book, tableName))
    .split('\r\n')
    .sort();
}

async function openBookWithClient(client) {
  const book = await openTestBook();
  await book.write((tx) => addClient(tx, client));
  return book;
}

test('no cell starts like a formula', async () => {
  const book = await openBookWithClient({
    firstName: '=1+1',
    lastName: '@home',
    phone: '+12025550143',
    birthday: '--04-30',
    tags: ['-x'],
  });
  const cells = Papa.parse(String(await exportBytes(book, 'clients'))).data.flat();
  expect(cells).toContain("'=1+1");
  expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
});

test('a client’s own unsubscribe is exported as an opt-out', async () => {
  const book = await openBookWithClient({ firstName: 'Ana', email: 'ana@example.com' });
  await book.write((tx) => replaceOptOuts(tx, [{ channel: 'email', address: 'ana@example.com' }]));
  expect((await reportImport(await exportBytes(book, 'clients'))).clients).toMatchObject([
    { optOutEmail: true, optOutText: false },
  ]);
});

test('the sample book imports back unchanged', async () => {
  const source = await openTestBook();
  await loadSampleBook(source, 'studio');
  const target = await openTestBook();
  await importContent(target, await exportBytes(source, 'clients'));
  await importContent(target, await exportBytes(source, 'appointments'));
  for (const tableName of ['clients', 'appointments'])
    expect(await exportSortedLines(target, tableName)).toEqual(await exportSortedLines(source, tableName));
});

test('an unmarked past visit imports back as booked', async () => {
  const book = await openBookWithClient({ id: 'ana', firstName: 'Ana' });
  await book.write((tx) =>
    addAppointment(tx, { clientId: 'ana', startAt: '2027-01-05T15:00:00.000Z', durationMin: 45 }),
  );
  expect((await reportImport(await exportBytes(book, 'appointments'))).appointments).toMatchObject([
    { status: 'booked' },
  ]);
});

test('text that looks like a formula, a placeholder or CSV syntax imports back unchanged', async () => {
  const fragment = fc.constantFrom(...'=+-@\'",;|*?#é💇', 'N/A', 'None', 'Total', 'starred', ':::', 'a, "b');
  const text = fc.string({ unit: fragment, minLength: 1, maxLength: 4 });
  const notes = fc.array(text, { maxLength: 3 }).map((lines) => lines.join('\n'));
  const clients = fc.record({
    firstName: text,
    lastName: text,
    alert: text,
    notes,
    tags: fc.uniqueArray(text, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(clients, async (client) => {
      const bytes = await exportBytes(await openBookWithClient(client), 'clients');
      expect((await reportImport(bytes)).clients).toMatchObject([{ ...client }]);
    }),
    { seed: 7, numRuns: 60 },
  );
});
