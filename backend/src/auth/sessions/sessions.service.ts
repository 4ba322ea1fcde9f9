import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { idSchema, type AuthResponse } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { and, eq, not, or } from 'drizzle-orm';
import { ApiException } from '../../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import { getUser, serializeUser, type UserRow } from '../../users/user-queries.ts';
import { computeExpiry, isExpired } from '../expiry.ts';
import { computeKeyedHash } from '../keyed-hash.ts';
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
  return new ApiException('unauthorized', 'refreshToken is unknown, expired or superseded');
}

@Injectable()
export class SessionsService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
    private readonly jwtService: JwtService,
  ) {}

  async createSession({ orm }: Transaction, user: UserRow): Promise<AuthResponse> {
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
    return this.createAuthResponse(user, refreshToken);
  }

  /**
   * Rotates `refreshToken`. Its successor is derived from it, so retries get the same successor in
   * whatever order they arrive. A token whose successor has been used must have been copied, and
   * presenting it ends the session.
   */
  async refreshSession(refreshToken: string): Promise<AuthResponse> {
    const sessionId = parseSessionId(refreshToken);
    if (!sessionId) {
      throw createRefreshException();
    }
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
        ),
      )
      .returning({ userId: sessions.userId });
    if (!session) {
      await this.deleteSession(refreshToken);
      throw createRefreshException();
    }
    return this.createAuthResponse(await getUser(this.database.orm, session.userId), nextToken);
  }

  /** Any token of the session will do, because its random id is disclosed nowhere else. */
  async deleteSession(refreshToken: string): Promise<void> {
    const sessionId = parseSessionId(refreshToken);
    if (sessionId) {
      await this.database.orm.delete(sessions).where(eq(sessions.id, sessionId));
    }
  }

  async deleteUserSessions({ orm }: Transaction, userId: string): Promise<void> {
    await orm.delete(sessions).where(eq(sessions.userId, userId));
  }

  private createAuthResponse(user: UserRow, refreshToken: string): AuthResponse {
    const accessToken = this.jwtService.sign({ sub: user.id });
    return { accessToken, refreshToken, user: serializeUser(user) };
  }
}
