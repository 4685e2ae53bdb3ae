import { getFieldStamp, isTombstone, type SyncRecord } from '@regulars/core/sync/record.ts';
import { getStampNodeId, type Stamp } from '@regulars/core/sync/stamp.ts';
import type { Change } from '@regulars/core/sync/sync-routes.ts';
import type { StoredRecord } from './record-storage.ts';

/**
 * A version vector for the free texts of one record. It maps `FIELD/NODE_ID` to the newest stamp
 * that the server has received for that field from that device.
 */
export type TextHistory = Record<string, Stamp>;

export interface LosingText {
  collection: string;
  /** The merged record, which holds the winning text. */
  record: SyncRecord;
  field: string;
  text: string;
  stamp: Stamp;
}

function getHistoryKey(field: string, stamp: Stamp): string {
  return `${field}/${getStampNodeId(stamp)}`;
}

function listEditedFields(stored: StoredRecord, { record, baseStamps = {} }: Change): string[] {
  return Object.keys(baseStamps).filter(
    (field) => typeof record.fields[field] === 'string' && typeof stored.record.fields[field] === 'string',
  );
}

function isConcurrentEdit(stored: StoredRecord, change: Change, field: string): boolean {
  const storedStamp = getFieldStamp(stored.record, field);
  const pushedStamp = getFieldStamp(change.record, field);
  const isEditedFromStored = storedStamp <= (change.baseStamps?.[field] ?? '');
  // After a lost acknowledgement, the base stamp is older than the device's own stored text.
  const isSameDevice = getStampNodeId(storedStamp) === getStampNodeId(pushedStamp);
  const isRepeated = pushedStamp <= (stored.textHistory?.[getHistoryKey(field, pushedStamp)] ?? '');
  return !isEditedFromStored && !isSameDevice && !isRepeated;
}

/** Returns the texts that `merged` drops although the device that overwrote them never saw them. */
export function findLosingTexts(stored: StoredRecord, change: Change, merged: SyncRecord): LosingText[] {
  if (isTombstone(merged)) return [];
  return listEditedFields(stored, change)
    .filter((field) => isConcurrentEdit(stored, change, field))
    .flatMap((field) =>
      [stored.record, change.record]
        .map((version) => ({ text: version.fields[field] as string, stamp: getFieldStamp(version, field) }))
        .filter(({ text }) => text !== '' && text !== merged.fields[field])
        .map((loser) => ({ collection: change.collection, record: merged, field, ...loser })),
    );
}

export function extendTextHistory(stored: StoredRecord, change: Change): TextHistory | undefined {
  const fields = listEditedFields(stored, change);
  if (fields.length === 0) return stored.textHistory;

  const history = { ...stored.textHistory };
  for (const field of fields) {
    for (const stamp of [getFieldStamp(stored.record, field), getFieldStamp(change.record, field)]) {
      const key = getHistoryKey(field, stamp);
      if (stamp > (history[key] ?? '')) history[key] = stamp;
    }
  }
  return history;
}
