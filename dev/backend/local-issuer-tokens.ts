import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';
import { SignJWT, type JSONWebKeySet, type JWTPayload } from 'jose';

export const LOCAL_CLIENT_IDS = { apple: 'com.daybydaytrip.app', google: 'local-google-client' };

export interface IdentityTokenRequest {
  provider: 'apple' | 'google';
  email: string;
  /** The raw value. The token holds its SHA-256 hex digest. */
  nonce?: string;
  /** Replaces claims of the token, for tests of the verifier. */
  claims?: JWTPayload;
}

function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Signs identity tokens with a key pair of its own. One address always has the same subject. */
export class IdentityTokenSigner {
  private readonly keyId = randomUUID();
  private readonly keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

  getKeySet(): JSONWebKeySet {
    const publicKey = this.keyPair.publicKey.export({ format: 'jwk' });
    return { keys: [{ ...publicKey, kid: this.keyId, alg: 'RS256', use: 'sig' }] };
  }

  signToken(serverUrl: string, request: IdentityTokenRequest): Promise<string> {
    const { provider, nonce, claims } = request;
    const email = request.email.trim().toLowerCase();
    const issuedAt = Math.floor(Date.now() / 1000);
    return new SignJWT({
      iss: `${serverUrl}/${provider}`,
      aud: LOCAL_CLIENT_IDS[provider],
      sub: computeDigest(`${provider}:${email}`),
      iat: issuedAt,
      exp: issuedAt + 600,
      email,
      email_verified: true,
      nonce: nonce && computeDigest(nonce),
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: this.keyId })
      .sign(this.keyPair.privateKey);
  }
}
