import { randomBytes, timingSafeEqual } from 'node:crypto';
import { computeKeyedHash } from '../common/keyed-hash.ts';

// Both parts are hexadecimal, because `codeSchema` ignores the letter case of a pasted invite.
const SELECTOR_BYTES = 16;
const SIGNATURE_BYTES = 8;

export function generateSelector(): string {
  return randomBytes(SELECTOR_BYTES).toString('hex');
}

/**
 * Returns a link's token: its random `selector` and a signature. Only the selector is stored, so a
 * copy of the database opens no link.
 */
export function signSelector(secret: string, selector: string): string {
  const signature = Buffer.from(computeKeyedHash(secret, 'link-token', selector), 'base64url');
  return selector + signature.toString('hex', 0, SIGNATURE_BYTES);
}

/** Returns the selector of `token`, or undefined if its signature is wrong. Ignores letter case. */
export function verifyToken(secret: string, token: string): string | undefined {
  const selector = token.slice(0, SELECTOR_BYTES * 2).toLowerCase();
  const actualBytes = Buffer.from(token.toLowerCase());
  const expectedBytes = Buffer.from(signSelector(secret, selector));
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes)
    ? selector
    : undefined;
}
