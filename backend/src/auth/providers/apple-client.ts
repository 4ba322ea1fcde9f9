import { Inject, Injectable } from '@nestjs/common';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { ApiException } from '../../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { PROVIDER_TIMEOUT_MS } from './identity-token-verifier.ts';

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

export interface AppleGrant {
  subject: string;
  refreshToken: string;
}

/** Apple answered with an error. `code` is its OAuth error code, if it sent one. */
class AppleResponseError extends Error {
  constructor(
    path: string,
    status: number,
    readonly code?: string,
  ) {
    super(`Apple answered POST ${path} with status ${status}`);
  }
}

/** Calls the Sign in with Apple REST API. */
@Injectable()
export class AppleClient {
  constructor(@Inject(APP_CONFIG) private readonly config: AppConfig) {}

  /** Apple accepts an `authorizationCode` once, so a recorded sign-in cannot be replayed. */
  async exchangeCode(clientId: string, authorizationCode: string): Promise<AppleGrant> {
    const { APPLE_SERVICES_ID, APPLE_REDIRECT_URI = '' } = this.config;
    try {
      const body = await this.postForm('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code: authorizationCode,
        // Android signs in through Apple's web flow, which binds the code to its redirect URI.
        ...(clientId === APPLE_SERVICES_ID && { redirect_uri: APPLE_REDIRECT_URI }),
      });
      const tokens = tokenResponseSchema.parse(JSON.parse(body));
      return { subject: decodeJwt(tokens.id_token).sub ?? '', refreshToken: tokens.refresh_token };
    } catch (error) {
      throw error instanceof AppleResponseError && error.code === 'invalid_grant'
        ? new ApiException(
            'invalid_credentials',
            'authorizationCode is unknown, expired or already used',
          )
        : new ApiException('provider_unavailable', 'The code exchange with Apple failed', error);
    }
  }

  /** Also succeeds for a token that is already revoked. */
  async revokeToken(clientId: string, refreshToken: string): Promise<void> {
    await this.postForm('/auth/revoke', clientId, {
      token: refreshToken,
      token_type_hint: 'refresh_token',
    });
  }

  private async postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<string> {
    const clientSecret = await this.signClientSecret(clientId);
    const response = await fetch(`${this.config.APPLE_ISSUER_URL}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      redirect: 'error',
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    const body = await response.text();
    if (!response.ok) {
      const code =
        response.status === 400 ? errorResponseSchema.parse(JSON.parse(body)).error : undefined;
      throw new AppleResponseError(path, response.status, code);
    }
    return body;
  }

  private async signClientSecret(clientId: string): Promise<string> {
    const { APPLE_ISSUER_URL, APPLE_KEY_ID, APPLE_TEAM_ID, APPLE_PRIVATE_KEY = '' } = this.config;
    return new SignJWT({ iss: APPLE_TEAM_ID, sub: clientId, aud: APPLE_ISSUER_URL })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
  }
}
