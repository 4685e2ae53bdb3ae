import {
  APPOINTMENT_SOURCES,
  APPOINTMENT_STATUSES,
  PAYMENT_METHODS,
  processingGapSchema,
  serviceItemSchema,
  type ProcessingGap,
  type ServiceItem,
} from '@regulars/core/appointments/appointment.ts';
import { toLocalDateTime, type LocalDateTime } from '@regulars/core/time/local-time.ts';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { defineCollection, instantSchema, recordColumns, type FieldsOf } from '../store/collection.ts';

const scheduleColumns = {
  startAt: text().notNull().default(''),
  durationMin: integer().notNull().default(0),
  /** Shared by the occurrences of one repeat. */
  seriesId: text(),
  repeatWeeks: integer(),
  /** `startAt` in the owner's time zone. It is "" on a tombstone, which no date range includes. */
  localStart: text().notNull().default(''),
};

function deriveLocalStart({ startAt }: { startAt: string }, timezone: string): { localStart: LocalDateTime } {
  return { localStart: startAt && toLocalDateTime(startAt, timezone) };
}

export const appointments = sqliteTable(
  'appointments',
  {
    ...recordColumns,
    ...scheduleColumns,
    clientId: text().notNull().default(''),
    /** The display name, such as "Cut + Color". */
    service: text().notNull().default(''),
    /** Empty if the service was typed instead of chosen from the menu. */
    serviceItems: text({ mode: 'json' }).$type<ServiceItem[]>().notNull().default([]),
    processingGaps: text({ mode: 'json' }).$type<ProcessingGap[]>().notNull().default([]),
    status: text({ enum: APPOINTMENT_STATUSES }).notNull().default('booked'),
    /** In minor units, as is `tip`. */
    price: integer(),
    tip: integer(),
    paymentMethod: text({ enum: PAYMENT_METHODS }),
    source: text({ enum: APPOINTMENT_SOURCES }).notNull().default('manual'),
    /** When the visit was booked. */
    createdAt: text(),
    note: text().notNull().default(''),
    formula: text().notNull().default(''),
  },
  (table) => [
    // The further columns cover the totals of Insights, which would otherwise read a table page per visit.
    index('appointments_by_start').on(
      table.localStart,
      table.status,
      table.paymentMethod,
      table.price,
      table.tip,
      table.service,
      table.clientId,
    ),
    index('appointments_by_client').on(table.clientId, table.status, table.localStart, table.price),
    index('booked_appointments_by_start')
      .on(table.localStart)
      .where(sql`status = 'booked'`),
    index('appointments_by_series')
      .on(table.seriesId)
      .where(sql`series_id is not null`),
  ],
);

export const appointmentCollection = defineCollection({
  name: 'appointments',
  table: appointments,
  freeTextFields: ['note', 'formula'],
  derivedColumns: ['localStart'],
  deriveColumns: deriveLocalStart,
  schemas: {
    startAt: instantSchema,
    createdAt: instantSchema,
    serviceItems: z.array(serviceItemSchema),
    processingGaps: z.array(processingGapSchema),
  },
});

/** Time in which the owner takes no clients. */
export const timeBlocks = sqliteTable(
  'time_blocks',
  { ...recordColumns, ...scheduleColumns, title: text().notNull().default('') },
  (table) => [index('time_blocks_by_start').on(table.localStart)],
);

export const timeBlockCollection = defineCollection({
  name: 'timeBlocks',
  table: timeBlocks,
  derivedColumns: ['localStart'],
  deriveColumns: deriveLocalStart,
  schemas: { startAt: instantSchema },
});

export type Appointment = typeof appointments.$inferSelect;
export type AppointmentFields = FieldsOf<typeof appointmentCollection>;
export type TimeBlock = typeof timeBlocks.$inferSelect;
