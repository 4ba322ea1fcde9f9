import { runInNewContext } from 'node:vm';
import { PARSE_TIMEOUT_MS } from '../import-limits.ts';

/**
 * Stops a synchronous parser that runs too long, which no `AbortSignal` can. A few bytes are enough
 * to cause that, such as a calendar whose time zone changes every second.
 */
export function runWithTimeout<Result>(parse: () => Result): Result {
  return runInNewContext('parse()', { parse }, { timeout: PARSE_TIMEOUT_MS });
}
