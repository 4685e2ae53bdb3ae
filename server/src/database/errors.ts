const FOREIGN_KEY_VIOLATION = '23503';

/** SQLSTATEs: connection exception, read-only after a failover, idle timeout, rollback, no resources, shutdown. */
const TRANSIENT_STATE_PATTERN = /^(08...|25006|25P03|40...|53...|57...)$/;
const SOCKET_ERROR_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The errors that pg itself raises have no `code`. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** drizzle wraps the driver's error. */
function getRootCause(error: Error): NodeJS.ErrnoException {
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}

/** Whether repeating the request can succeed once the database accepts work again. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, syscall } = getRootCause(error);
  return (
    syscall === 'connect' ||
    TRANSIENT_STATE_PATTERN.test(code) ||
    SOCKET_ERROR_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}

export function isForeignKeyViolation(error: Error): boolean {
  return getRootCause(error).code === FOREIGN_KEY_VIOLATION;
}
