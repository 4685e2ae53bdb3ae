import { createHmac } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { invariant } from 'es-toolkit';
import type { ServerContext } from '../context.ts';
import { SettingsError, type Settings } from '../settings.ts';
import { conversations, senderNumbers } from './tables.ts';

interface NumberPair {
  senderPhone: string;
  clientPhone: string;
}

type ConversationContext = Pick<ServerContext, 'db' | 'settings'>;

/** The first row of the table has the hash of this pair. */
const KEY_CHECK_PAIR: NumberPair = { senderPhone: 'key', clientPhone: 'check' };

/** Phone numbers are few enough to enumerate, so the hash has a key that is not in the database. */
function hashNumbers({ PHONE_HASH_KEY: key }: Settings, { senderPhone, clientPhone }: NumberPair): string {
  invariant(key, 'PHONE_HASH_KEY is not set');
  return createHmac('sha256', key).update(`${senderPhone} ${clientPhone}`).digest('hex');
}

/** Another key would hide every earlier conversation, and a reply could then reach the wrong owner. */
export async function assertPhoneHashKeyUnchanged({ db, settings }: ConversationContext): Promise<void> {
  if (!settings.PHONE_HASH_KEY) return;
  const numbersHash = hashNumbers(settings, KEY_CHECK_PAIR);
  const isEmpty = (await db.select().from(conversations).limit(1)).length === 0;
  if (isEmpty) await db.insert(conversations).values({ numbersHash });
  if ((await db.$count(conversations, eq(conversations.numbersHash, numbersHash))) === 0) {
    throw new SettingsError('PHONE_HASH_KEY differs from the key that this database was first used with');
  }
}

export async function recordConversation(
  { db, settings }: ConversationContext,
  ownerId: string,
  numbers: NumberPair,
): Promise<void> {
  await db
    .insert(conversations)
    .values({ ownerId, numbersHash: hashNumbers(settings, numbers) })
    .onConflictDoNothing();
}

/**
 * Returns every owner for whom a text from `clientPhone` to `senderPhone` may be meant: those who ever
 * texted the client from it, and the one it is assigned to. `null` stands for deleted accounts.
 */
export async function listCandidateOwnerIds(
  { db, settings }: ConversationContext,
  numbers: NumberPair,
): Promise<(string | null)[]> {
  const rows = await db
    .select({ ownerId: conversations.ownerId })
    .from(conversations)
    .where(eq(conversations.numbersHash, hashNumbers(settings, numbers)))
    .union(
      db
        .select({ ownerId: senderNumbers.ownerId })
        .from(senderNumbers)
        .where(eq(senderNumbers.phone, numbers.senderPhone)),
    );
  return rows.map(({ ownerId }) => ownerId);
}
