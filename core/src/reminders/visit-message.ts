import { z } from 'zod';
import { createTextSchema } from '../forms/input-schemas.ts';
import { createFormatter } from '../locale/formatter.ts';
import type { MergeValues } from '../messages/merge-fields.ts';
import { CHANNELS, type Channel } from '../messages/message.ts';
import { senderProfileSchema } from '../messages/sender-profile.ts';
import { addDays, getDatePart, getTimePart, toInstant, toLocalDateTime, type Instant } from '../time/local-time.ts';

export const VISIT_MESSAGE_KINDS = ['confirmation', 'reminder'] as const;
export type VisitMessageKind = (typeof VISIT_MESSAGE_KINDS)[number];

export const MAX_VISIT_MESSAGE_LENGTH = 1000;

export const VISIT_MESSAGE_TEMPLATES: Record<VisitMessageKind, { subject: string; body: string }> = {
  confirmation: {
    subject: 'You’re booked for {date} at {time}',
    body: 'Hi {first_name}, you’re booked at {business_name}: {service} on {date} at {time}. See you then!',
  },
  reminder: {
    subject: 'Reminder: your visit on {date} at {time}',
    body: 'Hi {first_name}, a reminder of your {service} at {business_name} on {date} at {time}. See you soon!',
  },
};

const detailSchema = createTextSchema(MAX_VISIT_MESSAGE_LENGTH);

/** Everything that the server needs to send a confirmation or reminder while the phone is off. */
export const visitMessageSchema = senderProfileSchema
  .pick({ businessName: true, timezone: true, locale: true })
  .extend({
    clientId: detailSchema,
    firstName: detailSchema,
    /** Null if the client has none or the owner set the opt-out, as is `phone`. */
    email: detailSchema.nullable(),
    phone: detailSchema.nullable(),
    preferredChannel: z.enum(CHANNELS),
    service: detailSchema,
    startAt: z.iso.datetime({ precision: 3 }),
    durationMin: z.int().min(0).max(10_000),
    body: detailSchema.min(1),
  });

export type VisitMessage = z.output<typeof visitMessageSchema>;

/** Returns the client's addresses in the order in which they are considered. */
export function listDestinations({ email, phone, preferredChannel }: VisitMessage): { channel: Channel; to: string }[] {
  const channels: Channel[] = preferredChannel === 'email' ? ['email', 'text'] : ['text', 'email'];
  return channels.flatMap((channel) => {
    const to = channel === 'email' ? email : phone;
    return to ? [{ channel, to }] : [];
  });
}

/** Returns the visit's wall-clock time on the day before. */
export function getReminderTime({ startAt, timezone }: Pick<VisitMessage, 'startAt' | 'timezone'>): Instant {
  const localStart = toLocalDateTime(startAt, timezone);
  return toInstant(`${addDays(getDatePart(localStart), -1)}T${getTimePart(localStart)}`, timezone);
}

export function getVisitMergeValues(
  visit: Pick<VisitMessage, 'firstName' | 'service' | 'startAt' | 'timezone' | 'locale'>,
): MergeValues {
  // `region` and `currency` do not affect dates and times.
  const formatter = createFormatter({ locale: visit.locale, region: 'US', currency: 'USD' });
  const localStart = toLocalDateTime(visit.startAt, visit.timezone);
  return {
    first_name: visit.firstName,
    service: visit.service,
    date: formatter.formatDate(localStart, 'long'),
    time: formatter.formatTime(localStart),
  };
}
