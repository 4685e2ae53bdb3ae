import { photosOnMobileDataState } from '@regulars/book/sync/sync-state.ts';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useAction, useBookAction } from '../../state/use-action.ts';
import { Button } from '../../ui/Button.tsx';
import { Card, ListCard } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { SwitchField } from '../../ui/fields/SwitchField.tsx';
import { CircledIcon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { Progress } from '../../ui/Progress.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RestoreFromCloudRow } from './RestoreFromCloudRow.tsx';
import { SYNC_CONDITIONS } from './sync-conditions.ts';
import { SyncNotices } from './SyncNotices.tsx';
import { useSync } from './SyncProvider.tsx';
import { useSyncOverview, type SyncOverview } from './use-sync-overview.ts';

const PROGRESS_VERBS = { upload: 'Uploading', download: 'Downloading' };

function StatusCard({ condition, status }: SyncOverview): ReactElement {
  const { icon, tone, title, message } = SYNC_CONDITIONS[condition];
  const progress = status.recordProgress ?? status.photoProgress;
  return (
    <Card>
      <CircledIcon name={icon} tone={tone} size={48} />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text color="softText">{message}</Text>
      </Column>
      {progress && (
        <Progress
          label={`${PROGRESS_VERBS[progress.direction]} ${status.recordProgress ? 'your book' : 'photos'}`}
          fraction={progress.fraction}
        />
      )}
    </Card>
  );
}

function SyncDetails({ condition, summary, lastSyncText, pendingText }: SyncOverview): ReactElement {
  const setUsesMobileData = useBookAction(photosOnMobileDataState.write);
  return (
    <>
      <ListCard>
        <DetailRow label="Last sync" value={lastSyncText ?? 'Not yet'} />
        <DetailRow label="Waiting to upload" value={pendingText || 'Nothing'} />
      </ListCard>
      <ListCard>
        {condition === 'paused' && <RestoreFromCloudRow />}
        <SwitchField
          label="Photos over mobile data"
          hint="Otherwise they need Wi-Fi."
          value={summary.usesMobileDataForPhotos}
          onChange={setUsesMobileData.run}
        />
      </ListCard>
    </>
  );
}

function MainAction({ condition }: SyncOverview): ReactElement {
  const navigation = useAppNavigation();
  const syncNow = useAction(useSync().syncNow);
  if (condition === 'signedOut') return <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />;
  if (condition === 'paused') return <Button label="See plans" onPress={() => navigation.navigate('Plans')} />;
  return (
    <Button
      label="Sync now"
      icon="sync"
      isDisabled={condition === 'offline'}
      isPending={syncNow.isPending}
      onPress={() => syncNow.run()}
    />
  );
}

export function CloudSyncScreen(): ReactElement {
  const overview = useSyncOverview();
  return (
    <Screen title="Cloud sync" footer={overview && <MainAction {...overview} />}>
      {overview && (
        <>
          <StatusCard {...overview} />
          <SyncNotices {...overview} />
          {overview.condition !== 'signedOut' && <SyncDetails {...overview} />}
        </>
      )}
    </Screen>
  );
}
