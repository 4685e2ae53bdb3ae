import { describeError } from '@regulars/core/errors/describe-error.ts';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Logs the route pattern instead of the URL and omits error messages, because both can contain
 * client data. Always pass a message: without one, pino uses the error's.
 */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: describeError,
  };
  return pino({ level, serializers }, destination);
}
