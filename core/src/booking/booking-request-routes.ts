import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
import { visitMessageSchema } from '../reminders/visit-message.ts';
import { acceptanceSchema, bookingRequestSchema } from './booking-request.ts';

const requestParamsSchema = z.object({ requestId: z.uuid() });

export const listBookingRequestsRoute = defineRoute({
  method: 'GET',
  path: '/owners/:ownerId/booking-requests',
  summary: 'List the pending requests, and the accepted ones that no phone has booked yet',
  response: z.object({ requests: z.array(bookingRequestSchema) }),
});

export const acceptBookingRequestRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/booking-requests/:requestId/accept',
  summary: 'Claim a request and send its confirmation; a repeated call returns the first acceptance',
  params: requestParamsSchema,
  body: acceptanceSchema.extend({ confirmation: visitMessageSchema }),
  response: z.object({
    request: bookingRequestSchema,
    /** A sentence for the owner about the outcome of the confirmation. */
    confirmationNotice: z.string(),
  }),
});

export const completeBookingRequestRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/booking-requests/:requestId/complete',
  summary: 'Delete an accepted request after a phone has stored its visit',
  params: requestParamsSchema,
  response: z.object({}),
});

export const declineBookingRequestRoute = defineRoute({
  method: 'POST',
  path: '/owners/:ownerId/booking-requests/:requestId/decline',
  summary: 'Delete a pending request',
  params: requestParamsSchema,
  response: z.object({}),
});
