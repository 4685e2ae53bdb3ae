import { MESSAGE_KINDS } from '@regulars/core/messages/message.ts';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineCollection, recordColumns } from '../store/collection.ts';

/** Message templates that the owner added or edited. */
export const templates = sqliteTable('templates', {
  ...recordColumns,
  name: text().notNull().default(''),
  kind: text({ enum: MESSAGE_KINDS }).notNull().default('general'),
  subject: text().notNull().default(''),
  body: text().notNull().default(''),
});

export const templateCollection = defineCollection({ name: 'templates', table: templates, freeTextFields: ['body'] });
