import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { addClientWithVisits, createVisits } from '../../../test/support/insights.ts';
import { findClient } from '../clients/client-queries.ts';
import { applyRhythms, getClientHistory, listRhythmSuggestions, restoreIntervals } from './rhythms.ts';

const VISITS = createVisits('2026-10-01', '2026-11-05', '2026-12-10');
let book;

beforeEach(async () => {
  book = await openTestBook();
});

async function applyAllRhythms() {
  const suggestions = await listRhythmSuggestions(book, TEST_TODAY);
  await book.write((tx) => applyRhythms(tx, suggestions));
  return suggestions;
}

test('two visits on one date count as one date in the rhythm', async () => {
  await addClientWithVisits(book, 'Ana', [...VISITS, ...VISITS.map((visit) => ({ ...visit, time: '15:00' }))]);
  expect(await getClientHistory(book, 'Ana')).toEqual({ visitCount: 6, paid: 30_000, rhythmDays: 35 });
});

test('applying a rhythm moves the due date', async () => {
  await addClientWithVisits(book, 'Ana', VISITS);
  await applyAllRhythms();
  expect(await findClient(book, 'Ana')).toMatchObject({ returnIntervalDays: 35, dueOn: '2027-01-14' });
});

test('restoreIntervals undoes applyRhythms', async () => {
  await addClientWithVisits(book, 'Ana', VISITS, { returnIntervalDays: 60 });
  const suggestions = await applyAllRhythms();
  await book.write((tx) => restoreIntervals(tx, suggestions));
  expect(await listRhythmSuggestions(book, TEST_TODAY)).toMatchObject([{ returnIntervalDays: 60 }]);
});
