import { eq } from 'drizzle-orm';
import { openTestBook } from '../../../test/support/book.ts';
import { appointmentCollection, appointments } from '../appointments/tables.ts';
import { photoCollection, photos } from '../photos/tables.ts';
import { addClient, deleteClient } from './client-commands.ts';
import { clientCollection } from './tables.ts';

let book;
const findRow = (table, id) => book.db.select().from(table).where(eq(table.id, id)).get();

beforeEach(async () => {
  book = await openTestBook();
  await book.write(async (tx) => {
    await addClient(tx, { id: 'ana', firstName: 'Ana' });
    await tx.insert(photoCollection, { id: 'photo', clientId: 'ana' });
    await tx.insertMany(appointmentCollection, [
      {
        id: 'past',
        clientId: 'ana',
        startAt: '2026-12-01T15:00:00.000Z',
        status: 'done',
        price: 5000,
        note: 'Ana’s wedding',
      },
      { id: 'future', clientId: 'ana', startAt: '2027-02-01T15:00:00.000Z' },
    ]);
  });
});

test('deleting a client deletes photos and future visits', async () => {
  await book.write((tx) => deleteClient(tx, 'ana'));
  expect([await findRow(photos, 'photo'), await findRow(appointments, 'future')]).toMatchObject([
    { deleted: true },
    { deleted: true },
  ]);
});

test('deleting a client keeps the price of past visits and erases their notes', async () => {
  await book.write((tx) => deleteClient(tx, 'ana'));
  expect(await findRow(appointments, 'past')).toMatchObject({ deleted: false, price: 5000, note: '' });
});

test('a late visit of a merged client moves to the remaining client', async () => {
  await book.write(async (tx) => {
    await addClient(tx, { id: 'duplicate', firstName: 'Ana' });
    await tx.delete(clientCollection, ['duplicate'], { mergedInto: 'ana' });
  });
  await book.write((tx) =>
    tx.insert(appointmentCollection, { id: 'late', clientId: 'duplicate', startAt: '2027-03-01T15:00:00.000Z' }),
  );
  expect((await findRow(appointments, 'late')).clientId).toBe('ana');
});
