import type { ApiClient } from '@regulars/core/api/api-client.ts';
import {
  MAX_REMINDER_UPDATES,
  updateRemindersRoute,
  type ReminderUpdate,
} from '@regulars/core/reminders/reminder-routes.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { and, eq, gt, isNotNull, ne, notExists, or, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { accountLinkState } from '../account/account-link.ts';
import { appointments } from '../appointments/tables.ts';
import type { SenderContext } from '../messages/message-sender.ts';
import { uploadSenderProfile } from '../messages/sender-profile.ts';
import type { BookReader } from '../store/database.ts';
import { defineLocalState } from '../store/local-state.ts';
import type { BookTransaction } from '../store/transaction.ts';
import { refreshOutbox } from './refresh-outbox.ts';
import { reminderOutbox } from './tables.ts';

export const uploadFailedState = defineLocalState('reminderUploadFailed', false);

async function listPendingUpdates(reader: BookReader, ownerId: string): Promise<ReminderUpdate[]> {
  if ((await accountLinkState.read(reader))?.ownerId !== ownerId) return [];
  const { appointmentId, kind, stamp, message, sourceVersion, acknowledgedBy } = reminderOutbox;
  return reader.db
    .select({ appointmentId, kind, stamp, message })
    .from(reminderOutbox)
    .where(and(ne(sourceVersion, ''), sql`${acknowledgedBy} is not ${ownerId}`))
    .orderBy(kind)
    .limit(MAX_REMINDER_UPDATES);
}

/** An entry that changed during the request stays pending. */
async function acknowledgeUpdates(tx: BookTransaction, ownerId: string, updates: ReminderUpdate[]): Promise<void> {
  await tx.db.run(sql`
    update reminder_outbox
    set server_start_at = sent.value ->> '$.message.startAt',
      acknowledged_by = iif(stamp = sent.value ->> 'stamp' and message is sent.value ->> 'message', ${ownerId}, null)
    from json_each(${JSON.stringify(updates)}) as sent
    where appointment_id = sent.value ->> 'appointmentId' and kind = sent.value ->> 'kind'`);
}

/** A reminder is tracked until its visit begins, and a confirmation for a day after the booking. */
async function deleteFinishedEntries({ db, now }: BookTransaction): Promise<void> {
  const isRecentBooking = gt(appointments.createdAt, new Date(now.getTime() - DAY_MS).toISOString());
  const trackedVisit = db
    .select({ id: appointments.id })
    .from(appointments)
    .where(
      and(
        eq(appointments.id, reminderOutbox.appointmentId),
        gt(appointments.startAt, now.toISOString()),
        or(eq(reminderOutbox.kind, 'reminder'), isRecentBooking),
      ),
    );
  // The entry of a visit that was just deleted must stay until it has withdrawn the server's reminder.
  const holdsNoFutureReminder = sql`(kind = 'confirmation' or ifnull(server_start_at, '') <= ${now.toISOString()})`;
  await db
    .delete(reminderOutbox)
    .where(and(isNotNull(reminderOutbox.acknowledgedBy), holdsNoFutureReminder, notExists(trackedVisit)));
}

/**
 * Uploads every entry that the server has not acknowledged. Returns whether there was any.
 * `syncBook` runs before a message is scheduled. Otherwise, editing a client on a phone that is behind
 * would schedule, under a newer stamp, a visit that another phone has moved or cancelled.
 */
export async function uploadOutbox(
  context: SenderContext,
  api: ApiClient,
  syncBook?: () => Promise<unknown>,
): Promise<boolean> {
  const { book, ownerId, locale } = context;
  let updates = await listPendingUpdates(book, ownerId);
  if (updates.length === 0) return false;
  if (syncBook && updates.some(({ message }) => message !== null)) {
    // Reminders work without sync, so its failure must not block them.
    await syncBook().catch(noop);
    await refreshOutbox(book, locale);
    updates = await listPendingUpdates(book, ownerId);
  }
  // The profile adds only the postal address, so its refusal must not block a withdrawal.
  await uploadSenderProfile(context).catch(noop);

  while (updates.length > 0) {
    try {
      await api.request(updateRemindersRoute, { params: { ownerId }, body: { updates } });
    } catch (error) {
      await book.write((tx) => uploadFailedState.write(tx, true));
      throw error;
    }
    await book.write(async (tx) => {
      await acknowledgeUpdates(tx, ownerId, updates);
      await deleteFinishedEntries(tx);
      await uploadFailedState.write(tx, false);
    });
    updates = await listPendingUpdates(book, ownerId);
  }
  return true;
}
