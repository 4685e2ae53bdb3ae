/** Device-local tables: the outbox, and a cache of what the server knows. They are never synced. */
import { CHANNELS, MESSAGE_KINDS, MESSAGE_STATUSES, RECIPIENT_STATUSES } from '@regulars/core/messages/message.ts';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    /** The only account that can send or retry the message. Null if the message is history only. */
    ownerId: text(),
    /** True until the server is known to have accepted the message. */
    isInOutbox: integer({ mode: 'boolean' }).notNull(),
    channel: text({ enum: CHANNELS }).notNull(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    /** Why the last request for an outbox message failed, in the owner's words. */
    error: text(),
    createdAt: text().notNull(),
    recipientCount: integer().notNull(),
    pendingCount: integer().notNull(),
    /** Includes delivered recipients. */
    sentCount: integer().notNull(),
    failedCount: integer().notNull(),
    unknownCount: integer().notNull(),
    skippedCount: integer().notNull(),
    subject: text(),
    body: text().notNull(),
  },
  (table) => [
    index('messages_by_time').on(table.createdAt),
    index('messages_by_status').on(table.status, table.createdAt),
  ],
);

/** Holds no name or address. Both are read from `clients`, so they are erased with the client. */
export const messageRecipients = sqliteTable(
  'message_recipients',
  {
    messageId: text().notNull(),
    recipientIndex: integer().notNull(),
    clientId: text().notNull(),
    status: text({ enum: RECIPIENT_STATUSES }).notNull(),
    error: text(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.recipientIndex] }),
    index('message_recipients_by_client').on(table.clientId),
  ],
);

export const replies = sqliteTable(
  'replies',
  {
    id: text().primaryKey(),
    clientId: text(),
    /** An E.164 number. */
    from: text().notNull(),
    isOptOut: integer({ mode: 'boolean' }).notNull(),
    receivedAt: text().notNull(),
    body: text().notNull(),
  },
  (table) => [index('replies_by_time').on(table.receivedAt), index('replies_by_client').on(table.clientId)],
);

/** The opt-outs that clients made themselves, by unsubscribe link or STOP. */
export const optOuts = sqliteTable(
  'opt_outs',
  { channel: text({ enum: CHANNELS }).notNull(), address: text().notNull() },
  (table) => [primaryKey({ columns: [table.channel, table.address] })],
);

export type Message = typeof messages.$inferSelect;
