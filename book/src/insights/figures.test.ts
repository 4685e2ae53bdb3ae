import { sumTakings } from '@regulars/core/appointments/takings.ts';
import { getTotalRange, listPeriods } from '@regulars/core/insights/periods.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { addClientWithVisits, createVisits } from '../../../test/support/insights.ts';
import { listVisits } from '../appointments/appointment-queries.ts';
import { deleteClient } from '../clients/client-commands.ts';
import { invitationCollection } from '../invitations/tables.ts';
import { getClientsView } from './clients-view.ts';
import { getFigureSummary, listFigureClients } from './figure-clients.ts';
import { getLoyaltyView } from './loyalty-view.ts';
import { getTakingsView } from './takings-view.ts';

const MONTHS = listPeriods({ unit: 'month', pageIndex: 0 }, TEST_TODAY, 7);
const range = getTotalRange(MONTHS);
let book;

beforeEach(async () => {
  book = await openTestBook();
});

async function listFigureIds(figure) {
  return (await listFigureClients(book, { range, ...figure }, 50)).map(({ id }) => id);
}

function addInvitation(clientId, invitedAt) {
  return book.write((tx) => tx.insert(invitationCollection, { clientId, invitedAt }));
}

describe('takings', () => {
  const MIXED_VISITS = [
    { date: '2027-01-02', tip: 1000, paymentMethod: 'card' },
    { date: '2027-01-03', price: 7000, paymentMethod: 'unpaid' },
    { date: '2027-01-04', price: null },
    { date: '2027-01-05', status: 'noShow' },
    { date: '2027-01-06' },
  ];

  test('equal the takings that Home computes', async () => {
    await addClientWithVisits(book, 'Ana', MIXED_VISITS);
    expect((await getTakingsView(book, MONTHS)).total).toMatchObject(sumTakings(await listVisits(book, range)));
  });

  test.each([
    ['takings', 10_000],
    ['tips', 1000],
    ['unpaid', 7000],
  ])('the list for %s sums to %i', async (kind, expected) => {
    await addClientWithVisits(book, 'Ana', MIXED_VISITS);
    expect((await getFigureSummary(book, { kind, range })).total.amount).toBe(expected);
  });

  test('count a late visit in its local month', async () => {
    await addClientWithVisits(book, 'Ana', [{ date: '2026-12-31', time: '23:00' }]);
    expect((await getTakingsView(book, MONTHS)).periods.map(({ paid }) => paid)).toEqual([0, 0, 0, 0, 5000, 0]);
  });

  test('keep the visits of a deleted client, without a name', async () => {
    await addClientWithVisits(book, 'Ana', createVisits('2027-01-02'));
    await book.write((tx) => deleteClient(tx, 'Ana'));
    const total = { visitCount: 1, amount: 5000 };
    expect(await getFigureSummary(book, { kind: 'takings', range })).toEqual({
      clientCount: 0,
      recipientIds: [],
      total,
      unnamed: total,
    });
  });
});

describe('top services', () => {
  test('split a visit in proportion to its menu prices', async () => {
    const serviceItems = [
      { serviceId: null, name: 'Cut', durationMin: 30, price: 5000 },
      { serviceId: null, name: 'Color', durationMin: 30, price: 10_000 },
    ];
    await addClientWithVisits(book, 'Ana', [
      { date: '2027-01-02', service: 'Cut + Color', serviceItems, price: 10_000 },
    ]);
    expect((await getTakingsView(book, MONTHS)).services).toMatchObject([
      { name: 'Color', visitCount: 1, paid: 6667 },
      { name: 'Cut', visitCount: 1, paid: 3333 },
    ]);
  });

  test('list a typed "cut + Color" under Cut', async () => {
    await addClientWithVisits(book, 'Ana', [{ date: '2027-01-02', service: 'cut + Color' }]);
    await addClientWithVisits(book, 'Ben', [{ date: '2027-01-02', service: 'Cut' }]);
    await addClientWithVisits(book, 'Cy', [{ date: '2027-01-02', service: 'Curly cut' }]);
    const [topService] = (await getTakingsView(book, MONTHS)).services;
    expect(await listFigureIds({ kind: 'service', ...topService })).toEqual(['Ana', 'Ben']);
  });
});

describe('new and returning clients', () => {
  test('a client is new only in the month of their first visit', async () => {
    await addClientWithVisits(book, 'Ana', createVisits('2026-12-01', '2026-12-20', '2027-01-05'));
    expect((await getClientsView(book, MONTHS)).periods.slice(-2)).toMatchObject([
      { newCount: 1, returningCount: 0 },
      { newCount: 0, returningCount: 1 },
    ]);
  });

  test.each([
    ['an earlier imported last visit', { recordedLastVisitOn: '2026-12-01' }],
    ['an old client-since date', { clientSince: '2020-01-01' }],
    ['no client-since date', { clientSince: null }],
  ])('a client with %s is returning', async (_description, fields) => {
    await addClientWithVisits(book, 'Ana', createVisits('2027-01-05'), fields);
    await addClientWithVisits(book, 'Ben', createVisits('2027-01-05'));
    expect((await getClientsView(book, MONTHS)).total).toMatchObject({ newCount: 1, returningCount: 1 });
    expect(await listFigureIds({ kind: 'returning' })).toEqual(['Ana']);
  });
});

describe('loyalty', () => {
  test('a visit is rebooked only if the next was booked within a day', async () => {
    const nextVisit = { date: '2027-02-01', status: 'booked' };
    await addClientWithVisits(book, 'Ana', [
      { date: '2026-12-01' },
      { ...nextVisit, createdAt: '2026-12-01T16:05:00.000Z' },
    ]);
    await addClientWithVisits(book, 'Ben', [
      { date: '2026-12-01' },
      { ...nextVisit, createdAt: '2026-12-03T16:05:00.000Z' },
    ]);
    expect((await getLoyaltyView(book, MONTHS)).rebooking.total).toMatchObject({ matchCount: 1, visitCount: 2 });
    expect(await listFigureIds({ kind: 'notRebooked' })).toEqual(['Ben']);
  });

  test('the no-show rate leaves out cancelled and unmarked visits', async () => {
    await addClientWithVisits(
      book,
      'Ana',
      ['done', 'noShow', 'cancelled', 'booked'].map((status) => ({ date: '2027-01-02', status })),
    );
    expect((await getLoyaltyView(book, MONTHS)).noShows.total).toMatchObject({ matchCount: 1, visitCount: 2 });
  });

  test.each([
    ['2026-12-01T14:59:00.000Z', 0],
    ['2026-12-15T15:00:00.000Z', 1],
    ['2026-12-15T15:01:00.000Z', 0],
  ])('after an invitation at 2026-12-01T15:00Z, a booking at %s counts %i as won back', async (createdAt, expected) => {
    await addClientWithVisits(book, 'Ana', [{ date: '2026-12-20', createdAt }]);
    await addInvitation('Ana', '2026-12-01T15:00:00.000Z');
    expect((await getLoyaltyView(book, MONTHS)).wonBack.clientCount).toBe(expected);
  });

  test('two invitations and a repeat count as one visit won back', async () => {
    const createdAt = '2026-12-05T15:00:00.000Z';
    await addClientWithVisits(book, 'Ana', [
      { date: '2026-12-20', createdAt },
      { date: '2026-12-27', createdAt },
    ]);
    await addInvitation('Ana', '2026-12-01T15:00:00.000Z');
    await addInvitation('Ana', '2026-12-03T15:00:00.000Z');
    expect((await getLoyaltyView(book, MONTHS)).wonBack).toMatchObject({ invitedCount: 1, clientCount: 1, paid: 5000 });
  });
});
