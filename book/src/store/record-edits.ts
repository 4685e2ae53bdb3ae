import { eraseIfDeleted } from '@regulars/core/sync/merge.ts';
import type { SyncRecord } from '@regulars/core/sync/record.ts';
import type { Stamp } from '@regulars/core/sync/stamp.ts';
import { sanitizeJson } from '@regulars/core/text/normalize.ts';
import { difference, isEqual, mapValues } from 'es-toolkit';
import type { Collection, Row } from './collection.ts';
import { formatMemberKey, toRecord, toRow } from './record-mapping.ts';

export function createRecord(collection: Collection, id: string, values: Row, stamp: Stamp): SyncRecord {
  return toRecord(collection, { ...(sanitizeJson(values) as Row), id, stamp, fieldStamps: {} });
}

/** Returns the record fields that `patch` would change. Keys that are not fields are ignored. */
export function diffFields(collection: Collection, record: SyncRecord, patch: Row): Row {
  const currentRow = toRow(collection, record);
  const changedFields: Row = {};

  for (const [name, value] of Object.entries(sanitizeJson(patch) as Row)) {
    const field = collection.fields.get(name);
    if (!field || value === undefined) continue;
    if (field.isSet) {
      const currentMembers = currentRow[name] as string[];
      const members = value as string[];
      for (const member of difference(members, currentMembers)) changedFields[formatMemberKey(name, member)] = true;
      for (const member of difference(currentMembers, members)) changedFields[formatMemberKey(name, member)] = false;
    } else if (!isEqual(value, currentRow[name])) {
      changedFields[name] = value;
    }
  }
  return changedFields;
}

/** Writes `fields` into `record` with a new stamp. */
export function stampFields(record: SyncRecord, fields: Row, stamp: Stamp): SyncRecord {
  return eraseIfDeleted({
    ...record,
    fields: { ...record.fields, ...fields },
    fieldStamps: { ...record.fieldStamps, ...mapValues(fields, () => stamp) },
  });
}
