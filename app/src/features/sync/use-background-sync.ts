import { retryQuarantinedRecords } from '@regulars/book/sync/quarantine.ts';
import { photosOnMobileDataState } from '@regulars/book/sync/sync-state.ts';
import { useEffect, useSyncExternalStore } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useForegroundCount } from '../../state/use-foreground-count.ts';
import { useNetwork, useServices, useSession } from '../../state/use-services.ts';
import { useEntitlements } from '../plans/use-entitlements.ts';
import { startBackgroundSync } from './background-sync.ts';
import { useSync } from './SyncProvider.tsx';

/** Keeps the book in sync while the owner is signed in and online. */
export function useBackgroundSync(): void {
  const services = useServices();
  const book = useBook();
  const sync = useSync();
  const token = useSession()?.token;
  const network = useNetwork();
  const { entitlements, isKnown, isLoading, refresh: refreshEntitlements } = useEntitlements();
  const isPaused = isKnown && entitlements.tier === 'none';
  const problem = useSyncExternalStore(sync.status.subscribe, () => sync.status.getValue().problem);
  const isRefused = problem === 'paused' && !isPaused;
  const foregroundCount = useForegroundCount();
  const usesMobileDataForPhotos = useBookQuery(photosOnMobileDataState.read) ?? false;

  useEffect(() => {
    retryQuarantinedRecords(book).catch((error: unknown) => services.crashReporter.reportError(error, 'sync'));
  }, [book, services]);

  useEffect(() => sync.updateStatus({ problem: isPaused ? 'paused' : null }), [sync, isPaused]);

  // A refusal of the server means that the cached tier is out of date.
  useEffect(() => {
    if (isRefused) void refreshEntitlements();
  }, [isRefused, refreshEntitlements]);

  // A change to any dependency restarts the tasks, which ends their back-off.
  useEffect(() => {
    if (token === undefined || network === 'offline' || isLoading) return;
    return startBackgroundSync({ ...services, book }, sync, { isPaused });
  }, [services, book, sync, token, network, isLoading, isPaused, foregroundCount, usesMobileDataForPhotos]);
}
