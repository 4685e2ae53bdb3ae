import { and, count, eq, isNull, sql } from 'drizzle-orm';
import type { Book } from '../book.ts';
import { reminderOutbox } from './tables.ts';
import { uploadFailedState } from './upload-outbox.ts';

interface OutboxStatus {
  /** Upcoming visits that were moved or cancelled while the server still holds their earlier message. */
  outdatedCount: number;
  /** Upcoming visits whose message the server does not hold yet. */
  unscheduledCount: number;
  hasUploadFailed: boolean;
}

/** Describes the entries that the server has not acknowledged, for one visit or for all. */
export async function getOutboxStatus(book: Book, appointmentId?: string): Promise<OutboxStatus> {
  const now = book.clock.now().toISOString();
  const isOutdated = sql`server_start_at > ${now} and server_start_at is not message ->> 'startAt'`;
  const isUnscheduled = sql`server_start_at is null and message ->> 'startAt' > ${now}`;
  const counts = await book.db
    .select({
      outdatedCount: count(sql`distinct iif(${isOutdated}, appointment_id, null)`),
      unscheduledCount: count(sql`distinct iif(${isUnscheduled}, appointment_id, null)`),
    })
    .from(reminderOutbox)
    .where(
      and(
        isNull(reminderOutbox.acknowledgedBy),
        appointmentId === undefined ? undefined : eq(reminderOutbox.appointmentId, appointmentId),
      ),
    )
    .get();
  return { outdatedCount: 0, unscheduledCount: 0, ...counts, hasUploadFailed: await uploadFailedState.read(book) };
}
