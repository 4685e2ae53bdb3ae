/** Reads of the live cloud copy for other parts of the server. Records omit default values, so the schemas add them. */
import { processingGapSchema } from '@regulars/core/appointments/appointment.ts';
import type { Interval, ScheduledItem } from '@regulars/core/appointments/intervals.ts';
import { DEFAULT_WORKING_HOURS, workingHoursSchema } from '@regulars/core/profile/working-hours.ts';
import type { SyncRecord } from '@regulars/core/sync/record.ts';
import { isValidTimezone } from '@regulars/core/time/local-time.ts';
import { and, eq, gt, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connection.ts';
import { findRecord } from './record-storage.ts';
import { cloudRecords } from './tables.ts';

const scheduledItemSchema = z.object({
  startAt: z.string(),
  durationMin: z.number(),
  processingGaps: z.array(processingGapSchema).default([]).catch([]),
});

const cloudProfileSchema = z.object({
  businessName: z.string().catch(''),
  logoPhotoId: z.string().nullable().catch(null),
  postalAddress: z.string().catch(''),
  timezone: z.string().refine(isValidTimezone).catch('UTC'),
  region: z.string().catch('US'),
  currency: z.string().catch('USD'),
  workingHours: workingHoursSchema.catch(DEFAULT_WORKING_HOURS),
});

type CloudProfile = z.infer<typeof cloudProfileSchema>;

/** Returns the time blocks and the appointments, other than cancelled ones, that overlap `range`. */
export async function listScheduledItems(db: Database, ownerId: string, range: Interval): Promise<ScheduledItem[]> {
  const rows = await db
    .select({ json: cloudRecords.json })
    .from(cloudRecords)
    .where(
      and(eq(cloudRecords.ownerId, ownerId), gt(cloudRecords.endMs, range.start), lt(cloudRecords.startMs, range.end)),
    );
  return rows
    .map(({ json }) => (JSON.parse(json) as SyncRecord).fields)
    .filter(({ status }) => status !== 'cancelled')
    .map((fields) => scheduledItemSchema.parse(fields));
}

/** Returns the defaults if the owner has never synced. */
export async function getCloudProfile(db: Database, ownerId: string): Promise<CloudProfile> {
  const record = await findRecord(db, ownerId, 'profile', 'profile');
  return cloudProfileSchema.parse(record?.fields ?? {});
}
