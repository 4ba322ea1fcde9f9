import type { User } from '@daybyday/core';
import { getSignedInState } from '../session/session';
import { useSession } from './useSession';

/** Throws unless a user is signed in. */
export function useUser(): User {
  return getSignedInState(useSession()).user;
}
