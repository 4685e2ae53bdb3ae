import { and, eq, gt, isNotNull, not } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { appointmentCollection, appointments } from '../appointments/tables.ts';
import { getProfile } from '../profile/profile.ts';
import { isInList } from '../store/database.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { reminderOutbox } from './tables.ts';

/** Returns those of `seriesIds` that have an occurrence outside `insertedIds`. */
async function listExistingSeriesIds(
  { db }: BookTransaction,
  seriesIds: string[],
  insertedIds: string[],
): Promise<Set<string | null>> {
  const rows = await db
    .selectDistinct({ seriesId: appointments.seriesId })
    .from(appointments)
    .where(
      and(
        isNotNull(appointments.seriesId),
        isInList(appointments.seriesId, seriesIds),
        not(isInList(appointments.id, insertedIds)),
      ),
    );
  return new Set(rows.map(({ seriesId }) => seriesId));
}

/**
 * Adds an outbox entry for each upcoming visit that `tx` booked, and only for the first of a new series.
 * The server confirms a visit from the website itself.
 */
export async function queueConfirmations(tx: BookTransaction): Promise<void> {
  const insertedIds = tx.insertions.flatMap(({ collection, ids }) => (collection === appointmentCollection ? ids : []));
  if (insertedIds.length === 0 || !(await getProfile(tx)).sendsConfirmations) return;

  const visits = await tx.db
    .select({ id: appointments.id, seriesId: appointments.seriesId })
    .from(appointments)
    .where(
      and(
        isInList(appointments.id, insertedIds),
        eq(appointments.source, 'manual'),
        eq(appointments.status, 'booked'),
        gt(appointments.startAt, tx.now.toISOString()),
      ),
    )
    .orderBy(appointments.startAt);
  if (visits.length === 0) return;

  const firstVisits = uniqBy(visits, ({ id, seriesId }) => seriesId ?? id);
  const seriesIds = firstVisits.flatMap(({ seriesId }) => seriesId ?? []);
  const existingSeriesIds = await listExistingSeriesIds(tx, seriesIds, insertedIds);
  for (const { id, seriesId } of firstVisits) {
    if (existingSeriesIds.has(seriesId)) continue;
    await tx.db.insert(reminderOutbox).values({ appointmentId: id, kind: 'confirmation' }).onConflictDoNothing();
  }
}
