import { INITIAL_DATABASE_EPOCH } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { gt, sql } from 'drizzle-orm';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { readDatabaseEpoch } from '../../database/database-epoch.ts';
import { DatabaseService } from '../../database/database.service.ts';
import type { AccessTokenClaims } from './access-token-claims.ts';
import { sessions } from './sessions.table.ts';

/** The longest that a process accepts an access token which another process has revoked. */
export const REVOCATION_CACHE_TTL_MS = 5_000;
/** A token's expiry is on its signer's clock, and `revokedAt` is on the database's. */
const CLOCK_TOLERANCE_SECONDS = 60;

interface Revocations {
  sessionIds: ReadonlySet<string>;
  databaseEpoch: string;
}

interface CacheEntry {
  expiryTime: number;
  revocations: Promise<Revocations>;
}

/** Holds the revoked sessions whose access tokens may be unexpired, so a request needs no query. */
@Injectable()
export class RevokedSessionCache {
  private entry: CacheEntry | undefined;

  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
  ) {}

  async isRevoked({
    sid,
    databaseEpoch = INITIAL_DATABASE_EPOCH,
  }: AccessTokenClaims): Promise<boolean> {
    const time = performance.now();
    if (!this.entry || time >= this.entry.expiryTime) {
      this.entry = {
        expiryTime: time + REVOCATION_CACHE_TTL_MS,
        revocations: this.readRevocations(),
      };
    }
    try {
      const revocations = await this.entry.revocations;
      return revocations.sessionIds.has(sid) || databaseEpoch < revocations.databaseEpoch;
    } catch (error) {
      this.clearCache();
      throw error;
    }
  }

  /** Call this after a revocation has committed. */
  clearCache(): void {
    this.entry = undefined;
  }

  private async readRevocations(): Promise<Revocations> {
    const maxAgeSeconds = this.config.ACCESS_TOKEN_TTL_SECONDS + CLOCK_TOLERANCE_SECONDS;
    const rows = await this.database.orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(gt(sessions.revokedAt, sql`now() - make_interval(secs => ${maxAgeSeconds})`));
    const databaseEpoch = await readDatabaseEpoch(this.database.pool);
    return { sessionIds: new Set(rows.map(({ id }) => id)), databaseEpoch };
  }
}
