import pg from 'pg';
import { isTransientError } from '../database/database-errors.ts';
import { ApiException } from './api-exception.ts';
import { LoggableError } from './loggable-error.ts';

/** These messages name only a constraint, a login, a database, a table or a column. */
const LOGGABLE_SQLSTATE = /^(23|28|3D|42501$|42703$|42P01$)/;

export interface ErrorDescription {
  type: string;
  code?: string;
  /** The HTTP status, such as that of a provider's response. */
  status?: number;
  message?: string;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/** Any other message may quote a query's parameters, parsed input or a model's output. */
function hasLoggableMessage(error: Error): boolean {
  return (
    error instanceof ApiException ||
    error instanceof LoggableError ||
    'syscall' in error ||
    isTransientError(error) ||
    (error instanceof pg.DatabaseError && LOGGABLE_SQLSTATE.test(error.code ?? ''))
  );
}

/** Returns the parts of `error` that are safe to log. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    status: 'status' in error && typeof error.status === 'number' ? error.status : undefined,
    message: hasLoggableMessage(error) ? error.message : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
