/** Reads of the live cloud copy for other parts of the server. Records omit default values, so the schemas add them. */
import {
  APPOINTMENT_STATUSES,
  isOccupyingStatus,
  processingGapSchema,
} from '@regulars/core/appointments/appointment.ts';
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
  status: z.enum(APPOINTMENT_STATUSES).default('booked').catch('booked'),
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

/** Returns the time blocks and the booked or done appointments that overlap `range`. */
export async function listScheduledItems(db: Database, ownerId: string, range: Interval): Promise<ScheduledItem[]> {
  const rows = await db
    .select({ json: cloudRecords.json })
    .from(cloudRecords)
    .where(
      and(eq(cloudRecords.ownerId, ownerId), gt(cloudRecords.endMs, range.start), lt(cloudRecords.startMs, range.end)),
    );
  return rows
    .map(({ json }) => scheduledItemSchema.parse((JSON.parse(json) as SyncRecord).fields))
    .filter(({ status }) => isOccupyingStatus(status));
}

/** Returns the defaults if the owner has never synced. */
export async function getCloudProfile(db: Database, ownerId: string): Promise<CloudProfile> {
  const record = await findRecord(db, ownerId, 'profile', 'profile');
  return cloudProfileSchema.parse(record?.fields ?? {});
}
