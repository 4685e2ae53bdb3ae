import { countMissingOriginals } from '@regulars/book/archive/open-archive.ts';
import { formatCount } from '@regulars/core/text/format-count.ts';
import { toLocalDateTime } from '@regulars/core/time/local-time.ts';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../state/ProfileProvider.tsx';
import { ListCard } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { formatRecordCounts } from './archive-text.ts';
import { ReplaceConfirmation } from './ReplaceConfirmation.tsx';
import type { RestorePrompt } from './use-restore.ts';

function ArchiveContents({ archive }: Pick<RestorePrompt, 'archive'>): ReactElement {
  const { profile, formatter } = useProfile();
  const createdAt = toLocalDateTime(archive.manifest.createdAt, profile.timezone);
  const recordCounts = Object.fromEntries([...archive.liveIds].map(([name, ids]) => [name, ids.size]));
  const missingCount = countMissingOriginals(archive);
  return (
    <>
      <Column>
        <Text variant="strong">
          Made {formatter.formatDate(createdAt, 'shortWithYear')} at {formatter.formatTime(createdAt)}
        </Text>
        <Text color="softText">{formatRecordCounts(recordCounts) || 'No clients, visits, photos or notes'}</Text>
      </Column>
      {missingCount > 0 && (
        <Notice tone="neutral" message={`It was made without ${formatCount(missingCount, 'full-size photo')}.`} />
      )}
    </>
  );
}

export function RestoreSheet({ archive, preview, resolve }: RestorePrompt): ReactElement {
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  return (
    <Sheet title={isConfirmingReplace ? 'Replace your book?' : 'Restore this archive'} onClose={() => resolve(null)}>
      {isConfirmingReplace ? (
        <ReplaceConfirmation
          preview={preview}
          onConfirm={() => resolve('replace')}
          onCancel={() => setIsConfirmingReplace(false)}
        />
      ) : (
        <>
          <ArchiveContents archive={archive} />
          <ListCard>
            <ListRow
              icon="call-merge"
              title="Merge"
              subtitle="Combine it with your book. The newer edit wins, and deletions carry over."
              onPress={() => resolve('merge')}
            />
            <ListRow
              icon="swap-horizontal"
              iconTone={preview.needsSafetyCopy ? 'attention' : 'accent'}
              title="Replace"
              subtitle="Make your book match the archive."
              onPress={() => (preview.needsSafetyCopy ? setIsConfirmingReplace(true) : resolve('replace'))}
            />
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
