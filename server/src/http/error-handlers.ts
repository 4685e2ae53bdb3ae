import { ApiError, ERROR_STATUS, type ServerErrorCode } from '@regulars/core/api/api-error.ts';
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { createDeletedAccountError } from '../accounts/owners.ts';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

function toApiError(error: FastifyError): ApiError<ServerErrorCode> {
  if (error instanceof ApiError && error.code in ERROR_STATUS) return error as ApiError<ServerErrorCode>;
  if (error.statusCode === 413) return new ApiError('payload_too_large', 'That is too large to send.');
  if (error.statusCode === 415) {
    return new ApiError('invalid_request', 'Unsupported Content-Type. A JSON body needs application/json.');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) return new ApiError('invalid_request', error.message);
  // Every foreign key references `owners`, so the account was deleted during the request.
  if (isForeignKeyViolation(error)) return createDeletedAccountError();
  if (isDatabaseUnavailable(error)) {
    return new ApiError('unavailable', 'Regulars is briefly unavailable. Please try again in a moment.');
  }
  return new ApiError('internal_error', 'Something went wrong on our side. Please try again.');
}

/** Converts `error`, and logs it if the server or its database caused it. */
export function reportRequestError(error: FastifyError, request: FastifyRequest): ApiError<ServerErrorCode> {
  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') request.log.error({ err: error }, 'Request failed');
  if (apiError.code === 'unavailable') request.log.warn({ err: error }, 'Request failed on an unavailable dependency');
  return apiError;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = reportRequestError(error, request);
  reply.status(ERROR_STATUS[code]).send({ code, message });
}

/** `requestPart` is "body", "params" or "querystring". */
export function createValidationError(issues: FastifySchemaValidationError[], requestPart: string): Error {
  const descriptions = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ instancePath, message }) => `${requestPart}${instancePath}: ${message}`);
  return new Error(descriptions.join('; '));
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
}
