import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action.ts';
import { useFeedback } from '../../ui/feedback/feedback.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { useSync } from './SyncProvider.tsx';

export function RestoreFromCloudRow(): ReactElement {
  const sync = useSync();
  const { confirm, showToast } = useFeedback();
  const restore = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Restore from cloud?',
      message:
        'What you last synced is merged into the book on this phone. Where the two differ, the newer change stays.',
      confirmLabel: 'Restore',
    });
    if (!isConfirmed) return;
    const { hasCloudCopy } = await sync.restoreFromCloud();
    showToast(hasCloudCopy ? 'Your cloud copy is on this phone.' : 'This account has nothing in the cloud yet.');
  });
  return (
    <ListRow
      icon="cloud-download-outline"
      title="Restore from cloud"
      subtitle="Download what you last synced. No plan needed."
      onPress={() => restore.run()}
    />
  );
}
