import { getLatestStamp, isTombstone, type SyncRecord } from '@regulars/core/sync/record.ts';
import { sum } from 'es-toolkit';
import { COLLECTIONS } from '../collections.ts';
import { restoreArchivedMessages } from '../messages/message-archive.ts';
import type { RecordChange } from '../store/change-log.ts';
import type { Collection, Row } from '../store/collection.ts';
import { observeStamp } from '../store/logical-clock.ts';
import { diffFields, stampFields } from '../store/record-edits.ts';
import { toRow } from '../store/record-mapping.ts';
import { loadRecords } from '../store/record-storage.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { MESSAGES_SECTION } from './archive-format.ts';
import { createStepReporter, type ProgressListener } from './archive-progress.ts';
import { messagePageSchema, type Archive } from './open-archive.ts';
import { dropAllRecords, removeRecords } from './remove-records.ts';
import { listRemovedIds, type ReplacePlan } from './replace-plan.ts';

/** `deleted` is always included, so that the record survives a deletion that this phone has not pulled yet. */
function getEditedFields(collection: Collection, previous: SyncRecord | undefined, archived: SyncRecord): Row {
  const deleted = isTombstone(archived);
  if (!previous) return { deleted };
  const row = toRow(collection, archived);
  return { ...(row.unknownFields as Row | null), ...diffFields(collection, previous, row), deleted };
}

async function writeAsEdits(tx: BookTransaction, collection: Collection, records: SyncRecord[]): Promise<void> {
  const ids = records.map(({ id }) => id);
  const existing = await loadRecords(tx, collection, ids);
  for (const record of records) observeStamp(tx.logicalClock, getLatestStamp(record));
  const stamp = tx.createStamp();

  const changes: RecordChange[] = [];
  for (const archived of records) {
    const previous = existing.get(archived.id);
    if (previous && isTombstone(previous) && isTombstone(archived)) continue;
    const fields = getEditedFields(collection, previous, archived);
    changes.push({ previous, current: stampFields(previous ?? archived, fields, stamp) });
  }
  await tx.saveChanges(collection, changes);
}

export async function restoreRecords(
  tx: BookTransaction,
  archive: Archive,
  strategy: ReplacePlan['strategy'],
  onProgress: ProgressListener,
): Promise<void> {
  const reportStep = createStepReporter('restoreRecords', sum(Object.values(archive.manifest.pageCounts)), onProgress);
  if (strategy === 'overwrite') await dropAllRecords(tx);

  for (const collection of COLLECTIONS) {
    await archive.forEachPage(collection.name, async (page) => {
      // `openArchive` has validated every page.
      const records = page as SyncRecord[];
      if (strategy === 'edit') await writeAsEdits(tx, collection, records);
      else await tx.merge(collection, records, 'local');
      await reportStep();
    });
    if (strategy === 'edit') await removeRecords(tx, collection, await listRemovedIds(tx, archive, collection));
  }
  await archive.forEachPage(MESSAGES_SECTION, async (page) => {
    await restoreArchivedMessages(tx, messagePageSchema.parse(page));
    await reportStep();
  });
}
