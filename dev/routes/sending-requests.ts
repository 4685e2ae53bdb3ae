import { randomUUID } from 'node:crypto';
import { updateRemindersRoute, type ReminderUpdate } from '@regulars/core/reminders/reminder-routes.ts';
import { VISIT_MESSAGE_TEMPLATES, type VisitMessage } from '@regulars/core/reminders/visit-message.ts';
import { createNextStamp } from '@regulars/core/sync/stamp.ts';
import { DAY_MS } from '@regulars/core/time/local-time.ts';
import { matchRecipients } from '@regulars/server/messages/message-store.ts';
import { recipients } from '@regulars/server/messages/tables.ts';
import { SAMPLE_CLIENT, SAMPLE_SERVICE } from './sample-account.ts';
import type { SampleRequestFactories } from './sample-request.ts';

const BUSINESS = { businessName: 'Juniper Hair', timezone: 'Pacific/Auckland', locale: 'en-US' };

export function createVisitMessage(now: Date, leadDays = 7): VisitMessage {
  return {
    ...BUSINESS,
    ...SAMPLE_CLIENT,
    clientId: 'client',
    preferredChannel: 'email',
    service: SAMPLE_SERVICE.name,
    startAt: new Date(now.getTime() + leadDays * DAY_MS).toISOString(),
    durationMin: SAMPLE_SERVICE.durationMin,
    body: VISIT_MESSAGE_TEMPLATES.reminder.body,
  };
}

export function createReminderUpdate(now: Date, leadDays?: number): ReminderUpdate {
  const stamp = createNextStamp(null, now.getTime(), 'sample00');
  return { kind: 'reminder', appointmentId: randomUUID(), stamp, message: createVisitMessage(now, leadDays) };
}

export const SENDING_REQUESTS: SampleRequestFactories = {
  'PUT /owners/:ownerId/profile': () => ({
    json: {
      ...BUSINESS,
      region: 'US',
      postalAddress: '1 Main St',
      reviewLinks: { google: 'https://example.com/review' },
    },
  }),
  'POST /owners/:ownerId/messages': () => ({
    json: {
      id: randomUUID(),
      kind: 'general',
      channel: 'email',
      businessName: BUSINESS.businessName,
      subject: 'News',
      body: 'Hi {first_name}!',
      recipients: [{ clientId: 'client', firstName: SAMPLE_CLIENT.firstName, to: SAMPLE_CLIENT.email }],
    },
  }),
  'GET /owners/:ownerId/messages': () => ({ query: { after: '0' } }),
  'GET /owners/:ownerId/messages/:messageId': ({ emailRecipient: { messageId } }) => ({ params: { messageId } }),
  'POST /owners/:ownerId/messages/:messageId/resend': async ({ context, emailRecipient }) => {
    const { messageId, clientId, address } = emailRecipient;
    await context.db.update(recipients).set({ status: 'unknown' }).where(matchRecipients(emailRecipient));
    return { params: { messageId }, json: { clientIds: [clientId], addresses: [address] } };
  },
  'POST /owners/:ownerId/history-erasures': () => ({ json: { clientIds: [randomUUID()], replyIds: [randomUUID()] } }),
  'GET /owners/:ownerId/opt-outs': () => ({}),
  'GET /owners/:ownerId/replies': () => ({ query: { after: '0' } }),
  'GET /owners/:ownerId/reminders': () => ({ query: { limit: '20' } }),
  'POST /owners/:ownerId/reminders': ({ context }) => ({
    json: { updates: [createReminderUpdate(context.clock.now())] },
  }),
  'DELETE /owners/:ownerId/reminders/:kind/:appointmentId': async ({ api, context, ownerId }) => {
    const update = createReminderUpdate(context.clock.now());
    await api.request(updateRemindersRoute, { params: { ownerId }, body: { updates: [update] } });
    return { params: { kind: update.kind, appointmentId: update.appointmentId } };
  },
  'POST /webhooks/twilio/status/:token/:resendCount': async ({ context, textRecipient }) => {
    await context.db.update(recipients).set({ status: 'sent' }).where(matchRecipients(textRecipient));
    return {
      params: { token: textRecipient.token, resendCount: '0' },
      form: { MessageStatus: 'undelivered', ErrorCode: '30003' },
    };
  },
  'POST /webhooks/twilio/inbound': ({ context, textRecipient }) => ({
    form: {
      MessageSid: randomUUID(),
      From: textRecipient.address,
      To: context.settings.TWILIO_FROM ?? '',
      Body: `Thanks! ${SAMPLE_CLIENT.firstName}`,
    },
  }),
  'GET /unsubscribe/:token': ({ emailRecipient: { token } }) => ({ params: { token } }),
  'POST /unsubscribe/:token': ({ emailRecipient: { token } }) => ({
    params: { token },
    form: { 'List-Unsubscribe': 'One-Click' },
  }),
};
