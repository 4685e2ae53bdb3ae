import { addTestClient, addTestVisit, TEST_CLIENT_ID } from '../../../test/support/appointments.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { findLastFormula, findUsualServices, listClientVisits } from './client-visits.ts';

let book;

beforeEach(async () => {
  book = await openTestBook();
  await addTestClient(book);
});

test('the last formula skips visits that have none', async () => {
  await addTestVisit(book, '2026-10-01T10:00', { status: 'done', formula: '5N' });
  await addTestVisit(book, '2026-11-01T10:00', { status: 'done', formula: '6N' });
  await addTestVisit(book, '2026-12-01T10:00', { status: 'done' });
  expect(await findLastFormula(book, TEST_CLIENT_ID, TEST_TODAY)).toMatchObject({ formula: '6N' });
});

test('a cancelled visit is not the usual', async () => {
  await addTestVisit(book, '2026-11-01T10:00', { status: 'done' });
  await addTestVisit(book, '2026-12-01T10:00', { status: 'cancelled', service: 'Updo' });
  expect(await findUsualServices(book, TEST_CLIENT_ID)).toMatchObject({ service: 'Cut' });
});

test('each group lists the visits nearest to today, up to its limit', async () => {
  await addTestVisit(book, '2026-12-17T10:00', { repeatWeeks: 1 });
  expect(
    await listClientVisits(book, TEST_CLIENT_ID, TEST_TODAY, { upcoming: 1, cancelled: 1, past: 1 }),
  ).toMatchObject([
    { group: 'upcoming', visits: [{ localStart: '2027-01-07T10:00' }], hasMore: true },
    { group: 'cancelled', visits: [], hasMore: false },
    { group: 'past', visits: [{ localStart: '2026-12-31T10:00' }], hasMore: true },
  ]);
});
