import { getFieldStamp, getLatestStamp, type SyncRecord } from '@regulars/core/sync/record.ts';
import { createNextStamp, getStampTime, SYSTEM_NODE_ID, type Stamp } from '@regulars/core/sync/stamp.ts';
import { and, eq, sql } from 'drizzle-orm';
import { appointmentCollection } from '../appointments/tables.ts';
import { COLLECTIONS } from '../collections.ts';
import type { RecordChange } from '../store/change-log.ts';
import type { Collection, Row } from '../store/collection.ts';
import { isInList } from '../store/database.ts';
import { observeStamp } from '../store/logical-clock.ts';
import { diffFields, stampFields } from '../store/record-edits.ts';
import { loadRecords, selectRecords } from '../store/record-storage.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { clientCollection, clients } from './tables.ts';

const CHILD_COLLECTIONS = COLLECTIONS.filter(({ fields }) => fields.has('clientId'));

/** What the deletion of one client means for its records. */
interface Cascade {
  deletionStamp: Stamp;
  /** The client that the records now belong to. It is the deleted client unless that was merged. */
  finalClientId: string;
  /** When the final client was deleted, in epoch milliseconds, or null if it is live. */
  erasedAtMs: number | null;
}

/** Follows `mergedInto` links from `clientId`. Every member of a cycle resolves to its lowest id. */
export async function resolveMergedClientId({ db }: BookTransaction, clientId: string): Promise<string> {
  const visitedIds: string[] = [];
  let currentId = clientId;
  while (!visitedIds.includes(currentId)) {
    visitedIds.push(currentId);
    const client = await db
      .select({ mergedInto: clients.mergedInto })
      .from(clients)
      .where(and(eq(clients.id, currentId), eq(clients.deleted, true)))
      .get();
    if (!client?.mergedInto) return currentId;
    currentId = client.mergedInto;
  }
  return visitedIds.slice(visitedIds.indexOf(currentId)).reduce((lowest, id) => (id < lowest ? id : lowest));
}

async function planCascade(tx: BookTransaction, tombstone: SyncRecord): Promise<Cascade> {
  const deletionStamp = getFieldStamp(tombstone, 'deleted');
  if (!tombstone.fields.mergedInto) {
    return { deletionStamp, finalClientId: tombstone.id, erasedAtMs: getStampTime(deletionStamp) };
  }
  const finalClientId = await resolveMergedClientId(tx, tombstone.id);
  const finalClient = (await loadRecords(tx, clientCollection, [finalClientId])).get(finalClientId);
  const isErased = finalClient?.fields.deleted === true && !finalClient.fields.mergedInto;
  return isErased ? planCascade(tx, finalClient) : { deletionStamp, finalClientId, erasedAtMs: null };
}

/** Past visits of an erased client stay in the takings, without the texts that could identify the client. */
function createPatch(collection: Collection, { fields }: SyncRecord, { finalClientId, erasedAtMs }: Cascade): Row {
  if (erasedAtMs === null) return { clientId: finalClientId };
  const isPastVisit =
    collection === appointmentCollection &&
    (fields.status === 'done' || Date.parse(fields.startAt as string) <= erasedAtMs);
  return isPastVisit ? { clientId: finalClientId, note: '', formula: '' } : { deleted: true };
}

/**
 * The stamp directly follows the deletion and the values that it overwrites. With the current time
 * instead, a device that learns of the deletion late would undo a restore made in between.
 */
function cascadeToRecord(collection: Collection, previous: SyncRecord, cascade: Cascade): RecordChange | undefined {
  const isRestored = 'deleted' in previous.fields && getFieldStamp(previous, 'deleted') > cascade.deletionStamp;
  const fields = diffFields(collection, previous, createPatch(collection, previous, cascade));
  if (isRestored || Object.keys(fields).length === 0) return undefined;

  const precedingStamp = Object.keys(fields)
    .filter((field) => field in previous.fields)
    .map((field) => getFieldStamp(previous, field))
    .reduce((latest, stamp) => (stamp > latest ? stamp : latest), cascade.deletionStamp);
  return { previous, current: stampFields(previous, fields, createNextStamp(precedingStamp, 0, SYSTEM_NODE_ID)) };
}

/** Erases the records of deleted clients and reassigns those of merged clients, including late arrivals. */
export async function cascadeClientDeletions(tx: BookTransaction, deletedClientIds: readonly string[]): Promise<void> {
  const cascadesByClientId = new Map<unknown, Cascade>();
  for (const [clientId, tombstone] of await loadRecords(tx, clientCollection, deletedClientIds)) {
    cascadesByClientId.set(clientId, await planCascade(tx, tombstone));
  }

  for (const collection of CHILD_COLLECTIONS) {
    const records = await selectRecords(tx, collection, isInList(sql`client_id`, deletedClientIds));
    const changes = records.flatMap((record) => {
      const cascade = cascadesByClientId.get(record.fields.clientId);
      return (cascade && cascadeToRecord(collection, record, cascade)) ?? [];
    });
    for (const { current } of changes) observeStamp(tx.logicalClock, getLatestStamp(current));
    await tx.saveChanges(collection, changes);
  }
}
