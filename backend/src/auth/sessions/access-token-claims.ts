import { computeKeyedHash } from '../../common/keyed-hash.ts';
import type { UserRow } from '../../users/user-queries.ts';

/** A token that version 1 issued has only `sub` and `sid`. */
export interface AccessTokenClaims {
  /** The user's id. */
  sub: string;
  /** The session's id. */
  sid: string;
  /** A restore ends every earlier token, also one whose session the backup lacks. */
  databaseEpoch?: string;
  identityHash?: string;
}

export type Identity = Pick<UserRow, 'provider' | 'subject'>;

export function hashIdentity(secret: string, { provider, subject }: Identity): string {
  return computeKeyedHash(secret, 'identity', `${provider}:${subject}`);
}
