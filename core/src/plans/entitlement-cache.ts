import { DAY_MS, type Instant } from '../time/local-time.ts';
import type { Entitlements } from './entitlements.ts';

const CACHE_LIFETIME_MS = DAY_MS;

export interface CachedEntitlements {
  ownerId: string;
  entitlements: Entitlements;
  fetchedAt: Instant;
}

/** Applies without an account and after the cache expires. No month is known then, so `periodStart` is the epoch. */
export const FREE_ENTITLEMENTS: Entitlements = {
  tier: 'none',
  textBalance: 0,
  emailsUsedThisMonth: 0,
  textsUsedThisMonth: 0,
  periodStart: new Date(0).toISOString(),
};

/** The age is absolute, so setting the phone's clock back by days does not extend the cache. */
export function isCacheValid({ fetchedAt }: Pick<CachedEntitlements, 'fetchedAt'>, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(fetchedAt)) < CACHE_LIFETIME_MS;
}
