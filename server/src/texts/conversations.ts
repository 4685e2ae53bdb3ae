import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { conversations, senderNumbers } from './tables.ts';

interface NumberPair {
  senderPhone: string;
  clientPhone: string;
}

function hashNumbers({ senderPhone, clientPhone }: NumberPair): string {
  return hash('sha256', `${senderPhone} ${clientPhone}`);
}

export async function recordConversation(db: Database, ownerId: string, numbers: NumberPair): Promise<void> {
  await db
    .insert(conversations)
    .values({ ownerId, numbersHash: hashNumbers(numbers) })
    .onConflictDoNothing();
}

/**
 * Returns every owner for whom a text from `clientPhone` to `senderPhone` may be meant: those who ever
 * texted the client from it, and the one it is assigned to. `null` stands for deleted accounts.
 */
export async function listCandidateOwnerIds(db: Database, numbers: NumberPair): Promise<(string | null)[]> {
  const rows = await db
    .select({ ownerId: conversations.ownerId })
    .from(conversations)
    .where(eq(conversations.numbersHash, hashNumbers(numbers)))
    .union(
      db
        .select({ ownerId: senderNumbers.ownerId })
        .from(senderNumbers)
        .where(eq(senderNumbers.phone, numbers.senderPhone)),
    );
  return rows.map(({ ownerId }) => ownerId);
}
