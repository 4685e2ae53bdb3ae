import { setTimeout as sleep } from 'node:timers/promises';
import { lte } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import type { ServerContext } from '../context.ts';
import { notifyDeliveryWorkers } from '../messages/delivery-queue.ts';
import { dispatchReminder } from './dispatch-reminder.ts';
import { reminders } from './tables.ts';

const POLL_INTERVAL_MS = 500;

/** Dispatches one due row per owner, so no owner's backlog delays another. Returns how many rows were handled. */
async function dispatchDueReminders(context: ServerContext, signal: AbortSignal): Promise<number> {
  const { db, clock, logger } = context;
  const dueRows = await db
    .selectDistinctOn([reminders.ownerId], {
      ownerId: reminders.ownerId,
      appointmentId: reminders.appointmentId,
      kind: reminders.kind,
    })
    .from(reminders)
    .where(lte(reminders.dueAt, clock.now()))
    .orderBy(reminders.ownerId, reminders.dueAt);

  let handledCount = 0;
  for (const { ownerId, ...key } of dueRows) {
    if (signal.aborted) break;
    try {
      const result = await db.transaction((tx) => dispatchReminder(context, tx, ownerId, key));
      if (result.status === 'accepted') notifyDeliveryWorkers(context, result.channel);
      handledCount += 1;
    } catch (error) {
      logger.error({ err: error, ownerId }, 'Reminder dispatch failed');
    }
  }
  return handledCount;
}

/**
 * Polls the table instead of queueing delayed jobs, because due times follow `context.clock` and change
 * with every edit. Any number of servers may poll. Returns the function that stops the scheduler.
 */
export function startReminderScheduler(context: ServerContext): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function pollUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      const handledCount = await dispatchDueReminders(context, signal).catch((error: unknown) => {
        context.logger.error({ err: error }, 'Reminder poll failed');
        return 0;
      });
      if (handledCount === 0) await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(noop);
    }
  }

  const polling = pollUntilAborted();
  return () => {
    controller.abort();
    return polling;
  };
}
