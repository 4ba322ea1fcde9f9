import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { decodeJwt, jwtVerify } from 'jose';
import { createJsonResponse, type LocalResponse } from './local-http-server.ts';
import { LOCAL_CLIENT_IDS } from './local-issuer-tokens.ts';

const TEAM_ID = 'LOCALTEAM1';
const KEY_ID = 'LOCALKEY01';
const SERVICES_ID = 'com.daybydaytrip.signin';
const REDIRECT_URI = 'https://api.example.com/apple-redirect';

/** A code is bound to its client and, in the web flow, to its redirect URI. */
function isGrantValid(form: URLSearchParams, identityToken: string): boolean {
  const clientId = decodeJwt(identityToken).aud;
  return (
    form.get('grant_type') === 'authorization_code' &&
    form.get('client_id') === clientId &&
    form.get('redirect_uri') === (clientId === SERVICES_ID ? REDIRECT_URI : null)
  );
}

/** Apple's `POST /auth/token` and `POST /auth/revoke`. */
export class AppleTokenEndpoints {
  readonly issuedTokens: string[] = [];
  readonly revokedTokens: string[] = [];
  private readonly clientKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private readonly identityTokensByCode = new Map<string, string>();

  getClientEnvironment(): Record<string, string> {
    const privateKey = this.clientKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' });
    return {
      APPLE_BUNDLE_ID: LOCAL_CLIENT_IDS.apple,
      APPLE_SERVICES_ID: SERVICES_ID,
      APPLE_REDIRECT_URI: REDIRECT_URI,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: privateKey.toString(),
      APPLE_TOKEN_ENCRYPTION_SECRET: 'encrypts-only-the-tokens-of-the-local-issuer',
    };
  }

  createAuthorizationCode(identityToken: string): string {
    const authorizationCode = randomUUID();
    this.identityTokensByCode.set(authorizationCode, identityToken);
    return authorizationCode;
  }

  async isClientAuthenticated(form: URLSearchParams, issuerUrl: string): Promise<boolean> {
    const clientSecret = await jwtVerify(
      form.get('client_secret') ?? '',
      this.clientKeyPair.publicKey,
      {
        issuer: TEAM_ID,
        subject: form.get('client_id') ?? '',
        audience: issuerUrl,
        requiredClaims: ['iat', 'exp'],
      },
    ).catch(() => undefined);
    return clientSecret?.protectedHeader.kid === KEY_ID;
  }

  exchangeCode(form: URLSearchParams): LocalResponse {
    const code = form.get('code') ?? '';
    const identityToken = this.identityTokensByCode.get(code);
    if (!identityToken || !isGrantValid(form, identityToken)) {
      return createJsonResponse({ error: 'invalid_grant' }, 400);
    }
    this.identityTokensByCode.delete(code);
    const refreshToken = randomUUID();
    this.issuedTokens.push(refreshToken);
    return createJsonResponse({
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: identityToken,
    });
  }

  revokeToken(form: URLSearchParams): LocalResponse {
    this.revokedTokens.push(form.get('token') ?? '');
    return { statusCode: 200 };
  }
}
