import { senderProfileSchema, type SenderProfile } from '@regulars/core/messages/sender-profile.ts';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { senderProfiles } from './tables.ts';

/** Returns the defaults if the owner has not stored a profile. */
export async function getSenderProfile(db: Database, ownerId: string): Promise<SenderProfile> {
  const [row] = await db.select().from(senderProfiles).where(eq(senderProfiles.ownerId, ownerId));
  return row?.profile ?? senderProfileSchema.parse({});
}

export async function saveSenderProfile(db: Database, ownerId: string, profile: SenderProfile): Promise<void> {
  await db
    .insert(senderProfiles)
    .values({ ownerId, profile })
    .onConflictDoUpdate({ target: senderProfiles.ownerId, set: { profile } });
}
