import { MAX_DISPLAY_NAME_LENGTH, userUpdateSchema } from '@daybyday/core';

/** Returns `requestedName` if it is a valid name, else the part of `email` before the `@`. */
export function chooseDisplayName(requestedName: string | undefined, email: string): string {
  const validName = userUpdateSchema.shape.displayName.safeParse(requestedName).data;
  return validName ?? (email.split('@')[0].slice(0, MAX_DISPLAY_NAME_LENGTH) || 'Traveller');
}
