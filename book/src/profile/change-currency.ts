import { getFractionDigits } from '@regulars/core/money/money.ts';
import { eq } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { appointmentCollection, appointments } from '../appointments/tables.ts';
import { serviceCollection, services } from '../services/tables.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { getProfile, updateProfile } from './profile.ts';

const BATCH_SIZE = 2000;

/** Amounts are stored in minor units, so they are rescaled to keep their face value: $50 becomes ¥50. */
export async function changeCurrency(tx: BookTransaction, currency: string): Promise<void> {
  const factor = 10 ** (getFractionDigits(currency) - getFractionDigits((await getProfile(tx)).currency));
  await updateProfile(tx, { currency });
  if (factor === 1) return;

  const rescale = (amount: number | null): number | null => (amount === null ? null : Math.round(amount * factor));
  const menu = await tx.db.select().from(services).where(eq(services.deleted, false));
  await tx.updateMany(
    serviceCollection,
    menu.map(({ id, price }) => ({ id, price: rescale(price) })),
  );

  const visits = await tx.db
    .select({
      id: appointments.id,
      price: appointments.price,
      tip: appointments.tip,
      serviceItems: appointments.serviceItems,
    })
    .from(appointments)
    .where(eq(appointments.deleted, false));
  const patches = visits.map(({ id, price, tip, serviceItems }) => ({
    id,
    price: rescale(price),
    tip: rescale(tip),
    serviceItems: serviceItems.map((item) => ({ ...item, price: rescale(item.price) })),
  }));
  for (const batch of chunk(patches, BATCH_SIZE)) await tx.updateMany(appointmentCollection, batch);
}
