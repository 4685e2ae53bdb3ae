import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { CHANNELS } from '../messages/message.ts';
import { stampSchema, syncRecordSchema } from '../sync/record.ts';
import { VISIT_MESSAGE_KINDS, visitMessageSchema } from './visit-message.ts';

export const MAX_REMINDER_UPDATES = 200;

const reminderKeySchema = z.object({ kind: z.enum(VISIT_MESSAGE_KINDS), appointmentId: syncRecordSchema.shape.id });

const reminderUpdateSchema = reminderKeySchema.extend({
  /** The newest of the visit's, the client's and the settings' stamps. An older update is ignored. */
  stamp: stampSchema,
  /** Null withdraws the message. */
  message: visitMessageSchema.nullable(),
});

const waitingReminderSchema = reminderKeySchema.extend({
  clientId: z.string(),
  firstName: z.string(),
  service: z.string(),
  startAt: z.iso.datetime(),
  channel: z.enum(CHANNELS),
  dueAt: z.iso.datetime(),
});

export type ReminderKey = z.output<typeof reminderKeySchema>;
export type ReminderUpdate = z.output<typeof reminderUpdateSchema>;
export type WaitingReminder = z.output<typeof waitingReminderSchema>;

export function formatReminderKey({ kind, appointmentId }: ReminderKey): string {
  return `${kind}/${appointmentId}`;
}

export const updateRemindersRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/reminders',
  summary: 'Schedule, change or withdraw confirmations and reminders',
  body: z.object({ updates: z.array(reminderUpdateSchema).min(1).max(MAX_REMINDER_UPDATES) }),
  maxBodyBytes: 4 * 1024 * 1024,
  response: z.object({}),
});

export const listRemindersRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/reminders',
  summary: 'List the confirmations and reminders that wait to be sent, soonest first',
  query: z.object({ limit: z.coerce.number<number>().int().min(1).optional() }),
  response: z.object({
    reminders: z.array(waitingReminderSchema),
    /** The number of messages about upcoming visits that failed, for example because the quota was short. */
    failedCount: z.int(),
  }),
});

export const cancelReminderRoute = defineRoute({
  method: 'DELETE',
  path: '/owners/:ownerId/reminders/:kind/:appointmentId',
  summary: 'Cancel a waiting message for the current start time of its visit',
  params: reminderKeySchema,
  response: z.object({}),
});
