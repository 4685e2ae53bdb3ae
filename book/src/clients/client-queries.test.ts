import { openTestBook } from '../../../test/support/book.ts';
import { TEST_TODAY } from '../../../test/support/clock.ts';
import { addClient } from './client-commands.ts';
import { listClientTags, searchClients } from './client-queries.ts';

let book;

async function searchLastNames(searchText, filter = { kind: 'all' }) {
  const matches = await searchClients(book, { filter, searchText, today: TEST_TODAY }, 10);
  return matches.map(({ lastName }) => lastName);
}

beforeAll(async () => {
  book = await openTestBook();
  await book.write(async (tx) => {
    await addClient(tx, { firstName: 'José', lastName: 'Muñoz', tags: ['VIP', 'Beard'] });
    await addClient(tx, {
      firstName: 'Łukasz',
      lastName: 'Wójcik',
      phone: '+442079460123',
      tags: ['VIP'],
      clientSince: null,
    });
    await addClient(tx, {
      firstName: 'Zoë',
      lastName: 'O’Brien',
      phone: '+12025550143',
      recordedLastVisitOn: '2026-11-01',
    });
  });
});

test.each([
  ['munoz', ['Muñoz']],
  ['MUÑOZ, jose', ['Muñoz']],
  ['lukasz', ['Wójcik']],
  ["o'brien", ['O’Brien']],
  ['555 0143', ['O’Brien']],
  ['020 7946', ['Wójcik']],
  ['%', []],
])('searching "%s" finds %j', async (searchText, expected) => {
  expect(await searchLastNames(searchText)).toEqual(expected);
});

test('the tag filter matches whole tags', async () => {
  expect(await searchLastNames('', { kind: 'tag', tag: 'Beard' })).toEqual(['Muñoz']);
});

test('a client with no start date or an earlier visit is not new this month', async () => {
  expect(await searchLastNames('', { kind: 'newThisMonth' })).toEqual(['Muñoz']);
});

test('tags are listed most used first', async () => {
  expect(await listClientTags(book)).toEqual([
    { tag: 'VIP', clientCount: 2 },
    { tag: 'Beard', clientCount: 1 },
  ]);
});
