import { deriveId } from '@regulars/core/ids/derive-id.ts';
import type { ReminderKey } from '@regulars/core/reminders/reminder-routes.ts';
import type { Instant } from '@regulars/core/time/local-time.ts';
import { and, eq, type SQL } from 'drizzle-orm';
import { reminders } from './tables.ts';

export function matchReminder(ownerId: string, { appointmentId, kind }: ReminderKey): SQL | undefined {
  return and(eq(reminders.ownerId, ownerId), eq(reminders.appointmentId, appointmentId), eq(reminders.kind, kind));
}

/** A message id is accepted once, so there is one confirmation per appointment and one reminder per start time. */
export function deriveMessageId({ kind, appointmentId }: ReminderKey, startAt: Instant): string {
  return kind === 'confirmation' ? deriveId(kind, appointmentId) : deriveId(kind, appointmentId, startAt);
}
