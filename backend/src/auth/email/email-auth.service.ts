import type { AuthResponse, EmailAuthRequest } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { BackgroundTasks } from '../../background/background-tasks.ts';
import { ApiException } from '../../common/api-exception.ts';
import { DatabaseService, type Transaction } from '../../database/database.service.ts';
import { chooseDisplayName } from '../../users/choose-display-name.ts';
import { lockUser, type UserRow } from '../../users/user-queries.ts';
import { users } from '../../users/users.table.ts';
import { EarlierAccountsService } from '../sessions/earlier-accounts.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { EmailCodesService } from './email-codes.service.ts';
import { hashPassword, verifyPassword } from './password-hash.ts';
import { SignInAttemptsService } from './sign-in-attempts.service.ts';

/** Bounds the bcrypt work of one sign-in. */
const MAX_ACCOUNTS_PER_ADDRESS = 3;

function createCredentialsException(): ApiException {
  return new ApiException('invalid_credentials', 'email or password is incorrect');
}

@Injectable()
export class EmailAuthService {
  constructor(
    private readonly backgroundTasks: BackgroundTasks,
    private readonly database: DatabaseService,
    private readonly earlierAccounts: EarlierAccountsService,
    private readonly emailCodes: EmailCodesService,
    private readonly sessions: SessionsService,
    private readonly signInAttempts: SignInAttemptsService,
  ) {}

  /** Does not wait for the confirmation mail, so it works while the mail server is down. */
  async signUp({
    email,
    password,
    displayName,
    deviceId,
    earlierAccessTokens,
  }: EmailAuthRequest): Promise<AuthResponse> {
    const passwordHash = await hashPassword(password);
    return this.database.runInTransaction(async (transaction) => {
      const identity = { provider: 'email', subject: email } as const;
      const [user] = await transaction.orm
        .insert(users)
        .values({
          id: await this.earlierAccounts.findUserId(transaction, identity, earlierAccessTokens),
          ...identity,
          email,
          emailStatus: 'unconfirmed',
          displayName: chooseDisplayName(displayName, email),
          passwordHash,
          // With an earlier id, the journal may hold an earlier password.
          credentialsChangedAt: new Date(),
        })
        .onConflictDoNothing()
        .returning();
      if (!user) {
        throw new ApiException('email_taken', 'An account with this email already exists');
      }
      await this.signInAttempts.addKnownDevice(transaction, user.id, deviceId);
      transaction.runAfterCommit(() =>
        this.backgroundTasks.startTask('confirmation mail', () =>
          this.emailCodes.sendCode(user, email),
        ),
      );
      return this.sessions.createSession(transaction, user);
    });
  }

  async signIn(
    { email, password, deviceId }: EmailAuthRequest,
    ipAddress: string,
  ): Promise<AuthResponse> {
    const attempt = { email, deviceId, ipAddress };
    await this.signInAttempts.consumeAttempt(attempt);
    const user = await this.findUserByCredentials(email, password);
    if (!user) {
      throw createCredentialsException();
    }
    await this.signInAttempts.clearAttempts(attempt);
    return this.database.runInTransaction(async (transaction) => {
      // A password reset may have committed while bcrypt was running.
      const currentUser = await lockUser(transaction, user.id);
      if (currentUser.passwordHash !== user.passwordHash) {
        throw createCredentialsException();
      }
      if (currentUser.isPasswordExpired) {
        await this.renewExpiredPassword(transaction, currentUser, deviceId);
      }
      await this.signInAttempts.addKnownDevice(transaction, user.id, deviceId);
      return this.sessions.createSession(transaction, currentUser);
    });
  }

  /** A reset code may never reach a user whose address is not confirmed, so their own phone suffices. */
  private async renewExpiredPassword(
    transaction: Transaction,
    { id, emailStatus }: UserRow,
    deviceId: string | undefined,
  ): Promise<void> {
    if (
      emailStatus === 'confirmed' ||
      (await this.signInAttempts.isUnknownDevice(transaction, id, deviceId))
    ) {
      throw new ApiException('password_expired', 'password must be reset after the restore');
    }
    await transaction.orm.update(users).set({ isPasswordExpired: false }).where(eq(users.id, id));
  }

  /** An account whose address was disowned still signs in with it, beside its holder's account. */
  private async findUserByCredentials(
    email: string,
    password: string,
  ): Promise<UserRow | undefined> {
    const candidates = await this.database.orm
      .select()
      .from(users)
      .where(and(eq(users.provider, 'email'), eq(users.email, email)))
      .orderBy(users.emailStatus, desc(users.createdAt))
      .limit(MAX_ACCOUNTS_PER_ADDRESS);
    // An unknown address costs one bcrypt run too.
    for (const user of candidates.length > 0 ? candidates : [undefined]) {
      if (await verifyPassword(password, user?.passwordHash)) {
        return user;
      }
    }
    return undefined;
  }
}
