import { timingSafeEqual } from 'node:crypto';
import { idSchema } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { AccessJournal } from '../../access-journal/access-journal.ts';
import { computeKeyedHash } from '../../common/keyed-hash.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService } from '../../database/database.service.ts';
import type { UserRow } from '../../users/user-queries.ts';
import { users } from '../../users/users.table.ts';
import { emailCodes } from './email-codes.table.ts';

/** Undefined if the token is invalid, or its account no longer has the address. */
export type TokenStatus = UserRow['emailStatus'] | undefined;

/**
 * Lets the holder of an unconfirmed address take it off someone else's account. A token is
 * `<user id>.<signature of the id and the address>`.
 */
@Injectable()
export class DisownEmailService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly accessJournal: AccessJournal,
    private readonly database: DatabaseService,
  ) {}

  buildUrl(user: UserRow): string {
    return `${this.config.PUBLIC_URL}/disown-email?token=${this.createToken(user)}`;
  }

  async getStatus(token: string): Promise<TokenStatus> {
    return (await this.findUser(this.database.orm, token))?.emailStatus;
  }

  /** Resets and sign-ups look an address up by `subject`, so replacing it releases the address. */
  disownAddress(token: string): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      const { orm } = transaction;
      const user = await this.findUser(orm, token);
      if (!user) {
        return;
      }
      const { rowCount } = await orm
        .update(users)
        .set({ emailStatus: 'disowned', subject: user.id })
        .where(and(eq(users.id, user.id), eq(users.emailStatus, 'unconfirmed')));
      if (rowCount) {
        await this.accessJournal.addCredentials(transaction, user.id);
        await orm
          .delete(emailCodes)
          .where(and(eq(emailCodes.userId, user.id), eq(emailCodes.email, user.email)));
      }
    });
  }

  private async findUser(orm: NodePgDatabase, token: string): Promise<UserRow | undefined> {
    const userId = idSchema.safeParse(token.split('.')[0]).data;
    const [user] = userId ? await orm.select().from(users).where(eq(users.id, userId)) : [];
    return user && this.isTokenValid(user, token) ? user : undefined;
  }

  private isTokenValid(user: UserRow, token: string): boolean {
    const expected = Buffer.from(this.createToken(user));
    const received = Buffer.from(token);
    return expected.length === received.length && timingSafeEqual(expected, received);
  }

  private createToken({ id, email }: UserRow): string {
    return `${id}.${computeKeyedHash(this.config.JWT_SECRET, 'disown-token', `${id} ${email}`)}`;
  }
}
