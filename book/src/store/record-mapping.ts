/** Converts between a table row and its `SyncRecord`. */
import { getUpdatedAt, type RecordStamps, type SyncRecord } from '@regulars/core/sync/record.ts';
import { isEqual } from 'es-toolkit';
import type { Collection, Field, Row } from './collection.ts';

const MEMBER_SEPARATOR = ':';

export function formatMemberKey(setField: string, member: string): string {
  return `${setField}${MEMBER_SEPARATOR}${member}`;
}

interface ResolvedKey {
  name: string;
  field: Field;
  member?: string;
}

/** Returns `undefined` for a key that this app version does not know. */
function resolveKey(collection: Collection, key: string): ResolvedKey | undefined {
  const field = collection.fields.get(key);
  if (field) return field.isSet ? undefined : { name: key, field };
  const [name = ''] = key.split(MEMBER_SEPARATOR, 1);
  const setField = collection.fields.get(name);
  return setField?.isSet ? { name, field: setField, member: key.slice(name.length + 1) } : undefined;
}

/** Returns the key of the first field whose value does not match its schema. */
export function findInvalidField(collection: Collection, record: SyncRecord): string | undefined {
  return Object.keys(record.fields).find((key) => {
    const field = resolveKey(collection, key)?.field;
    const value = record.fields[key];
    return field !== undefined && value !== field.defaultValue && !field.schema.validate(value);
  });
}

export function toRow(collection: Collection, record: SyncRecord): Row {
  const { id, stamp } = record;
  const fieldStamps = { ...record.fieldStamps };
  const updatedAt = getUpdatedAt(record);
  const row: Row = { ...collection.blankRow, id, stamp, fieldStamps, updatedAt };

  for (const [key, value] of Object.entries(record.fields)) {
    const resolved = resolveKey(collection, key);
    if (!resolved) row.unknownFields = { ...(row.unknownFields as Row | null), [key]: value };
    else if (resolved.member === undefined) row[key] = value;
    else if (value) row[resolved.name] = [...(row[resolved.name] as string[]), resolved.member];
    // In a row, only an explicit stamp distinguishes a field that was set to its default from an unset one.
    if (value === resolved?.field.defaultValue) fieldStamps[key] ??= stamp;
  }
  return row;
}

function isDefaultValue({ defaultValue }: Field, value: unknown): boolean {
  return value === defaultValue || (typeof value === 'object' && isEqual(value, defaultValue));
}

/** `row` may omit fields, which then count as unset. */
export function toRecord(collection: Collection, row: Row & RecordStamps & { id: string }): SyncRecord {
  const { id, stamp, fieldStamps } = row;
  const fields: Row = { ...(row.unknownFields as Row | null) };

  for (const [name, field] of collection.fields) {
    const value = row[name];
    if (value === undefined) continue;
    if (field.isSet) {
      for (const member of value as string[]) fields[formatMemberKey(name, member)] = true;
    } else if (name in fieldStamps || !isDefaultValue(field, value)) {
      fields[name] = value;
    }
  }
  // A stamp without a value belongs to a member that was removed from a set.
  for (const key of Object.keys(fieldStamps)) {
    if (!(key in fields)) fields[key] = false;
  }
  return { id, stamp, fieldStamps, fields };
}
