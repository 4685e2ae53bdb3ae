import { pullBackupRoute } from '@regulars/core/sync/sync-routes.ts';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action.ts';
import { useServices, useSession } from '../../state/use-services.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { useSync } from './SyncProvider.tsx';
import { useSyncOverview } from './use-sync-overview.ts';

function useHasCloudCopy(isEnabled: boolean): boolean {
  const { api } = useServices();
  const ownerId = useSession()?.ownerId;
  const { data } = useQuery({
    queryKey: ['hasCloudCopy', ownerId],
    queryFn: ownerId ? () => api.request(pullBackupRoute, { params: { ownerId }, query: { limit: 1 } }) : skipToken,
    enabled: isEnabled,
  });
  return isEnabled && Boolean(data?.commitToken);
}

function RestoreCard(): ReactElement {
  const restore = useAction(useSync().restoreFromCloud);
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          Welcome back
        </Text>
        <Text color="softText">Your plan has ended, but the book you last synced is still in the cloud.</Text>
      </Column>
      <Button label="Get my book" isPending={restore.isPending} onPress={() => restore.run()} />
    </Card>
  );
}

/** The first card on Home for an empty book. Renders `fallback` unless a cloud copy is still to be downloaded. */
export function CloudCopyCard({ fallback }: { fallback: ReactElement }): ReactElement | null {
  const isSignedIn = useSession() !== null;
  const overview = useSyncOverview();
  const canRestore = useHasCloudCopy(overview?.condition === 'paused' && !overview.summary.lastSyncedAt);

  if (!isSignedIn || overview?.summary.lastSyncedAt) return fallback;
  // `SyncProgressCard` shows a download in progress.
  if (!overview || overview.status.recordProgress) return null;
  if (overview.condition === 'syncing') {
    return (
      <Card>
        <Progress label="Looking for your book" />
      </Card>
    );
  }
  return canRestore ? <RestoreCard /> : fallback;
}
