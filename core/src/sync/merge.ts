import { isEqual, pickBy } from 'es-toolkit';
import { getFieldStamp, isTombstone, type SyncRecord } from './record.ts';

const TOMBSTONE_FIELDS = new Set(['deleted', 'mergedInto']);

/** Erases the content of a deleted record. Returns any other record unchanged. */
export function eraseIfDeleted(record: SyncRecord): SyncRecord {
  if (!isTombstone(record)) return record;
  const fieldStamps = Object.entries(record.fieldStamps).filter(([field]) => TOMBSTONE_FIELDS.has(field));
  return {
    ...record,
    fieldStamps: Object.fromEntries(fieldStamps),
    fields: pickBy(record.fields, (_value, field) => TOMBSTONE_FIELDS.has(field)),
  };
}

function selectWinner(first: SyncRecord, second: SyncRecord, field: string): SyncRecord {
  if (!Object.hasOwn(second.fields, field)) return first;
  if (!Object.hasOwn(first.fields, field)) return second;
  const firstStamp = getFieldStamp(first, field);
  const secondStamp = getFieldStamp(second, field);
  if (firstStamp !== secondStamp) return firstStamp > secondStamp ? first : second;
  // Equal stamps with different values occur only if a database was cloned. Any total order converges.
  return JSON.stringify(first.fields[field]) >= JSON.stringify(second.fields[field]) ? first : second;
}

/** Merges two versions of a record. The last write wins per field. Commutative and idempotent. */
export function mergeRecords(first: SyncRecord, second: SyncRecord): SyncRecord {
  const stamp = first.stamp < second.stamp ? first.stamp : second.stamp;
  const merged: SyncRecord = { id: first.id, stamp, fieldStamps: {}, fields: {} };
  for (const field of Object.keys({ ...first.fields, ...second.fields })) {
    const winner = selectWinner(first, second, field);
    const fieldStamp = getFieldStamp(winner, field);
    merged.fields[field] = winner.fields[field];
    if (fieldStamp !== stamp) merged.fieldStamps[field] = fieldStamp;
  }
  return eraseIfDeleted(merged);
}

/** Whether both records have the same fields with the same values and stamps. */
export function areRecordsEqual(first: SyncRecord, second: SyncRecord): boolean {
  return (
    isEqual(first.fields, second.fields) &&
    Object.keys(first.fields).every((field) => getFieldStamp(first, field) === getFieldStamp(second, field))
  );
}
