import { formatReminderKey, type ReminderKey, type ReminderUpdate } from '@regulars/core/reminders/reminder-routes.ts';
import { getReminderTime } from '@regulars/core/reminders/visit-message.ts';
import { createNextStamp, getStampTime, NODE_ID_LENGTH, type Stamp } from '@regulars/core/sync/stamp.ts';
import { MAX_CLOCK_SKEW_MS } from '@regulars/core/sync/sync-routes.ts';
import { MINUTE_MS } from '@regulars/core/time/local-time.ts';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { orderBy, uniqBy } from 'es-toolkit';
import { lockOwner } from '../accounts/owners.ts';
import type { Transaction } from '../database/connection.ts';
import { matchMessage } from '../messages/message-store.ts';
import { messages } from '../messages/tables.ts';
import { deriveMessageId, matchReminder } from './reminder-keys.ts';
import { reminders, type Reminder } from './tables.ts';

/** A visit that is booked just before it begins needs no reminder. */
const MIN_LEAD_TIME_MS = { confirmation: 0, reminder: 60 * MINUTE_MS };
/** A later start can have a five-digit local year, which no `LocalDate` represents. */
const MAX_START_AT = '9999-12-31';

interface AcceptedUpdate extends ReminderUpdate {
  stored: Reminder | undefined;
}

/** A stamp from a phone whose clock runs fast would otherwise block every later correction. */
function clampStamp(stamp: Stamp, now: Date): Stamp {
  const isInFuture = getStampTime(stamp) > now.getTime() + MAX_CLOCK_SKEW_MS;
  return isInFuture ? createNextStamp(null, now.getTime(), stamp.slice(-NODE_ID_LENGTH)) : stamp;
}

/** An equal stamp is accepted: merging an older edit from another phone changes a message but not its stamp. */
async function dropStaleUpdates(
  tx: Transaction,
  ownerId: string,
  updates: ReminderUpdate[],
): Promise<AcceptedUpdate[]> {
  const appointmentIds = updates.map(({ appointmentId }) => appointmentId);
  const rows = await tx
    .select()
    .from(reminders)
    .where(and(eq(reminders.ownerId, ownerId), inArray(reminders.appointmentId, appointmentIds)));
  const rowsByKey = new Map(rows.map((row) => [formatReminderKey(row), row]));

  return uniqBy(orderBy(updates, ['stamp'], ['desc']), formatReminderKey)
    .map((update) => ({ ...update, stored: rowsByKey.get(formatReminderKey(update)) }))
    .filter(({ stamp, stored }) => !stored || stamp >= stored.stamp);
}

async function listExistingMessageIds(
  tx: Transaction,
  ownerId: string,
  updates: ReminderUpdate[],
): Promise<Set<string>> {
  const messageIds = updates.flatMap((update) =>
    update.message ? deriveMessageId(update, update.message.startAt) : [],
  );
  const rows = await tx
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.ownerId, ownerId), inArray(messages.id, messageIds)));
  return new Set(rows.map(({ id }) => id));
}

/** Stops retries and resends of the messages whose visit has since been moved or cancelled. */
async function expireOutdatedMessages(
  tx: Transaction,
  ownerId: string,
  updates: AcceptedUpdate[],
  now: Date,
): Promise<void> {
  for (const { stored, message } of updates) {
    if (!stored?.dispatchedStartAt || stored.dispatchedStartAt === message?.startAt) continue;
    const messageId = deriveMessageId(stored, stored.dispatchedStartAt);
    await tx.update(messages).set({ expiresAt: now }).where(matchMessage({ ownerId, messageId }));
  }
}

export async function updateReminders(
  tx: Transaction,
  ownerId: string,
  incomingUpdates: ReminderUpdate[],
  now: Date,
): Promise<void> {
  await lockOwner(tx, ownerId);
  const clampedUpdates = incomingUpdates.map((update) => ({ ...update, stamp: clampStamp(update.stamp, now) }));
  const updates = await dropStaleUpdates(tx, ownerId, clampedUpdates);
  if (updates.length === 0) return;
  const existingMessageIds = await listExistingMessageIds(tx, ownerId, updates);

  const rows = updates.map(({ kind, appointmentId, stamp, message, stored }) => {
    const row = { ownerId, kind, appointmentId, stamp };
    const isWaiting =
      message !== null &&
      Date.parse(message.startAt) - now.getTime() > MIN_LEAD_TIME_MS[kind] &&
      message.startAt < MAX_START_AT &&
      message.startAt !== stored?.cancelledStartAt &&
      !existingMessageIds.has(deriveMessageId(row, message.startAt));
    if (!isWaiting) return { ...row, message: null, dueAt: null };
    return { ...row, message, dueAt: kind === 'reminder' ? new Date(getReminderTime(message)) : now };
  });
  await tx
    .insert(reminders)
    .values(rows)
    .onConflictDoUpdate({
      target: [reminders.ownerId, reminders.appointmentId, reminders.kind],
      set: { stamp: sql`excluded.stamp`, message: sql`excluded.message`, dueAt: sql`excluded.due_at` },
    });
  await expireOutdatedMessages(tx, ownerId, updates, now);
}

/** `cancelledStartAt` keeps a phone from scheduling the same message again. */
export const CANCELLATION_COLUMNS = {
  cancelledStartAt: sql`${reminders.message} ->> 'startAt'`,
  message: null,
  dueAt: null,
};

/** Returns whether the message was still waiting. */
export async function cancelReminder(tx: Transaction, ownerId: string, key: ReminderKey): Promise<boolean> {
  await lockOwner(tx, ownerId);
  const { rowCount } = await tx
    .update(reminders)
    .set(CANCELLATION_COLUMNS)
    .where(and(matchReminder(ownerId, key), isNotNull(reminders.dueAt)));
  return rowCount === 1;
}
