import { UserError } from '@regulars/core/errors/user-error.ts';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { owners } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { senderNumbers } from './tables.ts';

export async function findSenderNumber(db: Database, ownerId: string): Promise<string | undefined> {
  const [row] = await db.select().from(senderNumbers).where(eq(senderNumbers.ownerId, ownerId));
  return row?.phone;
}

/** A `phone` of `null` returns the owner to the shared number. A `UserError` is written for the operator. */
export async function assignSenderNumber(
  { db, settings }: Pick<ServerContext, 'db' | 'settings'>,
  ownerEmail: string,
  phone: string | null,
): Promise<void> {
  const [owner] = await db.select().from(owners).where(eq(owners.email, ownerEmail.toLowerCase()));
  if (!owner) throw new UserError(`No account has the address "${ownerEmail}".`);
  if (phone === null) {
    await db.delete(senderNumbers).where(eq(senderNumbers.ownerId, owner.id));
    return;
  }

  if (!z.e164().safeParse(phone).success) throw new UserError(`"${phone}" is not an E.164 number like +12025550143.`);
  if (phone === settings.TWILIO_FROM) throw new UserError(`${phone} is the shared number in TWILIO_FROM.`);
  const [assignment] = await db.select().from(senderNumbers).where(eq(senderNumbers.phone, phone));
  if (assignment && assignment.ownerId !== owner.id) throw new UserError(`${phone} is assigned to another account.`);

  await db
    .insert(senderNumbers)
    .values({ ownerId: owner.id, phone })
    .onConflictDoUpdate({ target: senderNumbers.ownerId, set: { phone } });
}
