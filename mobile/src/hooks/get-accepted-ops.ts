import type { EditResult, Op } from '@daybyday/core';
import { UserFacingError } from '../api/errors';
import { describeInputError } from '../format/describe-input-error';

/** Throws a `UserFacingError` with the reason if `result` is a refusal. */
export function getAcceptedOps(result: EditResult): Op[] {
  if (result.status === 'refused') {
    throw new UserFacingError(describeInputError(result.error));
  }
  return result.ops;
}
