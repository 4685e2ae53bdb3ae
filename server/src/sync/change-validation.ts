import { PHOTO_FILES_COLLECTION } from '@regulars/core/sync/photo-files.ts';
import { getLatestStamp } from '@regulars/core/sync/record.ts';
import { getStampTime } from '@regulars/core/sync/stamp.ts';
import {
  changeSchema,
  MAX_CLOCK_SKEW_MS,
  MAX_RECORD_LENGTH,
  type Change,
  type Refusal,
} from '@regulars/core/sync/sync-routes.ts';
import { z } from 'zod';

/** Serializing and merging are recursive, on the server and on every phone. */
const MAX_RECORD_DEPTH = 32;

const compiledChangeSchema = z.compile(changeSchema);

export interface ValidChange extends Change {
  /** `record` serialized. */
  json: string;
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((member) => exceedsDepth(member, maxDepth - 1));
}

function validateChange(input: unknown, now: Date): ValidChange | Refusal['reason'] {
  const change = compiledChangeSchema.safeParse(input).data;
  if (!change || change.collection === PHOTO_FILES_COLLECTION) return 'invalid';
  const { collection, record, baseStamps } = change;
  if (getStampTime(getLatestStamp(record)) > now.getTime() + MAX_CLOCK_SKEW_MS) return 'future_stamp';
  if (exceedsDepth(record.fields, MAX_RECORD_DEPTH)) return 'too_large';
  const json = JSON.stringify(record);
  return json.length > MAX_RECORD_LENGTH ? 'too_large' : { collection, record, baseStamps, json };
}

/** Checks each item of a push separately. A second change to the same record is invalid. */
export function validateChanges(
  inputs: readonly unknown[],
  now: Date,
): { changes: ValidChange[]; refusals: Refusal[] } {
  const changesByKey = new Map<string, ValidChange>();
  const refusals: Refusal[] = [];
  for (const [index, input] of inputs.entries()) {
    const result = validateChange(input, now);
    if (typeof result === 'string') {
      refusals.push({ index, reason: result });
      continue;
    }
    const key = `${result.collection}/${result.record.id}`;
    if (changesByKey.has(key)) refusals.push({ index, reason: 'invalid' });
    else changesByKey.set(key, result);
  }
  return { changes: [...changesByKey.values()], refusals };
}
