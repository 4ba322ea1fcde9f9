import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { idSchema, type AuthResponse } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { and, eq, isNull, ne, not, or, sql } from 'drizzle-orm';
import { ApiException } from '../../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { readDatabaseEpoch } from '../../database/database-epoch.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import { getUser, serializeUser, type UserRow } from '../../users/user-queries.ts';
import { computeExpiry, isExpired } from '../../common/expiry.ts';
import { computeKeyedHash } from '../../common/keyed-hash.ts';
import { hashIdentity, type AccessTokenClaims } from './access-token-claims.ts';
import { RevokedSessionCache } from './revoked-session-cache.ts';
import { sessions } from './sessions.table.ts';

/** Counted from the last refresh. It outlasts the gap between one yearly holiday and the next. */
const SESSION_TTL_DAYS = 400;

function hashToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

/** A refresh token is `<session id>.<secret>`. */
function parseSessionId(refreshToken: string): string | undefined {
  return idSchema.safeParse(refreshToken.split('.')[0]).data;
}

function createRefreshException(): ApiException {
  return new ApiException('unauthorized', 'refreshToken is unknown, expired or revoked');
}

@Injectable()
export class SessionsService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
    private readonly jwtService: JwtService,
    private readonly revokedSessions: RevokedSessionCache,
  ) {}

  async createSession({ client, orm }: Transaction, user: UserRow): Promise<AuthResponse> {
    const sessionId = randomUUID();
    const refreshToken = `${sessionId}.${randomBytes(32).toString('base64url')}`;
    await orm
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), isExpired(sessions.expiresAt)));
    await orm.insert(sessions).values({
      id: sessionId,
      userId: user.id,
      tokenHash: hashToken(refreshToken),
      expiresAt: computeExpiry(SESSION_TTL_DAYS, 'days'),
    });
    return this.createAuthResponse(user, sessionId, refreshToken, await readDatabaseEpoch(client));
  }

  /**
   * Rotates `refreshToken`. Its successor is derived from it, so retries get the same successor in
   * whatever order they arrive. A token whose successor has been used must have been copied, and
   * presenting it revokes the session.
   */
  async refreshSession(refreshToken: string): Promise<AuthResponse> {
    const sessionId = parseSessionId(refreshToken);
    if (!sessionId) {
      throw createRefreshException();
    }
    const databaseEpoch = await readDatabaseEpoch(this.database.pool);
    const tokenHash = hashToken(refreshToken);
    const nextToken = `${sessionId}.${computeKeyedHash(this.config.JWT_SECRET, 'refresh-token', refreshToken)}`;
    const [session] = await this.database.orm
      .update(sessions)
      .set({
        tokenHash: hashToken(nextToken),
        previousTokenHash: tokenHash,
        expiresAt: computeExpiry(SESSION_TTL_DAYS, 'days'),
      })
      .where(
        and(
          eq(sessions.id, sessionId),
          or(eq(sessions.tokenHash, tokenHash), eq(sessions.previousTokenHash, tokenHash)),
          not(isExpired(sessions.expiresAt)),
          isNull(sessions.revokedAt),
        ),
      )
      .returning({ userId: sessions.userId });
    if (!session?.userId) {
      await this.assertAccountNotDeleted(sessionId);
      await this.revokeSession(refreshToken);
      throw createRefreshException();
    }
    const user = await getUser(this.database.orm, session.userId);
    return this.createAuthResponse(user, sessionId, nextToken, databaseEpoch);
  }

  /** Any token of the session will do, because only its tokens hold its random id. */
  async revokeSession(refreshToken: string): Promise<void> {
    const sessionId = parseSessionId(refreshToken);
    if (sessionId) {
      await this.database.orm
        .update(sessions)
        .set({ revokedAt: sql`now()` })
        .where(and(eq(sessions.id, sessionId), isNull(sessions.revokedAt)));
      this.revokedSessions.clearCache();
    }
  }

  async revokeUserSessions(
    transaction: Transaction,
    userId: string,
    keptSessionId?: string,
  ): Promise<void> {
    const isNotKept = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
    await transaction.orm
      .update(sessions)
      .set({ revokedAt: sql`now()` })
      .where(and(eq(sessions.userId, userId), isNull(sessions.revokedAt), isNotKept));
    transaction.runAfterCommit(() => this.revokedSessions.clearCache());
  }

  /** Deletes the expired sessions of deleted accounts, which no later sign-in would delete. */
  async deleteOrphanedSessions({ orm }: Transaction): Promise<void> {
    await orm.delete(sessions).where(and(isNull(sessions.userId), isExpired(sessions.expiresAt)));
  }

  private async assertAccountNotDeleted(sessionId: string): Promise<void> {
    const isOrphaned = and(eq(sessions.id, sessionId), isNull(sessions.userId));
    if ((await this.database.orm.$count(sessions, isOrphaned)) > 0) {
      throw new ApiException('account_deleted', 'refreshToken belongs to a deleted account');
    }
  }

  private createAuthResponse(
    user: UserRow,
    sessionId: string,
    refreshToken: string,
    databaseEpoch: string,
  ): AuthResponse {
    const identityHash = hashIdentity(this.config.JWT_SECRET, user);
    const claims: AccessTokenClaims = { sub: user.id, sid: sessionId, databaseEpoch, identityHash };
    return { accessToken: this.jwtService.sign(claims), refreshToken, user: serializeUser(user) };
  }
}
