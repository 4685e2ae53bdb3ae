import { ApiError, ERROR_STATUS, type ServerErrorCode } from '@regulars/core/api/api-error.ts';
import type { FastifyError, FastifyInstance } from 'fastify';

export function toApiError(error: FastifyError): ApiError<ServerErrorCode> {
  if (error instanceof ApiError && error.code in ERROR_STATUS) return error as ApiError<ServerErrorCode>;
  if (error.statusCode === 413) return new ApiError('payload_too_large', 'That is too large to send.');
  if (error.statusCode !== undefined && error.statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'Something went wrong on our side. Please try again.');
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code, message } = toApiError(error);
    if (code === 'internal_error') request.log.error({ err: error }, 'Request failed');
    return reply.status(ERROR_STATUS[code]).send({ code, message });
  });
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
}
