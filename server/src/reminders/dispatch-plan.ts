import type { Channel } from '@regulars/core/messages/message.ts';
import { getQuietHoursEnd, isInQuietHours } from '@regulars/core/messages/quiet-hours.ts';
import { listDestinations, type VisitMessage } from '@regulars/core/reminders/visit-message.ts';
import { MINUTE_MS, toInstant, toLocalDateTime } from '@regulars/core/time/local-time.ts';
import { and, eq, isNotNull, lt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { loadOptOutPredicate } from '../opt-outs/opt-out-store.ts';
import { reminders, type Reminder } from './tables.ts';

/** A visit that is booked less than a day ahead would otherwise get both messages at once. */
const MIN_DELAY_AFTER_CONFIRMATION_MS = 180 * MINUTE_MS;

/** How and when a waiting message will be sent. */
export interface DispatchPlan extends Pick<Reminder, 'kind' | 'appointmentId'> {
  message: VisitMessage;
  channel: Channel;
  to: string;
  sendAt: Date;
}

const confirmations = alias(reminders, 'confirmations');

function getSendTime(channel: Channel, earliestTime: Date, timezone: string): Date {
  const localTime = toLocalDateTime(earliestTime, timezone);
  if (channel === 'email' || !isInQuietHours(localTime)) return earliestTime;
  return new Date(toInstant(getQuietHoursEnd(localTime), timezone));
}

/**
 * Plans the owner's waiting rows that match `condition`. A row has no plan if the client has opted out
 * of every address, or if the visit begins before the message could be sent.
 */
export async function planDispatches(
  { clock, textCarrier }: ServerContext,
  db: Database,
  ownerId: string,
  condition?: SQL,
): Promise<DispatchPlan[]> {
  const nowMs = clock.now().getTime();
  const isOptedOut = await loadOptOutPredicate(db, ownerId);
  const rows = await db
    .select({ reminder: reminders, confirmedAt: confirmations.dispatchedAt, confirmationDueAt: confirmations.dueAt })
    .from(reminders)
    .leftJoin(
      confirmations,
      and(
        eq(confirmations.ownerId, ownerId),
        eq(confirmations.appointmentId, reminders.appointmentId),
        eq(confirmations.kind, 'confirmation'),
        eq(reminders.kind, 'reminder'),
      ),
    )
    .where(and(eq(reminders.ownerId, ownerId), isNotNull(reminders.dueAt), condition));

  return rows.flatMap(({ reminder: { kind, appointmentId, message, dueAt }, confirmedAt, confirmationDueAt }) => {
    if (!message || !dueAt) return [];
    const confirmationMs = confirmationDueAt ? Math.max(confirmationDueAt.getTime(), nowMs) : confirmedAt?.getTime();
    const earliestMs = Math.max(nowMs, dueAt.getTime(), (confirmationMs ?? 0) + MIN_DELAY_AFTER_CONFIRMATION_MS);
    const plans = listDestinations(message)
      .map(({ channel, to }) => {
        const sendAt = getSendTime(channel, new Date(earliestMs), message.timezone);
        return { kind, appointmentId, message, channel, to, sendAt };
      })
      .filter(({ to, sendAt }) => !isOptedOut(to) && sendAt < new Date(message.startAt));
    // Without a carrier, a text is planned only as a last resort, so that the owner is told of its refusal.
    return plans.find(({ channel }) => channel === 'email' || textCarrier) ?? plans[0] ?? [];
  });
}

/** Returns plans that include the `minCount` soonest. No plan precedes its row's `dueAt`, so later rows are not read. */
export async function planSoonestDispatches(
  context: ServerContext,
  ownerId: string,
  minCount: number,
): Promise<DispatchPlan[]> {
  const { db } = context;
  for (let rowCount = 2 * minCount; ; rowCount *= 2) {
    const [firstUnreadRow] = await db
      .select({ dueAt: reminders.dueAt })
      .from(reminders)
      .where(and(eq(reminders.ownerId, ownerId), isNotNull(reminders.dueAt)))
      .orderBy(reminders.dueAt)
      .offset(rowCount)
      .limit(1);
    const cutoff = firstUnreadRow?.dueAt;
    if (!cutoff) return planDispatches(context, db, ownerId);
    const plans = await planDispatches(context, db, ownerId, lt(reminders.dueAt, cutoff));
    if (plans.filter(({ sendAt }) => sendAt < cutoff).length >= minCount) return plans;
  }
}
