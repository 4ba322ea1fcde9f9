import { createHmac } from 'node:crypto';

type HashPurpose =
  | 'refresh-token'
  | 'reset-code'
  | 'email-code'
  | 'disown-token'
  | 'device-id'
  | 'identity'
  | 'invite-code'
  | 'link-token'
  | 'rate-limit';

/** Returns an HMAC of `value`, so that a copy of the database is not enough to guess short values. */
export function computeKeyedHash(secret: string, purpose: HashPurpose, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
