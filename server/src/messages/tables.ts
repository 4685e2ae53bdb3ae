import { CHANNELS, MESSAGE_KINDS, RECIPIENT_STATUSES } from '@regulars/core/messages/message.ts';
import type { MergeValues } from '@regulars/core/messages/merge-fields.ts';
import type { LinkButton } from '@regulars/core/messages/review-buttons.ts';
import { CHARGE_SOURCES } from '@regulars/core/plans/quota.ts';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

export const messages = pgTable(
  'messages',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    subject: text(),
    body: text().notNull(),
    /** The values that all recipients share, as they were when the message was accepted. */
    mergeValues: jsonb().$type<MergeValues>().notNull(),
    links: jsonb().$type<LinkButton[]>().notNull(),
    /** An iCalendar file that is attached to an email. */
    calendarFile: text(),
    recipientCount: integer().notNull(),
    /** From this time on, a confirmation or reminder is no longer delivered. */
    expiresAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** The position in the owner's feed; see `selectNextRevision`. */
    revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('messages_by_revision').on(table.ownerId, table.revision),
    index('messages_by_expiry').on(table.ownerId, table.expiresAt),
  ],
);

export const recipients = pgTable(
  'message_recipients',
  {
    ...ownerColumns,
    messageId: uuid().notNull(),
    /** The index in the request's `recipients`. */
    index: integer().notNull(),
    clientId: text().notNull(),
    /** Normalized. It is "" for a skipped recipient. Erasure blanks a phone number and hashes an email address. */
    address: text().notNull(),
    firstName: text().notNull(),
    /** Whether the owner has deleted the client. */
    isErased: boolean().notNull().default(false),
    status: text({ enum: RECIPIENT_STATUSES }).notNull(),
    error: text(),
    /** Identifies the recipient in the unsubscribe link and in the status callback URL. */
    token: uuid().notNull().defaultRandom().unique(),
    chargeSource: text({ enum: CHARGE_SOURCES }).notNull(),
    chargePeriodStart: timestamp({ withTimezone: true }).notNull(),
    /** Set before the provider is called, and cleared when the outcome is recorded. */
    isClaimed: boolean().notNull().default(false),
    /** The first delivery round that may claim the recipient. A temporary refusal increases it. */
    nextRound: integer().notNull().default(0),
    /** Distinguishes the outcome of the current send from a late outcome of an earlier one. */
    resendCount: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.messageId, table.index] }),
    index('message_recipients_pending')
      .on(table.ownerId, table.messageId, table.nextRound, table.index)
      .where(sql`status = 'sending'`),
    index('message_recipients_by_client').on(table.ownerId, table.clientId),
    index('message_recipients_by_address').on(table.ownerId, table.address),
  ],
);

export type Message = typeof messages.$inferSelect;
export type Recipient = typeof recipients.$inferSelect;
