import { z } from 'zod';
import {
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
  processingGapSchema,
  serviceItemSchema,
} from '../appointments/appointment.ts';
import { combineServices } from '../appointments/service-selection.ts';
import { deriveId } from '../ids/derive-id.ts';
import { syncRecordSchema } from '../sync/record.ts';
import type { Instant } from '../time/local-time.ts';
import { websiteServiceSchema, type WebsiteService } from '../website/website-content.ts';

const UNSPECIFIED_SERVICE = { service: 'Visit', durationMin: 60 };

const requestedVisitSchema = z.object({
  startAt: z.iso.datetime({ precision: 3 }),
  service: websiteServiceSchema.shape.name,
  serviceItems: z.array(serviceItemSchema),
  processingGaps: z.array(processingGapSchema),
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
  price: z.int().nullable(),
});

/** The owner's decision. The server keeps the first one, and every phone books exactly that. */
export const acceptanceSchema = z.object({ clientId: syncRecordSchema.shape.id, visit: requestedVisitSchema });

export const bookingRequestSchema = z.object({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  firstName: z.string(),
  lastName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  note: z.string(),
  /** The service as it was published. Null if the visitor chose none. */
  service: websiteServiceSchema.nullable(),
  /** Null if the visitor described a time in `note` instead. */
  startAt: z.iso.datetime().nullable(),
  acceptance: acceptanceSchema.extend({ acceptedAt: z.iso.datetime() }).nullable(),
});

export type RequestedVisit = z.infer<typeof requestedVisitSchema>;
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
export type Visitor = Pick<BookingRequest, 'firstName' | 'lastName' | 'phone' | 'email'>;
/** What the visitor sent. */
export type BookingSubmission = Omit<BookingRequest, 'id' | 'createdAt' | 'acceptance'>;

export function deriveClientId(requestId: string): string {
  return deriveId('booking-request-client', requestId);
}

export function deriveAppointmentId(requestId: string): string {
  return deriveId('booking-request-appointment', requestId);
}

export function createRequestedVisit(service: WebsiteService | null, startAt: Instant): RequestedVisit {
  return service
    ? { ...combineServices([service]), startAt }
    : { ...combineServices([]), ...UNSPECIFIED_SERVICE, startAt };
}
