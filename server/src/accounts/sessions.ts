import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { sessions } from './tables.ts';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
const EXTENSION_INTERVAL_MS = 60 * MINUTE_MS;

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

/** Returns the owner id of a valid session, and extends the session at most once per `EXTENSION_INTERVAL_MS`. */
export async function authenticateToken(db: Database, token: string, now: Date): Promise<string | undefined> {
  const matchesToken = eq(sessions.tokenHash, hashToken(token));
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(matchesToken, gt(sessions.expiresAt, now)));
  if (session && getExpiry(now).getTime() - session.expiresAt.getTime() > EXTENSION_INTERVAL_MS) {
    await db
      .update(sessions)
      .set({ expiresAt: getExpiry(now) })
      .where(matchesToken);
  }
  return session?.ownerId;
}

/** The last use is known only to within `EXTENSION_INTERVAL_MS`, so a use that long before `since` counts too. */
export async function hasSessionUsedSince(db: Database, ownerId: string, since: Date): Promise<boolean> {
  const minExpiry = getExpiry(new Date(since.getTime() - EXTENSION_INTERVAL_MS));
  return (await db.$count(sessions, and(eq(sessions.ownerId, ownerId), gt(sessions.expiresAt, minExpiry)))) > 0;
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
