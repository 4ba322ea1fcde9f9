import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export interface ErrorDescription {
  type: string;
  code?: string;
  message?: string;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/** The messages of these errors quote query parameters or parsed input. */
function canQuoteUserData(error: Error): boolean {
  const isDataException =
    error instanceof pg.DatabaseError && error.code?.startsWith('22') === true;
  return isDataException || error instanceof DrizzleQueryError || error instanceof SyntaxError;
}

/** Returns the parts of `error` that are safe to log. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    message: canQuoteUserData(error) ? undefined : error.message,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
