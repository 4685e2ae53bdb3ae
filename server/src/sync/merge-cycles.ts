import { getFieldStamp, isTombstone, recordIdSchema, type SyncRecord } from '@regulars/core/sync/record.ts';
import { createNextStamp, SYSTEM_NODE_ID } from '@regulars/core/sync/stamp.ts';
import type { Database } from '../database/connection.ts';
import { createWrite, findRecord, type RecordWrite } from './record-storage.ts';

type ClientFinder = (clientId: string) => Promise<SyncRecord | undefined>;

function getMergeTargetId(client: SyncRecord | undefined): string | undefined {
  return client && isTombstone(client) ? recordIdSchema.safeParse(client.fields.mergedInto).data : undefined;
}

async function isInMergeCycle(client: SyncRecord, findClient: ClientFinder): Promise<boolean> {
  const visitedIds = new Set([client.id]);
  let targetId = getMergeTargetId(client);
  while (targetId !== undefined && !visitedIds.has(targetId)) {
    visitedIds.add(targetId);
    targetId = getMergeTargetId(await findClient(targetId));
  }
  return targetId === client.id;
}

function reviveRecord(live: SyncRecord, tombstone: SyncRecord): SyncRecord {
  const stamp = createNextStamp(getFieldStamp(tombstone, 'deleted'), 0, SYSTEM_NODE_ID);
  return {
    ...live,
    fields: { ...live.fields, deleted: false, mergedInto: null },
    fieldStamps: { ...live.fieldStamps, deleted: stamp, mergedInto: stamp },
  };
}

/**
 * Two phones that merge the same clients in opposite directions would delete both. Returns `writes`
 * with the tombstone that closes such a cycle replaced by the stored client.
 */
export async function breakMergeCycles(
  db: Database,
  ownerId: string,
  writes: readonly RecordWrite[],
): Promise<RecordWrite[]> {
  const result = [...writes];
  const findClient: ClientFinder = async (clientId) =>
    result.find(({ collection, record }) => collection === 'clients' && record.id === clientId)?.record ??
    findRecord(db, ownerId, 'clients', clientId);

  for (const [index, { collection, record }] of writes.entries()) {
    if (collection !== 'clients' || !record.fields.mergedInto || !(await isInMergeCycle(record, findClient))) continue;
    const stored = await findRecord(db, ownerId, collection, record.id);
    if (stored && !isTombstone(stored)) result[index] = createWrite(collection, reviveRecord(stored, record));
  }
  return result;
}
