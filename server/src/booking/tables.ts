import type { BookingRequest, BookingSubmission } from '@regulars/core/booking/booking-request.ts';
import { json, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from '../accounts/tables.ts';

/** A row is deleted once the request is declined or booked, so the server keeps no visitor's details. */
export const bookingRequests = pgTable(
  'booking_requests',
  {
    ...ownerColumns,
    id: uuid().notNull().defaultRandom(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    submission: json().$type<BookingSubmission>().notNull(),
    acceptance: json().$type<NonNullable<BookingRequest['acceptance']>>(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
