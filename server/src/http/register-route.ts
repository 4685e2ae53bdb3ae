import type { RouteContract, RouteParams } from '@regulars/core/api/route.ts';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

type ValidatedRequest<Route extends RouteContract> = FastifyRequest & {
  params: RouteParams<Route>;
  query: z.output<Route['query']>;
  body: z.output<Route['body']>;
};

/** Implements a route declared in core. Fastify validates the request before `handler` runs. */
export function registerRoute<Route extends RouteContract>(
  app: FastifyInstance,
  route: Route,
  handler: (request: ValidatedRequest<Route>, reply: FastifyReply) => Promise<z.output<Route['response']>>,
): void {
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBodyBytes,
    config: { isPublic: route.isPublic },
    schema: {
      summary: route.summary,
      ...(route.params && { params: route.params.loose() }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: { 200: route.response },
    },
    handler: (request, reply) => handler(request as ValidatedRequest<Route>, reply),
  });
}
