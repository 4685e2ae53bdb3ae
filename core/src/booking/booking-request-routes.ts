import { z } from 'zod';
import { defineRoute } from '../api/route.ts';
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
  body: acceptanceSchema.extend({ optOutEmail: z.boolean(), optOutText: z.boolean() }),
  response: z.object({
    request: bookingRequestSchema,
    /** A sentence for the owner if this call could not send the confirmation. */
    confirmationError: z.string().nullable(),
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
