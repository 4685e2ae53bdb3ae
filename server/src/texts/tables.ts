import { index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns, owners } from '../accounts/tables.ts';

/** The Twilio numbers that the operator assigned. Every other owner sends from `TWILIO_FROM`. */
export const senderNumbers = pgTable(
  'sender_numbers',
  { ...ownerColumns, phone: text().notNull().unique() },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);

/**
 * One row for each owner who has ever texted a client from a number. Deleting an account leaves the row
 * with only its hash, so that a reply meant for that account is never given to another owner.
 */
export const conversations = pgTable(
  'text_conversations',
  {
    ownerId: uuid().references(() => owners.id, { onDelete: 'set null' }),
    /** The HMAC of the sender's and the client's number under `PHONE_HASH_KEY`. */
    numbersHash: text().notNull(),
  },
  (table) => [
    unique('text_conversations_by_owner').on(table.ownerId, table.numbersHash),
    index('text_conversations_by_numbers').on(table.numbersHash),
  ],
);
