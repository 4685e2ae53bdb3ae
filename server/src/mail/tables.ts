import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

/** Mails that wait for delivery. They can name clients, so a job holds only the key of its row. */
export const ownerMails = pgTable(
  'owner_mails',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    to: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
