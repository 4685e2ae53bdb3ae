import { openTestBook } from '../../../test/support/book.ts';
import { importContent, reportImport } from '../../../test/support/import.ts';
import { appointmentCollection, appointments } from '../appointments/tables.ts';
import { addClient } from '../clients/client-commands.ts';
import { findClient } from '../clients/client-queries.ts';
import { undoImport } from './import-commands.ts';

const VISIT = { Date: '2026-10-15', Time: '14:00', Client: 'Ana Ruiz', Service: 'Cut' };

let book;
let anaId;

beforeEach(async () => {
  book = await openTestBook();
  anaId = await book.write((tx) => addClient(tx, { firstName: 'Ana', lastName: 'Ruiz', phone: '+12025550143' }));
});

/** Returns the lines of a file with one `VISIT` per element of `overrides`. */
function createLines(...overrides) {
  const rows = overrides.map((override) => ({ ...VISIT, ...override }));
  return [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => cells.join('\t'));
}

function importVisits(...overrides) {
  return reportImport(createLines(...overrides), book);
}

test.each([
  [{}, { status: 'done', start: '2026-10-15T14:00', durationMin: 60, price: null }],
  [{ Status: 'Confirmed' }, { status: 'done' }],
  [{ Status: 'Cancelled by client' }, { status: 'cancelled' }],
  [{ Status: 'NO_SHOW' }, { status: 'noShow' }],
  [{ Status: 'Confirmed', Label: 'No-Show' }, { status: 'noShow' }],
  [{ state: 'no_show' }, { status: 'noShow' }],
  [{ 'Marked as No-Show': 'Yes' }, { status: 'noShow' }],
  [{ Status: 'storniert' }, { status: 'cancelled' }],
  [{ Method: 'Cash' }, { paymentMethod: 'cash' }],
  [{ Price: 'free' }, { price: 0 }],
  [{ Date: '2027-01-07' }, { status: 'booked' }],
  [{ Time: '7:00 - 8:30 PM' }, { start: '2026-10-15T19:00', durationMin: 90 }],
  [{ Time: '11-1pm' }, { start: '2026-10-15T11:00', durationMin: 120 }],
  [{ Time: '12:15 am' }, { start: '2026-10-15T00:15' }],
  [{ Date: '46310', Time: '0.395833' }, { start: '2026-10-15T09:30' }],
  [{ Date: '2026-10-16T01:00:00Z', Time: '' }, { start: '2026-10-15T21:00' }],
  [{ Date: '2026-10-15T09:00:00-07:00', Time: '' }, { start: '2026-10-15T12:00' }],
  [{ 'Length (hours)': '1.5' }, { durationMin: 90 }],
  [
    { Price: '$1,210.50', Tip: '12,5' },
    { price: 121050, tip: 1250 },
  ],
  [{ Price: '1.200' }, { price: null, note: 'Price: 1.200' }],
])('%j gives %j', async (override, expected) => {
  expect((await importVisits(override)).appointments).toMatchObject([expected]);
});

test('a date in the first row of a day applies to the rows below it', async () => {
  const report = await importVisits(
    {},
    { Date: '', Time: '15:00' },
    { Date: '2026-10-16' },
    { Date: '', Time: '16:00' },
  );
  expect(report.appointments.map(({ start }) => start)).toEqual([
    '2026-10-15T14:00',
    '2026-10-15T15:00',
    '2026-10-16T14:00',
    '2026-10-16T16:00',
  ]);
});

test('a single row without a date is skipped', async () => {
  expect((await importVisits({}, { Date: '', Time: '15:00' })).skippedRows).toEqual([{ row: 3, message: 'No date' }]);
});

test('a table without a header gives the status and the price', async () => {
  const report = await reportImport(['12/14/2026,10:00 AM,Ana Ruiz,Cut,$50,No show']);
  expect(report.appointments).toMatchObject([{ service: 'Cut', price: 5000, status: 'noShow' }]);
});

test('a time that the clocks skip is reported', async () => {
  const { warnings } = await importVisits({ Date: '2027-03-14', Time: '2:30 AM' });
  expect(warnings).toMatchObject([{ row: 2, message: expect.stringContaining('clocks skip') }]);
});

test('a row with an unreadable date is skipped and creates no client', async () => {
  expect(await importVisits({ Date: 'soon', Client: 'Ben Cho' })).toMatchObject({ skipped: 1, clients: [] });
});

test('visits are marked as imported, which keeps confirmations from being sent', async () => {
  await importVisits({ Date: '2027-02-01' });
  expect(await book.db.select().from(appointments)).toMatchObject([{ source: 'import' }]);
});

describe('matching', () => {
  test.each([
    { Client: 'RUIZ, Ána' },
    { Client: 'Ana R.', Phone: '202-555-0143' },
    { Client: '', Phone: '202-555-0143' },
  ])('%j is the existing client', async (override) => {
    await importVisits(override);
    expect(await findClient(book, anaId)).toMatchObject({ lastVisitOn: '2026-10-15' });
  });

  test.each([{ Client: 'Leo Ruiz', Phone: '202-555-0143' }, { Phone: '202-555-0199' }])(
    '%j is a new client',
    async (override) => {
      expect((await importVisits(override)).clients).toHaveLength(1);
    },
  );

  test('a new client with several visits is created once', async () => {
    const { clients } = await importVisits({ Client: 'Ben Cho' }, { Client: 'Ben Cho', Date: '2026-11-20' });
    expect(clients).toMatchObject([{ firstName: 'Ben', lastVisit: '2026-11-20' }]);
  });

  test('a name that two clients share is skipped', async () => {
    await book.write((tx) => addClient(tx, { firstName: 'Ana', lastName: 'Ruiz' }));
    expect((await importVisits({})).skippedRows).toMatchObject([{ message: expect.stringContaining('2 clients') }]);
  });
});

describe('duplicates', () => {
  const REBOOKED_VISITS = [{ Status: 'Cancelled' }, { Status: 'Done' }, { Status: 'Done', Service: 'Color' }];

  test('a rebooking and a second service at the same time are all added', async () => {
    expect(await importVisits(...REBOOKED_VISITS)).toMatchObject({ added: 3 });
  });

  test('the same file adds nothing the second time', async () => {
    const visits = [...REBOOKED_VISITS, { Status: 'Cancelled', Client: 'Ben Cho' }];
    await importVisits(...visits);
    expect(await importVisits(...visits)).toMatchObject({ added: 0, duplicates: 4, clients: [] });
  });

  test('a repeated row is added once', async () => {
    expect(await importVisits({}, {})).toMatchObject({ added: 1, duplicates: 1 });
  });

  test('a visit that was moved after its import is not added again', async () => {
    const { addedAppointmentIds } = await importContent(book, createLines({}));
    await book.write((tx) =>
      tx.update(appointmentCollection, addedAppointmentIds[0], { startAt: '2026-10-16T18:00:00.000Z' }),
    );
    expect(await importVisits({})).toMatchObject({ added: 0 });
  });

  test('a visit that the owner already typed in is not added', async () => {
    await book.write((tx) =>
      tx.insert(appointmentCollection, { clientId: anaId, startAt: '2026-10-15T18:00:00.000Z', service: 'Trim' }),
    );
    expect(await importVisits({})).toMatchObject({ added: 0, duplicates: 1 });
  });

  test('the same file imports again after Undo', async () => {
    const result = await importContent(book, createLines({}));
    await book.write((tx) => undoImport(tx, result));
    expect((await importVisits({})).appointments).toMatchObject([{ client: 'Ana Ruiz', start: '2026-10-15T14:00' }]);
  });
});
