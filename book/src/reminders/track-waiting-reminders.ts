import { formatReminderKey, type WaitingReminder } from '@regulars/core/reminders/reminder-routes.ts';
import { chunk } from 'es-toolkit';
import { appointments } from '../appointments/tables.ts';
import type { Book } from '../book.ts';
import { getProfile } from '../profile/profile.ts';
import { isInList } from '../store/database.ts';
import { reminderOutbox } from './tables.ts';

const INSERT_CHUNK_SIZE = 500;

/**
 * Adds outbox entries for messages that another phone or an earlier install scheduled, so that this phone
 * can withdraw them. A visit that is not in this book may not have synced yet, so its reminder is tracked
 * only if the owner turned reminders off.
 */
export async function trackWaitingReminders(book: Book, waitingReminders: WaitingReminder[]): Promise<void> {
  const entries = await book.db
    .select({ kind: reminderOutbox.kind, appointmentId: reminderOutbox.appointmentId })
    .from(reminderOutbox);
  const trackedKeys = new Set(entries.map(formatReminderKey));
  const untrackedReminders = waitingReminders.filter((reminder) => !trackedKeys.has(formatReminderKey(reminder)));

  const untrackedIds = untrackedReminders.map(({ appointmentId }) => appointmentId);
  const visits = await book.db
    .select({ id: appointments.id })
    .from(appointments)
    .where(isInList(appointments.id, untrackedIds));
  const knownVisitIds = new Set(visits.map(({ id }) => id));
  const profile = await getProfile(book);
  const isTurnedOff = !profile.sendsReminders && 'sendsReminders' in profile.fieldStamps;

  const newEntries = untrackedReminders
    .filter(({ kind, appointmentId }) => knownVisitIds.has(appointmentId) || (kind === 'reminder' && isTurnedOff))
    .map(({ kind, appointmentId, startAt }) => ({ kind, appointmentId, serverStartAt: startAt }));
  for (const batch of chunk(newEntries, INSERT_CHUNK_SIZE)) {
    await book.write(async (tx) => tx.db.insert(reminderOutbox).values(batch).onConflictDoNothing());
  }
}
