import { ApiError } from '@regulars/core/api/api-error.ts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context.ts';
import { authenticateToken } from './sessions.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
  interface FastifyRequest {
    /** The signed-in owner. It is "" on public routes. */
    ownerId: string;
  }
}

/** Returns "" if the request has no token. */
export function readBearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Requires a session on every route that is not marked public, and that `:ownerId` is its owner. */
export function requireAuthentication(app: FastifyInstance, { db, clock }: ServerContext): void {
  app.decorateRequest('ownerId', '');
  app.addHook<{ Params: { ownerId?: string } }>('onRequest', async (request, reply) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;

    const token = readBearerToken(request);
    const ownerId = token && (await authenticateToken(db, token, clock.now()));
    if (!ownerId) throw new ApiError('unauthorized', 'Please sign in again.');
    if (request.params.ownerId !== undefined && request.params.ownerId !== ownerId) {
      throw new ApiError('forbidden', 'This belongs to another account.');
    }
    request.ownerId = ownerId;
    // A phone's HTTP cache would otherwise keep client data after the book is removed.
    reply.header('cache-control', 'no-store');
  });
}
