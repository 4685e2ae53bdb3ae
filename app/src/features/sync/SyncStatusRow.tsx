import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { SYNC_CONDITIONS } from './sync-conditions.ts';
import { useSyncOverview, type SyncOverview } from './use-sync-overview.ts';

function formatSubtitle({ condition, lastSyncText, pendingText }: SyncOverview): string {
  if (condition === 'signedOut') return 'Back up your book and use it on another phone';
  const lines = [SYNC_CONDITIONS[condition].title, lastSyncText && `Synced: ${lastSyncText}`];
  // Without a first sync, the whole book is pending and a count says nothing.
  return compact([...lines, lastSyncText && pendingText && `${pendingText} waiting`]).join('\n');
}

export function SyncStatusRow(): ReactElement {
  const navigation = useAppNavigation();
  const overview = useSyncOverview();
  const { icon, tone } = SYNC_CONDITIONS[overview?.condition ?? 'syncing'];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title="Cloud sync"
      subtitle={overview && formatSubtitle(overview)}
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}
