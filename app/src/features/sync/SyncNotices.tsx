import { formatCount } from '@regulars/core/text/format-count.ts';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice.tsx';
import type { SyncOverview } from './use-sync-overview.ts';

/** Names what did not sync, and what the owner can do about it. */
export function SyncNotices({ status, summary }: Pick<SyncOverview, 'status' | 'summary'>): ReactElement {
  const { refusedChangeCount, refusedFileCount } = status;
  return (
    <>
      {refusedChangeCount > 0 && (
        <Notice
          message={`${formatCount(refusedChangeCount, 'change')} couldn’t be backed up. If you saved a very long note, try shortening it.`}
        />
      )}
      {refusedFileCount > 0 && (
        <Notice
          message={`${formatCount(refusedFileCount, 'photo file is', 'photo files are')} damaged or too large to back up.`}
        />
      )}
      {summary.quarantinedCount > 0 && (
        <Notice
          message={`Update Regulars to see ${formatCount(summary.quarantinedCount, 'change')} from your other phone.`}
        />
      )}
    </>
  );
}
