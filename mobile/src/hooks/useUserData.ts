import { getSignedInState } from '../session/session';
import type { UserData } from '../session/user-data';
import { useSession } from './useSession';

/** Throws unless a user is signed in, and so does every hook that reads trips or sync. */
export function useUserData(): UserData {
  return getSignedInState(useSession()).userData;
}
