import type { AuthResponse, PasswordResetRequest } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, not } from 'drizzle-orm';
import { AccessJournal } from '../../access-journal/access-journal.ts';
import { BackgroundTasks } from '../../background/background-tasks.ts';
import { ApiException } from '../../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import type { TextDocument } from '../../html/render-document.ts';
import { MailService } from '../../mail/mail.service.ts';
import { RESET_MAIL_LIMIT } from '../../rate-limits/limits.ts';
import { RateLimitsService } from '../../rate-limits/rate-limits.service.ts';
import { findUserBySubject, type UserRow } from '../../users/user-queries.ts';
import { users } from '../../users/users.table.ts';
import { formatCode, generateCode } from '../../common/emailed-code.ts';
import { computeExpiry, isExpired } from '../../common/expiry.ts';
import { computeKeyedHash } from '../../common/keyed-hash.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { hashPassword } from './password-hash.ts';
import { resetCodes } from './reset-codes.table.ts';
import { SignInAttemptsService } from './sign-in-attempts.service.ts';

/** 31^10 codes need no limit per address, which anyone could exhaust to lock its owner out. */
const RESET_CODE_LENGTH = 10;
const RESET_CODE_TTL_MINUTES = 60;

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
    private readonly accessJournal: AccessJournal,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly database: DatabaseService,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
    private readonly signInAttempts: SignInAttemptsService,
  ) {}

  /** Returns before looking `email` up, so neither timing nor a mail error reveals an account. */
  async requestCode(email: string): Promise<void> {
    if (await this.rateLimits.tryAttempt(RESET_MAIL_LIMIT, email)) {
      this.backgroundTasks.startTask('password reset mail', () => this.sendCode(email));
    }
  }

  /** Sets the password, revokes every session of the account and starts a new one. */
  async resetPassword(
    { email, code, password, deviceId }: PasswordResetRequest,
    ipAddress: string,
  ): Promise<AuthResponse> {
    const passwordHash = await hashPassword(password);
    return this.database.runInTransaction(async (transaction) => {
      const user = await this.consumeCode(transaction, email, code);
      if (!user) {
        throw new ApiException('invalid_code', 'code is unknown, expired or already used');
      }
      // An unconfirmed address may be mistyped, so a code alone does not show whose account this is.
      if (
        user.emailStatus !== 'confirmed' &&
        (await this.signInAttempts.isUnknownDevice(transaction, user.id, deviceId))
      ) {
        throw new ApiException('email_unconfirmed', 'deviceId must have signed in to the account');
      }
      const changes = { passwordHash, isPasswordExpired: false, emailStatus: 'confirmed' } as const;
      await transaction.orm.update(users).set(changes).where(eq(users.id, user.id));
      await this.accessJournal.addCredentials(transaction, user.id);
      await this.sessions.revokeUserSessions(transaction, user.id);
      await this.signInAttempts.deleteKnownDevices(transaction, user.id);
      await this.signInAttempts.addKnownDevice(transaction, user.id, deviceId);
      transaction.runAfterCommit(() =>
        this.signInAttempts.clearAttempts({ email, deviceId, ipAddress }),
      );
      return this.sessions.createSession(transaction, { ...user, ...changes });
    });
  }

  /** Deletes the user's codes, lets their address ask for new ones, and returns the deleted count. */
  async revokeCodes(transaction: Transaction, { id, email }: UserRow): Promise<number> {
    const { rowCount } = await transaction.orm.delete(resetCodes).where(eq(resetCodes.userId, id));
    transaction.runAfterCommit(() => this.rateLimits.clearAttempts(RESET_MAIL_LIMIT, email));
    return rowCount ?? 0;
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
    transaction: Transaction,
    email: string,
    code: string,
  ): Promise<UserRow | undefined> {
    const [match] = await transaction.orm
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
    return (await this.revokeCodes(transaction, match.user)) > 0 ? match.user : undefined;
  }

  private hashCode(code: string): string {
    return computeKeyedHash(this.config.JWT_SECRET, 'reset-code', code);
  }
}
