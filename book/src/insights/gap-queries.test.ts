import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { addClientWithVisits, createVisits } from '../../../test/support/insights.ts';
import { listGapCandidates, listGaps } from './gap-queries.ts';

const GAP = { localStart: '2027-01-08T10:00', durationMin: 60 };
const DUE_VISIT = { date: '2026-11-20' };
let book;

beforeEach(async () => {
  book = await openTestBook();
});

function addReachableClient(firstName, visits, fields) {
  return addClientWithVisits(book, firstName, visits, { email: 'client@example.com', ...fields });
}

async function listCandidateIds(search = GAP) {
  return (await listGapCandidates(book, search, TEST_TODAY)).map(({ id }) => id);
}

test('gaps are the free working time that is still ahead', async () => {
  await addClientWithVisits(book, 'Ana', [
    { date: TEST_TODAY, time: '12:00', status: 'booked' },
    { date: TEST_TODAY, time: '13:15', status: 'booked' },
    { date: TEST_TODAY, time: '15:00', status: 'cancelled' },
  ]);
  expect(await listGaps(book, TEST_TODAY)).toEqual([
    { localStart: '2027-01-07T10:00', durationMin: 120 },
    { localStart: '2027-01-07T14:15', durationMin: 225 },
  ]);
});

test('candidates are sorted by usual time, then by usual weekday', async () => {
  await addReachableClient('FridayEvening', [{ date: '2026-11-27', time: '17:00' }]);
  await addReachableClient('TuesdayMorning', createVisits('2026-11-24'));
  await addReachableClient('FridayMorning', createVisits('2026-11-20'));
  expect(await listCandidateIds()).toEqual(['FridayMorning', 'TuesdayMorning', 'FridayEvening']);
});

test.each([
  ['is due a week after the gap', createVisits('2026-12-04'), {}],
  ['has only an imported last visit', [], { recordedLastVisitOn: '2026-11-01' }],
])('a client who %s is a candidate', async (_description, visits, fields) => {
  await addReachableClient('Ana', visits, fields);
  expect(await listCandidateIds()).toEqual(['Ana']);
});

test.each([
  ['is due eight days after the gap', createVisits('2026-12-05'), {}],
  ['has a longer usual service', [{ ...DUE_VISIT, durationMin: 75 }], {}],
  ['has a visit booked', [DUE_VISIT, { date: '2027-02-01', status: 'booked' }], {}],
  ['is snoozed', [DUE_VISIT], { snoozedUntil: '2027-01-10' }],
  ['is archived', [DUE_VISIT], { archived: true }],
  ['opted out of their only channel', [DUE_VISIT], { optOutEmail: true }],
])('a client who %s is not a candidate', async (_description, visits, fields) => {
  await addReachableClient('Ana', visits, fields);
  expect(await listCandidateIds()).toEqual([]);
});

test('the client who cancelled is not a candidate', async () => {
  await addReachableClient('Ana', [DUE_VISIT]);
  expect(await listCandidateIds({ ...GAP, excludedClientId: 'Ana' })).toEqual([]);
});
