import type { AuthResponse, PasswordResetRequest } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, not } from 'drizzle-orm';
import { BackgroundTasks } from '../../background/background-tasks.ts';
import { ApiException } from '../../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import type { TextDocument } from '../../html/render-document.ts';
import { MailService } from '../../mail/mail.service.ts';
import {
  RESET_CONFIRM_LIMIT,
  RESET_REQUEST_LIMIT,
  SIGN_IN_LIMIT,
} from '../../rate-limits/limits.ts';
import { RateLimitsService } from '../../rate-limits/rate-limits.service.ts';
import { findUserBySubject, type UserRow } from '../../users/user-queries.ts';
import { users } from '../../users/users.table.ts';
import { formatCode, generateCode } from '../../common/emailed-code.ts';
import { computeExpiry, isExpired } from '../../common/expiry.ts';
import { computeKeyedHash } from '../../common/keyed-hash.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { hashPassword } from './password-hash.ts';
import { resetCodes } from './reset-codes.table.ts';

const RESET_CODE_LENGTH = 8;
const RESET_CODE_TTL_MINUTES = 30;

function buildResetMail(code: string): TextDocument {
  return {
    title: 'Reset your Day By Day Trip password',
    blocks: [
      {
        kind: 'paragraph',
        text: `Enter this code in the app within ${RESET_CODE_TTL_MINUTES} minutes:`,
      },
      { kind: 'code', text: formatCode(code) },
      {
        kind: 'paragraph',
        text: "If you didn't ask for it, ignore this email. Your password stays the same.",
      },
    ],
  };
}

@Injectable()
export class PasswordResetService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly database: DatabaseService,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
  ) {}

  /** Returns before looking `email` up, so neither timing nor a mail error reveals an account. */
  async requestCode(email: string): Promise<void> {
    await this.rateLimits.consumeAttempt(RESET_REQUEST_LIMIT, email);
    this.backgroundTasks.startTask('password reset mail', () => this.sendCode(email));
  }

  /** Sets the password, revokes every session of the account and starts a new one. */
  async resetPassword({ email, code, password }: PasswordResetRequest): Promise<AuthResponse> {
    await this.rateLimits.consumeAttempt(RESET_CONFIRM_LIMIT, email);
    const passwordHash = await hashPassword(password);
    return this.database.runInTransaction(async (transaction) => {
      const user = await this.consumeCode(transaction, email, code);
      if (!user) {
        throw new ApiException('invalid_code', 'code is unknown, expired or already used');
      }
      await transaction.orm.update(users).set({ passwordHash }).where(eq(users.id, user.id));
      await this.sessions.revokeUserSessions(transaction, user.id);
      transaction.runAfterCommit(() => this.rateLimits.clearAttempts(SIGN_IN_LIMIT, email));
      return this.sessions.createSession(transaction, user);
    });
  }

  /** Earlier codes stay valid, because a slow first email is the usual reason to ask again. */
  private async sendCode(email: string): Promise<void> {
    const { orm } = this.database;
    const user = await findUserBySubject(orm, 'email', email);
    if (!user) {
      return;
    }
    const code = generateCode(RESET_CODE_LENGTH);
    await orm.delete(resetCodes).where(isExpired(resetCodes.expiresAt));
    await orm.insert(resetCodes).values({
      userId: user.id,
      codeHash: this.hashCode(code),
      expiresAt: computeExpiry(RESET_CODE_TTL_MINUTES, 'minutes'),
    });
    await this.mail.sendMail(email, buildResetMail(code));
  }

  /** If `code` is valid for `email`, deletes all of that user's codes and returns the locked user. */
  private async consumeCode(
    { orm }: Transaction,
    email: string,
    code: string,
  ): Promise<UserRow | undefined> {
    const [match] = await orm
      .select({ user: users })
      .from(users)
      .innerJoin(resetCodes, eq(resetCodes.userId, users.id))
      .where(
        and(
          eq(users.provider, 'email'),
          eq(users.subject, email),
          eq(resetCodes.codeHash, this.hashCode(code)),
          not(isExpired(resetCodes.expiresAt)),
        ),
      )
      .for('no key update', { of: users });
    if (!match) {
      return undefined;
    }
    // No row is left if a concurrent reset held the lock first.
    const { rowCount } = await orm.delete(resetCodes).where(eq(resetCodes.userId, match.user.id));
    return rowCount ? match.user : undefined;
  }

  private hashCode(code: string): string {
    return computeKeyedHash(this.config.JWT_SECRET, 'reset-code', code);
  }
}
