import type { SenderProfile } from '@regulars/core/messages/sender-profile.ts';
import { jsonb, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

export const senderProfiles = pgTable(
  'sender_profiles',
  { ...ownerColumns, profile: jsonb().$type<SenderProfile>().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);
