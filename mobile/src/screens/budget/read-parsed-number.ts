import { type ParsedNumber, attachInputError } from '@daybyday/core';
import type { z } from 'zod';

/** Returns the parsed value. If there is none, fails the form with an error on `fieldName`. */
export function readParsedNumber(
  result: ParsedNumber,
  fieldName: string,
  context: z.RefinementCtx,
): number {
  if (result.status === 'invalid') {
    context.addIssue({ code: 'custom', path: [fieldName], ...attachInputError(result.error) });
    return Number.NaN;
  }
  return result.value;
}
