/** SQLSTATE classes for connection failure, exhausted resources and shutdown; and socket errors. */
const CONNECTION_ERROR_CODE = /^(08|53|57P|55000$|ECONN|EPIPE$|ETIMEDOUT$|ENOTFOUND$)/;
/** `pg` reports these without a code. */
const CONNECTION_ERROR_MESSAGE = /^(Connection terminated|Client has encountered|timeout exceeded)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const code = 'code' in error ? String(error.code) : '';
  return (
    CONNECTION_ERROR_CODE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}
