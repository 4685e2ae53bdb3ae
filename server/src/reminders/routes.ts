import { ApiError } from '@regulars/core/api/api-error.ts';
import {
  cancelReminderRoute,
  listRemindersRoute,
  updateRemindersRoute,
  type WaitingReminder,
} from '@regulars/core/reminders/reminder-routes.ts';
import { and, count, eq, gt } from 'drizzle-orm';
import { pick, sortBy } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { messages, recipients } from '../messages/tables.ts';
import { planDispatches, planSoonestDispatches, type DispatchPlan } from './dispatch-plan.ts';
import { cancelReminder, updateReminders } from './update-reminders.ts';

function toWaitingReminder({ kind, appointmentId, message, channel, sendAt }: DispatchPlan): WaitingReminder {
  const visit = pick(message, ['clientId', 'firstName', 'service', 'startAt']);
  return { ...visit, kind, appointmentId, channel, dueAt: sendAt.toISOString() };
}

async function countFailedVisitMessages({ db, clock }: ServerContext, ownerId: string): Promise<number> {
  const [row] = await db
    .select({ failedCount: count() })
    .from(messages)
    .innerJoin(recipients, and(eq(recipients.ownerId, ownerId), eq(recipients.messageId, messages.id)))
    .where(and(eq(messages.ownerId, ownerId), gt(messages.expiresAt, clock.now()), eq(recipients.status, 'failed')));
  return row?.failedCount ?? 0;
}

export function registerReminderRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, clock } = context;

  registerRoute(app, updateRemindersRoute, async ({ ownerId, body }) => {
    await db.transaction((tx) => updateReminders(tx, ownerId, body.updates, clock.now()));
    return {};
  });

  registerRoute(app, listRemindersRoute, async ({ ownerId, query }) => {
    const plans = query.limit
      ? await planSoonestDispatches(context, ownerId, query.limit)
      : await planDispatches(context, db, ownerId);
    return {
      reminders: sortBy(plans.map(toWaitingReminder), ['dueAt', 'startAt']).slice(0, query.limit),
      failedCount: await countFailedVisitMessages(context, ownerId),
    };
  });

  registerRoute(app, cancelReminderRoute, async ({ ownerId, params }) => {
    const key = cancelReminderRoute.params.parse(params);
    const wasWaiting = await db.transaction((tx) => cancelReminder(tx, ownerId, key));
    if (!wasWaiting) throw new ApiError('not_found', `This ${key.kind} has already been sent or cancelled.`);
    return {};
  });
}
