import { processingGapSchema, type ProcessingGap } from '@regulars/core/appointments/appointment.ts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineCollection, recordColumns, type FieldsOf } from '../store/collection.ts';

/** The service menu. */
export const services = sqliteTable('services', {
  ...recordColumns,
  name: text().notNull().default(''),
  durationMin: integer().notNull().default(0),
  /** In minor units. */
  price: integer(),
  processingGap: text({ mode: 'json' }).$type<ProcessingGap>(),
});

export const serviceCollection = defineCollection({
  name: 'services',
  table: services,
  schemas: { processingGap: processingGapSchema },
});

export type Service = typeof services.$inferSelect;
export type ServiceFields = FieldsOf<typeof serviceCollection>;
