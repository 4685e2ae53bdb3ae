import {
  MAX_SCHEDULED_NOTIFICATIONS,
  planReturnNotifications,
  type ScheduledNotification,
} from '@regulars/core/clients/return-notifications.ts';
import { toLocalDate, type LocalDate } from '@regulars/core/time/local-time.ts';
import { and, count, eq, gte, sql } from 'drizzle-orm';
import type { Book } from '../book.ts';
import { getProfile } from '../profile/profile.ts';
import { defineLocalState } from '../store/local-state.ts';
import { clients } from './tables.ts';

export const returnNotificationsEnabledState = defineLocalState('returnNotificationsEnabled', true);

/** Android 13 reports a permission that was never requested as denied, so the request is recorded here. */
export const notificationPermissionRequestedState = defineLocalState('notificationPermissionRequested', false);

/** The first date on which `isDue` holds, if nothing changes. Null for a client without a visit. */
const firstDueDate = sql<LocalDate>`
  max(${clients.dueOn}, ifnull(${clients.snoozedUntil}, ''), ifnull(date(${clients.lastBookedOn}, '+1 day'), ''))`;

export async function listReturnNotifications(book: Book): Promise<ScheduledNotification[]> {
  if (!(await returnNotificationsEnabledState.read(book))) return [];
  const { timezone } = await getProfile(book);
  const now = book.clock.now();
  const counts = await book.db
    .select({ date: firstDueDate, clientCount: count() })
    .from(clients)
    .where(and(eq(clients.archived, false), gte(firstDueDate, toLocalDate(now, timezone))))
    .groupBy(firstDueDate)
    .orderBy(firstDueDate)
    .limit(MAX_SCHEDULED_NOTIFICATIONS);
  return planReturnNotifications(counts, now, timezone);
}
