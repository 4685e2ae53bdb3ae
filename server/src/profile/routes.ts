import { putSenderProfileRoute } from '@regulars/core/messages/sender-profile.ts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { saveSenderProfile } from './sender-profiles.ts';

export function registerProfileRoutes(app: FastifyInstance, { db }: ServerContext): void {
  registerRoute(app, putSenderProfileRoute, async ({ ownerId, body }) => {
    await saveSenderProfile(db, ownerId, body);
    return {};
  });
}
