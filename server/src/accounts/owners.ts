import { ApiError } from '@regulars/core/api/api-error.ts';
import type { Tier } from '@regulars/core/plans/entitlements.ts';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection.ts';
import { owners, type Owner } from './tables.ts';

export function createDeletedAccountError(): ApiError<'unauthorized'> {
  return new ApiError('unauthorized', 'This account no longer exists.');
}

function requireOwner([owner]: Owner[]): Owner {
  if (!owner) throw createDeletedAccountError();
  return owner;
}

export async function getOwner(db: Database, ownerId: string): Promise<Owner> {
  return requireOwner(await db.select().from(owners).where(eq(owners.id, ownerId)));
}

export async function findOwnerByEmail(db: Database, email: string): Promise<Owner | undefined> {
  const [owner] = await db.select().from(owners).where(eq(owners.email, email));
  return owner;
}

export async function hasOwner(db: Database, ownerId: string): Promise<boolean> {
  return (await db.$count(owners, eq(owners.id, ownerId))) > 0;
}

/** Serializes the transactions of one owner across all servers. */
export async function lockOwner(tx: Transaction, ownerId: string): Promise<Owner> {
  return requireOwner(await tx.select().from(owners).where(eq(owners.id, ownerId)).for('no key update'));
}

export function getActiveTier({ tier, tierExpiresAt }: Pick<Owner, 'tier' | 'tierExpiresAt'>, now: Date): Tier {
  return tierExpiresAt !== null && tierExpiresAt <= now ? 'none' : tier;
}
