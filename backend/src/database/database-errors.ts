/**
 * Connection failure, exhausted resources, shutdown or statement timeout; a database that refuses
 * connections, a lock timeout, an idle transaction's timeout, a read-only server, and a deadlock.
 */
const TRANSIENT_SQLSTATE = /^(08|53|57|55000$|55P03$|25P03$|25006$|40P01$)/;
const SOCKET_ERROR_CODE = /^E(CONN\w+|\w+UNREACH|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)$/;
/** `pg` reports these without a code. */
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered|Client was closed|Query read timeout|timeout exceeded)/;

/** Whether the same request can succeed later. Ignores the `cause` of `error`. */
export function isTransientError(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  return (
    TRANSIENT_SQLSTATE.test(code) ||
    SOCKET_ERROR_CODE.test(code) ||
    DRIVER_ERROR_MESSAGE.test(error.message)
  );
}

/** Whether `error`, or an error in its chain of causes, is transient. */
export function hasTransientCause(error: unknown): boolean {
  return error instanceof Error && (isTransientError(error) || hasTransientCause(error.cause));
}
