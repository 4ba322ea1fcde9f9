import type { AuthResponse, EmailAuthRequest } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/api-exception.ts';
import { DatabaseService } from '../../database/database.service.ts';
import { SIGN_IN_LIMIT } from '../../rate-limits/limits.ts';
import { RateLimitsService } from '../../rate-limits/rate-limits.service.ts';
import { chooseDisplayName } from '../../users/choose-display-name.ts';
import { findUserBySubject, lockUser } from '../../users/user-queries.ts';
import { users } from '../../users/users.table.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { hashPassword, verifyPassword } from './password-hash.ts';

function createCredentialsException(): ApiException {
  return new ApiException('invalid_credentials', 'email or password is incorrect');
}

@Injectable()
export class EmailAuthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
  ) {}

  async signUp({ email, password, displayName }: EmailAuthRequest): Promise<AuthResponse> {
    const passwordHash = await hashPassword(password);
    return this.database.runInTransaction(async (transaction) => {
      const [user] = await transaction.orm
        .insert(users)
        .values({
          provider: 'email',
          subject: email,
          email,
          displayName: chooseDisplayName(displayName, email),
          passwordHash,
        })
        .onConflictDoNothing()
        .returning();
      if (!user) {
        throw new ApiException('email_taken', 'An account with this email already exists');
      }
      return this.sessions.createSession(transaction, user);
    });
  }

  async signIn({ email, password }: EmailAuthRequest): Promise<AuthResponse> {
    await this.rateLimits.consumeAttempt(SIGN_IN_LIMIT, email);
    const user = await findUserBySubject(this.database.orm, 'email', email);
    const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
    if (!user || !isPasswordCorrect) {
      throw createCredentialsException();
    }
    await this.rateLimits.clearAttempts(SIGN_IN_LIMIT, email);
    return this.database.runInTransaction(async (transaction) => {
      // A password reset may have committed while bcrypt was running.
      const currentUser = await lockUser(transaction, user.id);
      if (currentUser.passwordHash !== user.passwordHash) {
        throw createCredentialsException();
      }
      return this.sessions.createSession(transaction, currentUser);
    });
  }
}
