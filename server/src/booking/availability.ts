import { getBusyIntervals, type ScheduledItem } from '@regulars/core/appointments/intervals.ts';
import { getBookableDates, listFreeStarts } from '@regulars/core/booking/free-times.ts';
import {
  addDays,
  countDaysBetween,
  toInstant,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@regulars/core/time/local-time.ts';
import type { WebsiteService } from '@regulars/core/website/website-content.ts';
import { and, eq, isNotNull } from 'drizzle-orm';
import { range } from 'es-toolkit';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { getCloudProfile, listScheduledItems } from '../sync/cloud-queries.ts';
import { bookingRequests } from './tables.ts';

export interface DayAvailability {
  date: LocalDate;
  freeStarts: Instant[];
}

export interface Availability {
  timezone: string;
  bookableDates: DateRange;
  listDays(service: WebsiteService, dates: DateRange): Promise<DayAvailability[]>;
}

export function hasFreeStart({ freeStarts }: DayAvailability): boolean {
  return freeStarts.length > 0;
}

/** These visits are confirmed to the visitor, but may not be in the cloud copy yet. */
async function listAcceptedVisits(db: Database, ownerId: string): Promise<ScheduledItem[]> {
  const rows = await db
    .select({ acceptance: bookingRequests.acceptance })
    .from(bookingRequests)
    .where(and(eq(bookingRequests.ownerId, ownerId), isNotNull(bookingRequests.acceptance)));
  return rows.flatMap(({ acceptance }) => acceptance?.visit ?? []);
}

/** Reads the live cloud copy, not the published snapshot. */
export async function loadAvailability(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  ownerId: string,
): Promise<Availability> {
  const { timezone, workingHours } = await getCloudProfile(db, ownerId);
  const now = clock.now();
  const toEpochMs = (date: LocalDate): number => Date.parse(toInstant(date, timezone));

  async function listDays(service: WebsiteService, { start, end }: DateRange): Promise<DayAvailability[]> {
    const [acceptedVisits, scheduledItems] = await Promise.all([
      listAcceptedVisits(db, ownerId),
      listScheduledItems(db, ownerId, { start: toEpochMs(start), end: toEpochMs(end) }),
    ]);
    const busyIntervals = [...acceptedVisits, ...scheduledItems].flatMap(getBusyIntervals);
    return range(0, countDaysBetween(start, end)).map((dayOffset) => {
      const date = addDays(start, dayOffset);
      return { date, freeStarts: listFreeStarts({ timezone, workingHours, busyIntervals }, service, date, now) };
    });
  }

  return { timezone, bookableDates: getBookableDates(now, timezone), listDays };
}
