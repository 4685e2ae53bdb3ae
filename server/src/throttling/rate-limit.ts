import { hash } from 'node:crypto';
import { ApiError } from '@regulars/core/api/api-error.ts';
import { formatDuration } from '@regulars/core/locale/formatter.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { eq, lte, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../context.ts';
import { rateLimitWindows } from './tables.ts';

type RateLimitContext = Pick<ServerContext, 'db' | 'clock'>;

export interface RateLimitRule {
  /** Unique among rules. */
  name: string;
  maxCount: number;
  windowMs: number;
}

function hashKey(rule: RateLimitRule, key: string): string {
  return hash('sha256', `${rule.name}:${key}`);
}

/** Returns the IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber controls a whole prefix. */
export function getIpKey({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/**
 * Counts one request for `key`, across all servers, and throws `rate_limited` above `rule.maxCount`.
 * Call it outside a transaction: it takes its own connection, and the count must survive a rollback.
 */
export async function enforceRateLimit(
  { db, clock }: RateLimitContext,
  rule: RateLimitRule,
  key: string,
): Promise<void> {
  const now = clock.now();
  const isExpired = lte(rateLimitWindows.expiresAt, now);
  const [currentWindow] = await db
    .insert(rateLimitWindows)
    .values({ keyHash: hashKey(rule, key), requestCount: 1, expiresAt: new Date(now.getTime() + rule.windowMs) })
    .onConflictDoUpdate({
      target: rateLimitWindows.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimitWindows.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimitWindows.expiresAt} end`,
      },
    })
    .returning();
  if (currentWindow && currentWindow.requestCount > rule.maxCount) {
    const remainingMin = Math.ceil((currentWindow.expiresAt.getTime() - now.getTime()) / MINUTE_MS);
    throw new ApiError('rate_limited', `Too many tries. Please try again in ${formatDuration(remainingMin)}.`);
  }
}

/** Behind a proxy, `request.ip` is the caller's address only if `TRUST_PROXY` lists that proxy. */
export function enforceIpRateLimit(
  context: RateLimitContext,
  rule: RateLimitRule,
  request: Pick<FastifyRequest, 'ip'>,
): Promise<void> {
  return enforceRateLimit(context, rule, getIpKey(request));
}

export async function resetRateLimit({ db }: RateLimitContext, rule: RateLimitRule, key: string): Promise<void> {
  await db.delete(rateLimitWindows).where(eq(rateLimitWindows.keyHash, hashKey(rule, key)));
}

export async function deleteExpiredWindows({ db, clock }: RateLimitContext): Promise<void> {
  await db.delete(rateLimitWindows).where(lte(rateLimitWindows.expiresAt, clock.now()));
}
