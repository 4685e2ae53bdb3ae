import { createDeviceDefaultStamp } from '@regulars/core/sync/stamp.ts';
import { eq } from 'drizzle-orm';
import type { BookReader } from '../store/database.ts';
import { stampFields } from '../store/record-edits.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { profile, PROFILE_ID, profileCollection, type Profile, type ProfileFields } from './tables.ts';

export type DeviceDefaults = Pick<Profile, 'timezone' | 'region' | 'currency'>;

export async function findTimezone({ db }: BookReader): Promise<string | undefined> {
  const row = await db.select({ timezone: profile.timezone }).from(profile).where(eq(profile.id, PROFILE_ID)).get();
  return row?.timezone;
}

/** Creates the profile from the device's settings if the book is new or was just cleared. */
export async function ensureProfile(
  tx: BookTransaction,
  { timezone, region, currency }: DeviceDefaults,
): Promise<void> {
  if ((await findTimezone(tx)) !== undefined) return;
  const stamp = createDeviceDefaultStamp(tx.now.getTime(), tx.logicalClock.nodeId);
  const emptyRecord = { id: PROFILE_ID, stamp, fieldStamps: {}, fields: {} };
  await tx.merge(profileCollection, [stampFields(emptyRecord, { timezone, region, currency }, stamp)], 'local');
}

export async function getProfile({ db }: BookReader): Promise<Profile> {
  const row = await db.select().from(profile).where(eq(profile.id, PROFILE_ID)).get();
  if (!row) throw new Error(`Row "${PROFILE_ID}" is missing from table "profile"`);
  return row;
}

export function updateProfile(tx: BookTransaction, patch: Partial<ProfileFields>): Promise<void> {
  return tx.update(profileCollection, PROFILE_ID, patch);
}
