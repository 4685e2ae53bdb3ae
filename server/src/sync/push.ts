import { areRecordsEqual, eraseIfDeleted, mergeRecords } from '@regulars/core/sync/merge.ts';
import { isTombstone } from '@regulars/core/sync/record.ts';
import { lockOwner } from '../accounts/owners.ts';
import type { ServerContext } from '../context.ts';
import { erasePhotos } from '../photos/photo-deletion.ts';
import type { ValidChange } from './change-validation.ts';
import { assertCommitsExist, type Commit } from './commits.ts';
import { createConflictNotes } from './conflict-notes.ts';
import { breakMergeCycles } from './merge-cycles.ts';
import { commitRecords, loadRecords, type RecordWrite, type StoredRecord } from './record-storage.ts';
import { assertSyncTier } from './sync-tier.ts';
import { extendTextHistory, findLosingTexts, type LosingText } from './text-conflicts.ts';

interface PushRequest {
  ownerId: string;
  changes: readonly ValidChange[];
  runId?: string;
  commitTokens?: string;
}

/**
 * A record is written even if the change loses in every field. Its new sequence number then makes
 * the phone pull the version that won.
 */
function mergeChange(stored: StoredRecord | undefined, change: ValidChange, runId: string | undefined): RecordWrite {
  const record = stored ? mergeRecords(stored.record, change.record) : eraseIfDeleted(change.record);
  const isAsPushed = record === change.record || areRecordsEqual(record, change.record);
  return {
    collection: change.collection,
    record,
    json: isAsPushed ? change.json : JSON.stringify(record),
    runId: isAsPushed ? runId : undefined,
    textHistory: stored && extendTextHistory(stored, change),
  };
}

/** Merges `changes` into the cloud copy in one transaction. */
export function pushChanges(context: ServerContext, request: PushRequest): Promise<Commit> {
  const { ownerId, runId } = request;
  return context.db.transaction(async (tx) => {
    assertSyncTier(await lockOwner(tx, ownerId), context.clock.now());
    await assertCommitsExist(tx, ownerId, request.commitTokens);

    const writes: RecordWrite[] = [];
    const losingTexts: LosingText[] = [];
    for (const [collection, changes] of Map.groupBy(request.changes, (change) => change.collection)) {
      const ids = changes.map(({ record }) => record.id);
      const storedRecords = await loadRecords(tx, ownerId, collection, ids);
      for (const change of changes) {
        const stored = storedRecords.get(change.record.id);
        if (stored && areRecordsEqual(stored.record, change.record)) continue;
        const write = mergeChange(stored, change, runId);
        writes.push(write);
        if (stored) losingTexts.push(...findLosingTexts(stored, change, write.record));
      }
    }

    const deletedPhotoIds = writes
      .filter(({ collection, record }) => collection === 'photos' && isTombstone(record))
      .map(({ record }) => record.id);
    if (deletedPhotoIds.length > 0) await erasePhotos(context, tx, ownerId, deletedPhotoIds);
    if (losingTexts.length > 0) await commitRecords(tx, ownerId, await createConflictNotes(tx, ownerId, losingTexts));
    return commitRecords(tx, ownerId, await breakMergeCycles(tx, ownerId, writes));
  });
}
