import { openTestBook } from '../../../test/support/book.ts';
import { clientCollection } from '../clients/tables.ts';
import { listDuplicatePairs } from './find-duplicates.ts';
import { setClientsDistinct } from './merge-clients.ts';

const phone = '+12025550143';
const email = 'ruiz@example.com';
const ANA = { firstName: 'Ana', lastName: 'Ruiz' };
let book;

beforeEach(async () => {
  book = await openTestBook();
});

function addClients(clients) {
  return book.write((tx) => tx.insertMany(clientCollection, clients));
}

test.each([
  ['phone', { ...ANA, phone, email }, { ...ANA, phone, email }],
  ['phone', { ...ANA, phone }, { firstName: 'Anna', phone }],
  ['email', { firstName: 'Sam', email }, { firstName: 'Samantha', email }],
  ['name', { firstName: 'José', lastName: 'Muñoz' }, { firstName: 'MUNOZ', lastName: 'Jose' }],
  ['name', { ...ANA, birthday: '--04-30' }, { ...ANA, birthday: '1990-04-30' }],
  ['name', { firstName: 'Tasha' }, { firstName: 'Tasha' }],
])('one pair is found by %s for %j and %j', async (reason, first, second) => {
  await addClients([first, second]);
  expect(await listDuplicatePairs(book)).toMatchObject([{ reason }]);
});

test.each([
  ['relatives who share addresses', { ...ANA, phone, email }, { firstName: 'Leo', lastName: 'Ruiz', phone, email }],
  ['Daniel and Daniela', { firstName: 'Daniel', phone }, { firstName: 'Daniela', phone }],
  ['namesakes with different birthdays', { ...ANA, birthday: '1960-04-30' }, { ...ANA, birthday: '1990-04-30' }],
  ['clients who share only a first name', { firstName: 'Ana', phone }, { firstName: 'Ana', email }],
])('%s are not a pair', async (_description, first, second) => {
  await addClients([first, second]);
  expect(await listDuplicatePairs(book)).toEqual([]);
});

test('a pair marked as distinct is left out', async () => {
  const clientIds = await addClients([ANA, ANA]);
  await book.write((tx) => setClientsDistinct(tx, clientIds, true));
  expect(await listDuplicatePairs(book)).toEqual([]);
});

test('the pair count is linear in the number of identical clients', async () => {
  await addClients(Array(200).fill({ ...ANA, phone }));
  expect((await listDuplicatePairs(book)).length).toBeLessThan(200 * 3);
});
