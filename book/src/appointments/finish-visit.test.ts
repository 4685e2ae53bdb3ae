import { addTestClient, addTestVisit } from '../../../test/support/appointments.ts';
import { openTestBook } from '../../../test/support/book.ts';
import { listItems, listNotes } from '../notes/note-queries.ts';
import { findAppointment, listVisits } from './appointment-queries.ts';
import { finishVisit } from './finish-visit.ts';

let book;
let visitId;
const finishTestVisit = (values) => book.write((tx) => finishVisit(tx, visitId, values));

beforeEach(async () => {
  book = await openTestBook();
  await addTestClient(book);
  visitId = await addTestVisit(book, '2027-01-07T09:00', { price: 5000 });
});

test('the visit is marked done with its payment and formula', async () => {
  const outcome = { tip: 1000, paymentMethod: 'cash', formula: '6N' };
  await finishTestVisit(outcome);
  expect(await findAppointment(book, visitId)).toMatchObject({ ...outcome, status: 'done', price: 5000 });
});

test('the next visit is booked without today’s discount', async () => {
  await finishTestVisit({ price: 2500, nextStart: '2027-02-18T09:00' });
  expect(await listVisits(book, { start: '2027-02-01', end: '2027-03-01' })).toMatchObject([
    { localStart: '2027-02-18T09:00', service: 'Cut', status: 'booked', price: 5000 },
  ]);
});

test('a supply is added to the shopping list', async () => {
  await finishTestVisit({ supply: 'Foils' });
  const [shoppingList] = await listNotes(book);
  expect(await listItems(book, shoppingList.id)).toMatchObject([{ text: 'Foils' }]);
});
