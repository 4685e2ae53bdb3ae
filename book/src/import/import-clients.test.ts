import { createPlanFromBytes } from '@regulars/dev/node/import-bytes.ts';
import { createSampleWorkbook } from '@regulars/dev/sample/sample-workbook.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { importContent, reportImport } from '../../../test/support/import.ts';
import { addClient, deleteClient } from '../clients/client-commands.ts';
import { countClients, findClient } from '../clients/client-queries.ts';
import { addSkippedClient, runImport, undoImport } from './import-commands.ts';
import { fillMissingDetails } from './missing-details.ts';

const LEO_WITH_SHARED_EMAIL = ['Name,Email,Birthday,Unsubscribed', 'Leo Ruiz,ANA@example.com,2015-06-20,yes'];
const ANA_WITH_MORE_DETAILS = [
  'Name,Email,Phone,Last visit,Email opt-out,Tags',
  'Ana R.,ana@example.com,2025550143,2026-12-01,yes,VIP',
];

let book;
let anaId;

beforeEach(async () => {
  book = await openTestBook();
  const ana = {
    firstName: 'Ana',
    lastName: 'Ruiz',
    email: 'ana@example.com',
    recordedLastVisitOn: '2026-10-15',
    optOutText: true,
  };
  anaId = await book.write((tx) => addClient(tx, ana));
});

function countClientsOfKind(kind) {
  return countClients(book, { filter: { kind }, searchText: '', today: TEST_TODAY });
}

async function importAndFill(lines) {
  const result = await importContent(book, lines);
  return book.write((tx) => fillMissingDetails(tx, result));
}

describe('duplicates', () => {
  test('a row with a shared address is skipped', async () => {
    expect(await reportImport(LEO_WITH_SHARED_EMAIL, book)).toMatchObject({
      added: 0,
      duplicates: 1,
      skippedRows: [{ row: 2, message: 'Same email as Ana Ruiz' }],
    });
  });

  test('a row with a shared address never changes the existing client', async () => {
    const expected = await findClient(book, anaId);
    await importAndFill(LEO_WITH_SHARED_EMAIL);
    expect(await findClient(book, anaId)).toEqual(expected);
  });

  test('"Add anyway" adds the row as a separate client', async () => {
    const result = await importContent(book, LEO_WITH_SHARED_EMAIL);
    const { addedClientIds } = await book.write((tx) => addSkippedClient(tx, result, 2));
    expect(await findClient(book, addedClientIds[0])).toMatchObject({ firstName: 'Leo', email: 'ana@example.com' });
  });

  test('blank phones and emails do not match each other', async () => {
    expect(await reportImport(['Name,Phone,Email', 'Bo,,n/a', 'Bo,,n/a'], book)).toMatchObject({ added: 2 });
  });

  test('a deleted client does not match', async () => {
    await book.write((tx) => deleteClient(tx, anaId));
    expect(await reportImport(ANA_WITH_MORE_DETAILS, book)).toMatchObject({ added: 1 });
  });
});

describe('"Fill in missing details"', () => {
  test('adds blank fields, a later visit and an opt-out', async () => {
    await importAndFill(ANA_WITH_MORE_DETAILS);
    expect(await findClient(book, anaId)).toMatchObject({
      phone: '+12025550143',
      lastVisitOn: '2026-12-01',
      optOutEmail: true,
      tags: ['VIP'],
    });
  });

  test('keeps existing values, a later visit and an opt-out', async () => {
    await importAndFill(['Name,Email,Last visit,SMS opt-in,Tags', 'Ana R.,ana@example.com,2026-01-20,yes,VIP']);
    expect(await findClient(book, anaId)).toMatchObject({
      lastName: 'Ruiz',
      lastVisitOn: '2026-10-15',
      optOutText: true,
    });
  });

  test('is not offered if the duplicate has nothing new', async () => {
    const { skippedRows } = await importContent(book, ['Name,Email', 'Ana Ruiz,ana@example.com']);
    expect(skippedRows[0].fillableClientId).toBeUndefined();
  });
});

describe('Undo', () => {
  test('removes only the added clients', async () => {
    const result = await importContent(book, [...ANA_WITH_MORE_DETAILS, 'Ben Cho']);
    await book.write((tx) => undoImport(tx, result));
    expect(await countClientsOfKind('all')).toBe(1);
  });

  test('restores details that were filled in', async () => {
    const result = await importAndFill(ANA_WITH_MORE_DETAILS);
    await book.write((tx) => undoImport(tx, result));
    expect(await findClient(book, anaId)).toMatchObject({
      phone: null,
      lastVisitOn: '2026-10-15',
      optOutEmail: false,
      tags: [],
    });
  });
});

test.each([
  ['Phone', '555-01'],
  ['Email', 'ben smith@example.com'],
  ['Birthday', '02/30/1990'],
  ['Last visit', '2027-06-01'],
])('the unreadable %s "%s" goes into the notes with a warning', async (header, value) => {
  expect(await reportImport([`Name,${header}`, '', `Ben,${value}`], book)).toMatchObject({
    clients: [{ notes: `${header}: ${value}` }],
    warnings: [{ row: 3 }],
  });
});

test('a further phone goes into the notes without a warning', async () => {
  expect(await reportImport(['Name,Home phone,Cell', 'Ben,202-555-0100,202-555-0101'], book)).toMatchObject({
    clients: [{ phone: '+12025550101', notes: 'Other phone: 202-555-0100' }],
    warnings: [],
  });
});

test.each(['2025550143.0', '2.025550143E+09', '="2025550143"', '0012025550143'])(
  'the phone %s is read in full',
  async (text) => {
    expect((await reportImport(['Name,Phone', `Ben,${text}`], book)).clients).toMatchObject([
      { phone: '+12025550143' },
    ]);
  },
);

test('an imported client is new this month only if the file says so', async () => {
  await importContent(book, ['Name,Client since', 'Ben,', 'Cleo,2027-01-02']);
  expect(await countClientsOfKind('newThisMonth')).toBe(1);
});

test('5,001 rows are refused', async () => {
  await expect(importContent(book, ['Name', ...Array(5001).fill('Bo')])).rejects.toThrow('5,000 rows');
  expect(await countClientsOfKind('all')).toBe(1);
});

test('an import that fails after its first batch leaves the book unchanged', async () => {
  const plan = await createPlanFromBytes(new Uint8Array(await createSampleWorkbook(600, TEST_TODAY)), TEST_TODAY);
  const failOnProgress = () => Promise.reject(new Error('Interrupted'));
  await expect(book.write((tx) => runImport(tx, plan, failOnProgress))).rejects.toThrow('Interrupted');
  expect(await countClientsOfKind('all')).toBe(1);
});
