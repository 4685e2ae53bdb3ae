import { PHOTO_FILES_COLLECTION, PHOTO_VARIANTS } from '@regulars/core/sync/photo-files.ts';
import type { SyncRecord } from '@regulars/core/sync/record.ts';
import { and, eq } from 'drizzle-orm';
import { omit, partition } from 'es-toolkit';
import { COLLECTIONS } from '../collections.ts';
import type { Collection } from '../store/collection.ts';
import { isInList } from '../store/database.ts';
import { findInvalidField } from '../store/record-mapping.ts';
import { changeLog } from '../store/tables.ts';
import { InvalidRecordError, type BookTransaction } from '../store/transaction.ts';
import { cloudPhotoFiles, quarantinedRecords } from './tables.ts';

function getIds(records: readonly SyncRecord[]): string[] {
  return records.map(({ id }) => id);
}

async function storeFileAvailability(
  { db, changedCollections }: BookTransaction,
  records: readonly SyncRecord[],
): Promise<void> {
  await db.delete(cloudPhotoFiles).where(isInList(cloudPhotoFiles.photoId, getIds(records)));
  const rows = records.flatMap(({ id, fields }) =>
    PHOTO_VARIANTS.filter((variant) => fields[variant] === true).map((variant) => ({ photoId: id, variant })),
  );
  if (rows.length > 0) await db.insert(cloudPhotoFiles).values(rows);
  changedCollections.add(PHOTO_FILES_COLLECTION);
}

/**
 * Removes the free texts that this device has edited and not yet pushed. The push lets the server
 * save the losing text, and makes it send the record again.
 */
async function omitPendingTexts(
  { db }: BookTransaction,
  collection: Collection,
  records: readonly SyncRecord[],
): Promise<readonly SyncRecord[]> {
  const entries = await db
    .select()
    .from(changeLog)
    .where(and(eq(changeLog.collection, collection.name), isInList(changeLog.recordId, getIds(records))));
  const pendingFieldsById = new Map(entries.map(({ recordId, baseStamps }) => [recordId, Object.keys(baseStamps)]));
  return records.map((record) => {
    const pendingFields = pendingFieldsById.get(record.id);
    return pendingFields
      ? { ...record, fields: omit(record.fields, pendingFields), fieldStamps: omit(record.fieldStamps, pendingFields) }
      : record;
  });
}

/** Merges the valid records and returns the others. Invalid ones are rare, so it first tries all at once. */
async function mergeValidRecords(
  tx: BookTransaction,
  collection: Collection,
  records: readonly SyncRecord[],
): Promise<SyncRecord[]> {
  try {
    await tx.merge(collection, records, 'server');
    return [];
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    const [valid, invalid] = partition(records, (record) => findInvalidField(collection, record) === undefined);
    await tx.merge(collection, valid, 'server');
    return invalid;
  }
}

/** Stores records from the server. Those that this app version cannot read are quarantined. */
export async function applyRecords(tx: BookTransaction, name: string, records: readonly SyncRecord[]): Promise<void> {
  if (name === PHOTO_FILES_COLLECTION) return storeFileAvailability(tx, records);

  const collection = COLLECTIONS.find((candidate) => candidate.name === name);
  const unreadable = collection
    ? await mergeValidRecords(tx, collection, await omitPendingTexts(tx, collection, records))
    : records;

  await tx.db
    .delete(quarantinedRecords)
    .where(and(eq(quarantinedRecords.collection, name), isInList(quarantinedRecords.recordId, getIds(records))));
  if (unreadable.length === 0) return;
  await tx.db
    .insert(quarantinedRecords)
    .values(unreadable.map((record) => ({ collection: name, recordId: record.id, record })));
}
