import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { sessions } from './tables.ts';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

function hashToken(token: string): string {
  return hash('sha256', token);
}

function getExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

/** Returns the token. Only its hash is stored. */
export async function createSession(db: Database, ownerId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ ownerId, tokenHash: hashToken(token), expiresAt: getExpiry(now) });
  return token;
}

/** Returns the owner id of a valid session, and extends the session at most once a day. */
export async function authenticateToken(db: Database, token: string, now: Date): Promise<string | undefined> {
  const matchesToken = eq(sessions.tokenHash, hashToken(token));
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(matchesToken, gt(sessions.expiresAt, now)));
  if (session && getExpiry(now).getTime() - session.expiresAt.getTime() > DAY_MS) {
    await db
      .update(sessions)
      .set({ expiresAt: getExpiry(now) })
      .where(matchesToken);
  }
  return session?.ownerId;
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
