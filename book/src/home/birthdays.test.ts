import { openTestBook } from '../../../test/support/book.ts';
import { clientCollection } from '../clients/tables.ts';
import { listBirthdays } from './birthdays.ts';

async function listDates(birthdays, range) {
  const book = await openTestBook();
  await book.write((tx) =>
    tx.insertMany(
      clientCollection,
      birthdays.map((birthday) => ({ firstName: 'Ana', birthday })),
    ),
  );
  return (await listBirthdays(book, range)).map(({ date }) => date);
}

test('a week across New Year lists its birthdays in date order', async () => {
  const dates = await listDates(['1990-01-02', '--12-31', '--01-03'], { start: '2026-12-27', end: '2027-01-03' });
  expect(dates).toEqual(['2026-12-31', '2027-01-02']);
});

test('29 February is listed on 28 February in a common year', async () => {
  expect(await listDates(['--02-29'], { start: '2027-02-22', end: '2027-03-01' })).toEqual(['2027-02-28']);
});
