import { z } from 'zod';

export const APPOINTMENT_STATUSES = ['booked', 'done', 'noShow', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const PAYMENT_METHODS = ['cash', 'card', 'other', 'unpaid'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const APPOINTMENT_SOURCES = ['manual', 'import', 'website'] as const;

export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 480;
export const DEFAULT_DURATION_MIN = 60;

/** Whether a change applies to one occurrence of a series, or to the later ones too. */
export const SERIES_SCOPES = ['single', 'following'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

/** A cancelled or missed visit leaves its time free. */
export function isOccupyingStatus(status: AppointmentStatus): boolean {
  return status === 'booked' || status === 'done';
}

/** A part of a visit during which the owner is free, relative to the start of the visit. */
export const processingGapSchema = z.object({ offsetMin: z.int().min(0), durationMin: z.int().positive() });
export type ProcessingGap = z.infer<typeof processingGapSchema>;

/** A snapshot of a menu service, so that later menu edits do not change past visits. */
export const serviceItemSchema = z.object({
  serviceId: z.string().nullable(),
  name: z.string(),
  durationMin: z.int(),
  price: z.int().nullable(),
});
export type ServiceItem = z.infer<typeof serviceItemSchema>;
