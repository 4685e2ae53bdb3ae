import {
  acceptBookingRequestRoute,
  completeBookingRequestRoute,
  declineBookingRequestRoute,
  listBookingRequestsRoute,
} from '@regulars/core/booking/booking-request-routes.ts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { notifyDeliveryWorkers } from '../messages/delivery-queue.ts';
import { acceptRequest, completeRequest, declineRequest, listRequests } from './answers.ts';

/** These routes need no tier, so requests that arrived before a lapse can still be answered. */
export function registerBookingRequestRoutes(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, listBookingRequestsRoute, async ({ ownerId }) => ({
    requests: await listRequests(context.db, ownerId),
  }));

  registerRoute(app, acceptBookingRequestRoute, async ({ params, body }) => {
    const response = await acceptRequest(context, params, body);
    notifyDeliveryWorkers(context);
    return response;
  });

  registerRoute(app, completeBookingRequestRoute, async ({ params }) => {
    await completeRequest(context.db, params);
    return {};
  });

  registerRoute(app, declineBookingRequestRoute, async ({ params }) => {
    await declineRequest(context.db, params);
    return {};
  });
}
