import type { EmailChangeRequest, PasswordChangeRequest, User } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { AccessJournal } from '../access-journal/access-journal.ts';
import { EmailCodesService } from '../auth/email/email-codes.service.ts';
import { hashPassword, verifyPassword } from '../auth/email/password-hash.ts';
import { PasswordResetService } from '../auth/email/password-reset.service.ts';
import { SessionsService } from '../auth/sessions/sessions.service.ts';
import { ApiException } from '../common/api-exception.ts';
import type { Principal } from '../common/principal.ts';
import { DatabaseService } from '../database/database.service.ts';
import { EMAIL_CONFIRM_LIMIT, PASSWORD_CHECK_LIMIT } from '../rate-limits/limits.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { findUserBySubject, getUser, lockUser, type UserRow } from '../users/user-queries.ts';
import { users } from '../users/users.table.ts';
import { ProfileService } from './profile.service.ts';

function createPasswordException(): ApiException {
  return new ApiException('wrong_password', "The password is not the account's current one");
}

async function assertAddressAvailable(
  orm: NodePgDatabase,
  userId: string,
  email: string,
): Promise<void> {
  const holder = await findUserBySubject(orm, 'email', email);
  if (holder && holder.id !== userId) {
    throw new ApiException('email_taken', 'An account with this email already exists');
  }
}

/** Confirms and changes the address and the password of a signed-in user. */
@Injectable()
export class CredentialsService {
  constructor(
    private readonly accessJournal: AccessJournal,
    private readonly database: DatabaseService,
    private readonly emailCodes: EmailCodesService,
    private readonly passwordReset: PasswordResetService,
    private readonly profileService: ProfileService,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
  ) {}

  /** Revokes the user's reset codes and every session but the caller's. */
  async changePassword(
    { userId, sessionId }: Principal,
    { currentPassword, newPassword }: PasswordChangeRequest,
  ): Promise<void> {
    const user = await this.reauthenticateUser(userId, currentPassword);
    const passwordHash = await hashPassword(newPassword);
    await this.database.runInTransaction(async (transaction) => {
      // A password reset may have committed while bcrypt was running.
      if ((await lockUser(transaction, userId)).passwordHash !== user.passwordHash) {
        throw createPasswordException();
      }
      await transaction.orm.update(users).set({ passwordHash }).where(eq(users.id, userId));
      await this.accessJournal.addCredentials(transaction, userId);
      await this.passwordReset.revokeCodes(transaction, user);
      await this.sessions.revokeUserSessions(transaction, userId, sessionId);
    });
  }

  /** The account keeps its address until the code is entered. */
  async requestEmailChange(userId: string, { email, password }: EmailChangeRequest): Promise<void> {
    const user = await this.reauthenticateUser(userId, password);
    await assertAddressAvailable(this.database.orm, userId, email);
    await this.emailCodes.sendCode(user, email);
  }

  /** Does nothing if the account's address is already confirmed. */
  async resendCode(userId: string): Promise<void> {
    const user = await getUser(this.database.orm, userId);
    if (user.emailStatus !== 'confirmed') {
      await this.emailCodes.sendCode(user, user.email);
    }
  }

  /** Makes the address that received `code` the account's confirmed address. */
  async confirmEmail(userId: string, code: string): Promise<User> {
    await this.rateLimits.consumeAttempt(EMAIL_CONFIRM_LIMIT, userId);
    return this.database.runInTransaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      const email = await this.emailCodes.consumeCode(transaction, userId, code);
      await assertAddressAvailable(transaction.orm, userId, email);
      await this.passwordReset.revokeCodes(transaction, user);
      const profile = await this.profileService.saveUser(transaction, user, {
        email,
        subject: email,
        emailStatus: 'confirmed',
      });
      await this.accessJournal.addCredentials(transaction, userId);
      return profile;
    });
  }

  /** Always throws for an Apple or Google account, which has no password. */
  private async reauthenticateUser(userId: string, password: string): Promise<UserRow> {
    await this.rateLimits.consumeAttempt(PASSWORD_CHECK_LIMIT, userId);
    const user = await getUser(this.database.orm, userId);
    if (!(await verifyPassword(password, user.passwordHash))) {
      throw createPasswordException();
    }
    await this.rateLimits.clearAttempts(PASSWORD_CHECK_LIMIT, userId);
    return user;
  }
}
