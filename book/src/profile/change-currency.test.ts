import { openTestBook } from '../../../test/support/book.ts';
import { appointmentCollection, appointments } from '../appointments/tables.ts';
import { changeCurrency } from './change-currency.ts';

test.each([
  ['EUR', 5000],
  ['JPY', 50],
  ['KWD', 50_000],
])('a price of $50 is stored in %s as %i minor units', async (currency, expectedPrice) => {
  const book = await openTestBook();
  await book.write((tx) => tx.insert(appointmentCollection, { price: 5000 }));
  await book.write((tx) => changeCurrency(tx, currency));
  expect(await book.db.select().from(appointments)).toMatchObject([{ price: expectedPrice, tip: null }]);
});
