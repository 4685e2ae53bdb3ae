import type { Book } from '@regulars/book/book.ts';
import { cacheEntitlements, getCachedEntitlements } from '@regulars/book/plans/cached-entitlements.ts';
import { FREE_ENTITLEMENTS, isCacheValid, type CachedEntitlements } from '@regulars/core/plans/entitlement-cache.ts';
import type { Entitlements } from '@regulars/core/plans/entitlements.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useLocalNow } from '../../state/use-local-now.ts';
import { useServices, useSession } from '../../state/use-services.ts';

const STALE_TIME_MS = 10_000;
const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

interface EntitlementsState {
  /** The last response of the server. Without a session, or 24 hours after that response, the free limits. */
  entitlements: Entitlements;
  /** False while `entitlements` holds the free limits for lack of a response. */
  isKnown: boolean;
  isLoading: boolean;
  /** Asks the server again. If that fails, it resolves to the cached value or the free limits. */
  refresh: () => Promise<Entitlements>;
}

async function storeEntitlements(book: Book, ownerId: string, entitlements: Entitlements): Promise<CachedEntitlements> {
  const cache = { ownerId, entitlements, fetchedAt: book.clock.now().toISOString() };
  await book.write((tx) => cacheEntitlements(tx, cache));
  return cache;
}

function readValidCache(
  cache: CachedEntitlements | null | undefined,
  ownerId: string | undefined,
  now: Date,
): Entitlements | undefined {
  return cache && cache.ownerId === ownerId && isCacheValid(cache, now) ? cache.entitlements : undefined;
}

export function useEntitlements(): EntitlementsState {
  const book = useBook();
  const { billing } = useServices();
  const ownerId = useSession()?.ownerId;
  const now = new Date(`${useLocalNow('UTC')}Z`);
  const storedCache = useBookQuery(getCachedEntitlements);
  const { data, isLoading, refetch } = useQuery({
    queryKey: ['entitlements', ownerId],
    queryFn: ownerId ? async () => storeEntitlements(book, ownerId, await billing.getEntitlements()) : skipToken,
    staleTime: STALE_TIME_MS,
    refetchInterval: REFETCH_INTERVAL_MS,
    // `refresh` must settle at once when offline, instead of pausing until the phone reconnects.
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: 'always',
  });

  const refresh = useCallback(async () => {
    if (!ownerId) return FREE_ENTITLEMENTS;
    const cache = (await refetch()).data ?? (await getCachedEntitlements(book));
    return readValidCache(cache, ownerId, book.clock.now()) ?? FREE_ENTITLEMENTS;
  }, [book, ownerId, refetch]);

  const knownEntitlements = readValidCache(data ?? storedCache, ownerId, now);
  return {
    entitlements: knownEntitlements ?? FREE_ENTITLEMENTS,
    isKnown: knownEntitlements !== undefined,
    isLoading: ownerId !== undefined && !knownEntitlements && (isLoading || storedCache === undefined),
    refresh,
  };
}

/** Makes `useEntitlements` ask the server again, for a caller that does not render the result. */
export function invalidateEntitlements(queryClient: QueryClient, ownerId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['entitlements', ownerId] });
}

/** Applies purchases to every screen, including those that complete later or while the app was closed. */
export function useBillingUpdates(): void {
  const book = useBook();
  const queryClient = useQueryClient();
  const { billing, crashReporter } = useServices();
  const ownerId = useSession()?.ownerId;

  useEffect(() => {
    if (!ownerId) return;
    return billing.subscribe(({ entitlements, subscription }) => {
      queryClient.setQueryData(['subscription', ownerId], subscription);
      storeEntitlements(book, ownerId, entitlements).then(
        (cache) => queryClient.setQueryData(['entitlements', ownerId], cache),
        (error: unknown) => crashReporter.reportError(error, 'background'),
      );
    });
  }, [billing, book, crashReporter, ownerId, queryClient]);
}
