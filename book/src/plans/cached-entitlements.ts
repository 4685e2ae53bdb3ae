import type { CachedEntitlements } from '@regulars/core/plans/entitlement-cache.ts';
import { accountLinkState } from '../account/account-link.ts';
import type { BookReader } from '../store/database.ts';
import { defineLocalState } from '../store/local-state.ts';
import type { BookTransaction } from '../store/transaction.ts';

const cacheState = defineLocalState<CachedEntitlements | null>('entitlements', null);

export function getCachedEntitlements(reader: BookReader): Promise<CachedEntitlements | null> {
  return cacheState.read(reader);
}

/** Ignores a response that arrives after the book was cleared or unlinked. */
export async function cacheEntitlements(tx: BookTransaction, cache: CachedEntitlements): Promise<void> {
  if ((await accountLinkState.read(tx))?.ownerId === cache.ownerId) await cacheState.write(tx, cache);
}
