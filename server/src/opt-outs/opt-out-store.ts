import type { OptOut } from '@regulars/core/messages/opt-out-routes.ts';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { hashAddress } from './address-hash.ts';
import { optOuts } from './tables.ts';

interface OptOutKey {
  ownerId: string;
  address: string;
}

function matchOptOut({ ownerId, address }: OptOutKey): SQL | undefined {
  return and(eq(optOuts.ownerId, ownerId), eq(optOuts.address, address));
}

export async function addOptOut(db: Database, optOut: typeof optOuts.$inferInsert): Promise<void> {
  await db.insert(optOuts).values(optOut).onConflictDoNothing();
}

export async function removeOptOut(db: Database, key: OptOutKey): Promise<void> {
  await db.delete(optOuts).where(matchOptOut(key));
}

export async function isOptedOut(db: Database, key: OptOutKey): Promise<boolean> {
  return (await db.$count(optOuts, matchOptOut(key))) > 0;
}

export async function listOptOuts(db: Database, ownerId: string): Promise<OptOut[]> {
  const rows = await db.select().from(optOuts).where(eq(optOuts.ownerId, ownerId)).orderBy(optOuts.address);
  return rows.map(({ channel, address, createdAt }) => ({ channel, address, createdAt: createdAt.toISOString() }));
}

/** Returns a function that tells whether a normalized address has opted out, before or after an erasure. */
export async function loadOptOutPredicate(db: Database, ownerId: string): Promise<(address: string) => boolean> {
  const addresses = new Set((await listOptOuts(db, ownerId)).map(({ address }) => address));
  return (address) => addresses.has(address) || addresses.has(hashAddress(ownerId, address));
}
