import { z } from 'zod';
import { UserError } from '../errors/user-error.ts';

export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  quota_exceeded: 402,
  forbidden: 403,
  plan_required: 403,
  confirmation_required: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  not_configured: 501,
  unavailable: 503,
} as const;

export type ServerErrorCode = keyof typeof ERROR_STATUS;

/** `unreachable` and `timeout` are raised by the client. In both cases the server may have acted. */
export type ApiErrorCode = ServerErrorCode | 'unreachable' | 'timeout';

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ServerErrorCode[]),
  message: z.string(),
});

/** Thrown by a route handler to send `{code, message}`, and rethrown by the client that receives it. */
export class ApiError<Code extends ApiErrorCode = ApiErrorCode> extends UserError {
  override name = 'ApiError';
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(error: unknown, ...codes: Code[]): error is ApiError<Code> {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}
