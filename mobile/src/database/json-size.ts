import { getByteLength, MAX_CHANGE_SET_BYTES } from '@daybyday/core';
import { UserFacingError } from '../api/errors';

export const TOO_LARGE_MESSAGE = 'That change is too large to save. Make it in smaller steps.';

/** Returns `value` as JSON. Throws if it is too large to send, or for Android to read back. */
export function serializeWithinLimit(value: unknown): string {
  const json = JSON.stringify(value);
  if (getByteLength(json) > MAX_CHANGE_SET_BYTES) {
    throw new UserFacingError(TOO_LARGE_MESSAGE);
  }
  return json;
}
