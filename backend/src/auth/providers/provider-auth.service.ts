import { createHash } from 'node:crypto';
import type {
  AppleAuthRequest,
  AuthProvider,
  AuthResponse,
  GoogleAuthRequest,
} from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { ApiException } from '../../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import { chooseDisplayName } from '../../users/choose-display-name.ts';
import type { UserRow } from '../../users/user-queries.ts';
import { users } from '../../users/users.table.ts';
import { EarlierAccountsService } from '../sessions/earlier-accounts.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { AppleClient } from './apple-client.ts';
import { AppleTokensService } from './apple-tokens.service.ts';
import { IdentityTokenVerifier, type IdentityClaims } from './identity-token-verifier.ts';

@Injectable()
export class ProviderAuthService {
  private readonly appleVerifier: IdentityTokenVerifier;
  private readonly googleVerifier: IdentityTokenVerifier;

  constructor(
    @Inject(APP_CONFIG) config: AppConfig,
    private readonly appleClient: AppleClient,
    private readonly appleTokens: AppleTokensService,
    private readonly database: DatabaseService,
    private readonly earlierAccounts: EarlierAccountsService,
    private readonly sessions: SessionsService,
  ) {
    this.appleVerifier = new IdentityTokenVerifier({
      providerName: 'Apple',
      keysUrl: `${config.APPLE_ISSUER_URL}/auth/keys`,
      issuers: [config.APPLE_ISSUER_URL],
      clientIds: [config.APPLE_BUNDLE_ID, config.APPLE_SERVICES_ID].filter(
        (clientId) => clientId !== undefined,
      ),
    });
    this.googleVerifier = new IdentityTokenVerifier({
      providerName: 'Google',
      keysUrl: config.GOOGLE_KEYS_URL,
      // Google writes its issuer both with and without the scheme.
      issuers: [config.GOOGLE_ISSUER_URL, new URL(config.GOOGLE_ISSUER_URL).host],
      clientIds: config.GOOGLE_CLIENT_IDS,
    });
  }

  async signInWithApple(request: AppleAuthRequest): Promise<AuthResponse> {
    const claims = await this.appleVerifier.verifyToken(request.identityToken);
    if (claims.nonce !== createHash('sha256').update(request.nonce).digest('hex')) {
      throw new ApiException('invalid_credentials', 'nonce does not match identityToken');
    }
    const { subject, refreshToken } = await this.appleClient.exchangeCode(
      claims.aud,
      request.authorizationCode,
    );
    if (subject !== claims.sub) {
      throw new ApiException(
        'invalid_credentials',
        'authorizationCode does not match identityToken',
      );
    }
    return this.database.runInTransaction(async (transaction) => {
      // Apple gives the name to the app and leaves it out of the token.
      const user = await this.upsertUser(
        transaction,
        'apple',
        { ...claims, name: request.displayName },
        request.earlierAccessTokens,
      );
      await this.appleTokens.storeToken(transaction, {
        userId: user.id,
        clientId: claims.aud,
        refreshToken,
      });
      return this.sessions.createSession(transaction, user);
    });
  }

  async signInWithGoogle({
    identityToken,
    earlierAccessTokens,
  }: GoogleAuthRequest): Promise<AuthResponse> {
    const claims = await this.googleVerifier.verifyToken(identityToken);
    return this.database.runInTransaction(async (transaction) =>
      this.sessions.createSession(
        transaction,
        await this.upsertUser(transaction, 'google', claims, earlierAccessTokens),
      ),
    );
  }

  /** Finds the account by provider and subject, never by address, and creates it if there is none. */
  private async upsertUser(
    transaction: Transaction,
    provider: AuthProvider,
    { sub: subject, email = '', name }: IdentityClaims,
    earlierAccessTokens: string[] | undefined,
  ): Promise<UserRow> {
    const id = await this.earlierAccounts.findUserId(
      transaction,
      { provider, subject },
      earlierAccessTokens,
    );
    const [user] = await transaction.orm
      .insert(users)
      .values({ id, provider, subject, email, displayName: chooseDisplayName(name, email) })
      .onConflictDoUpdate({
        target: [users.provider, users.subject],
        set: { email: email || users.email },
      })
      .returning();
    return user;
  }
}
