import { Inject, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { eq } from 'drizzle-orm';
import { AccessJournal } from '../../access-journal/access-journal.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { readDatabaseEpoch } from '../../database/database-epoch.ts';
import type { Transaction } from '../../database/database.service.ts';
import { users } from '../../users/users.table.ts';
import { hashIdentity, type AccessTokenClaims, type Identity } from './access-token-claims.ts';

/** Gives an account that a restore lost its id back, and with it the data on its phones. */
@Injectable()
export class EarlierAccountsService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly accessJournal: AccessJournal,
    private readonly jwtService: JwtService,
  ) {}

  /**
   * Returns the id for a new account if one of `accessTokens` was signed for the same identity
   * before a restore, and its account was lost, not deleted. The token may have expired.
   */
  async findUserId(
    { client, orm }: Transaction,
    identity: Identity,
    accessTokens: readonly string[] = [],
  ): Promise<string | undefined> {
    for (const accessToken of accessTokens) {
      const claims = await this.jwtService
        .verifyAsync<AccessTokenClaims>(accessToken, {
          algorithms: ['HS256'],
          ignoreExpiration: true,
        })
        .catch(() => undefined);
      if (
        claims?.identityHash === hashIdentity(this.config.JWT_SECRET, identity) &&
        claims.databaseEpoch !== (await readDatabaseEpoch(client)) &&
        (await orm.$count(users, eq(users.id, claims.sub))) === 0 &&
        !(await this.accessJournal.isAccountDeleted(claims.sub))
      ) {
        return claims.sub;
      }
    }
    return undefined;
  }
}
