import { listOptOutsRoute } from '@regulars/core/messages/opt-out-routes.ts';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';
import { registerRoute } from '../http/register-route.ts';
import { listOptOuts } from './opt-out-store.ts';
import { registerUnsubscribeRoutes } from './unsubscribe-routes.ts';

export function registerOptOutRoutes(app: FastifyInstance, context: ServerContext): void {
  registerRoute(app, listOptOutsRoute, async ({ ownerId }) => ({ optOuts: await listOptOuts(context.db, ownerId) }));
  app.register(registerUnsubscribeRoutes, context);
}
