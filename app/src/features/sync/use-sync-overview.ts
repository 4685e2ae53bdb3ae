import { getSyncSummary, type SyncSummary } from '@regulars/book/sync/sync-summary.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { getDatePart, toLocalDateTime, type Instant } from '@regulars/core/time/local-time.ts';
import { compact } from 'es-toolkit';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { useBookQuery } from '../../state/use-book-query.ts';
import { useNetwork, useObservable, useSession } from '../../state/use-services.ts';
import { getSyncCondition, type SyncCondition } from './sync-conditions.ts';
import type { SyncStatus } from './sync-status.ts';
import { useSync } from './SyncProvider.tsx';

export interface SyncOverview {
  condition: SyncCondition;
  status: SyncStatus;
  summary: SyncSummary;
  /** Such as "Today, 10:02 AM". Null if the book has never synced. */
  lastSyncText: string | null;
  /** Such as "3 changes and 1 photo". Empty if nothing is pending. */
  pendingText: string;
}

function formatPending({ pendingChanges, pendingPhotoCount }: SyncSummary): string {
  return compact([
    pendingChanges > 0 && formatCount(pendingChanges, 'change'),
    pendingPhotoCount > 0 && formatCount(pendingPhotoCount, 'photo'),
  ]).join(' and ');
}

export function useSyncOverview(): SyncOverview | undefined {
  const { profile, formatter, today } = useProfile();
  const status = useObservable(useSync().status);
  const isSignedIn = useSession() !== null;
  const network = useNetwork();
  const summary = useBookQuery(getSyncSummary);

  function formatSyncTime(instant: Instant): string {
    const localTime = toLocalDateTime(instant, profile.timezone);
    const date = getDatePart(localTime) === today ? 'Today' : formatter.formatNearbyDate(localTime, today);
    return `${date}, ${formatter.formatTime(localTime)}`;
  }

  return (
    summary && {
      condition: getSyncCondition({ isSignedIn, network, status, summary }),
      status,
      summary,
      lastSyncText: summary.lastSyncedAt && formatSyncTime(summary.lastSyncedAt),
      pendingText: formatPending(summary),
    }
  );
}
