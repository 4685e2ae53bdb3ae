import { z } from 'zod';
import { getStampTime, STAMP_PATTERN, type Stamp } from './stamp.ts';

export const stampSchema = z.string().regex(STAMP_PATTERN);
export const recordIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/**
 * The form in which a row is synced and archived.
 *
 * `fields` holds only the fields that someone set, so a default never wins a merge. A member of a
 * set is a boolean field of its own, such as `tags:VIP`. A field's stamp is its entry in
 * `fieldStamps`, or `stamp` if it has none.
 */
export const syncRecordSchema = z.object({
  id: recordIdSchema,
  stamp: stampSchema,
  fieldStamps: z.record(z.string(), stampSchema),
  fields: z.record(z.string(), z.unknown()),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordStamps = Pick<SyncRecord, 'stamp' | 'fieldStamps'>;

export function getFieldStamp(record: RecordStamps, field: string): Stamp {
  return (Object.hasOwn(record.fieldStamps, field) ? record.fieldStamps[field] : undefined) ?? record.stamp;
}

export function getLatestStamp(record: RecordStamps): Stamp {
  return Object.values(record.fieldStamps).reduce((latest, stamp) => (stamp > latest ? stamp : latest), record.stamp);
}

export function getUpdatedAt(record: RecordStamps): string {
  return new Date(getStampTime(getLatestStamp(record))).toISOString();
}

export function isTombstone(record: SyncRecord): boolean {
  return record.fields.deleted === true;
}
