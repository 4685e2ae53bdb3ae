export interface ErrorDescription {
  type: string;
  code?: string;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/** Describes `error` for a log without its message, which can quote query parameters or addresses. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    ...('code' in error && { code: String(error.code) }),
    stackFrames: stackLines.filter((line) => /^\s+at /.test(line)).map((line) => line.trim()),
    ...(error.cause !== undefined && { cause: describeError(error.cause) }),
  };
}
