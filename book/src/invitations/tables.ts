import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineCollection, instantSchema, recordColumns } from '../store/collection.ts';

/** One row each time a client is invited back. */
export const invitations = sqliteTable(
  'invitations',
  {
    ...recordColumns,
    clientId: text().notNull().default(''),
    invitedAt: text().notNull().default(''),
    /** Null if the owner sent the invitation from their own phone. */
    messageId: text(),
  },
  (table) => [index('invitations_by_client').on(table.clientId, table.invitedAt)],
);

export const invitationCollection = defineCollection({
  name: 'invitations',
  table: invitations,
  schemas: { invitedAt: instantSchema },
});
