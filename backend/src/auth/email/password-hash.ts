import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 11;
/** Not a secret. It keeps the digests distinct from plain SHA-256 hashes that leaked elsewhere. */
const DIGEST_KEY = 'daybyday-password';

/**
 * bcrypt ignores input beyond 72 bytes, so it is given a digest of the whole password. Normalising
 * makes keyboards that encode an accent differently agree.
 */
function digestPassword(password: string): string {
  return createHmac('sha256', DIGEST_KEY).update(password.normalize('NFKC')).digest('base64');
}

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(digestPassword(password), BCRYPT_COST);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export async function verifyPassword(
  password: string,
  passwordHash?: string | null,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return bcrypt.compare(digestPassword(password), passwordHash);
}
