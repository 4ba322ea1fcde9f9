import { Inject, Injectable } from '@nestjs/common';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeKeyedHash } from '../common/keyed-hash.ts';
import { ApiException } from '../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { DatabaseService } from '../database/database.service.ts';
import { rateLimits } from './rate-limits.table.ts';

export interface RateLimit {
  /** Unique among the limits. */
  name: string;
  maxAttempts: number;
  /** A window starts with a subject's first attempt. */
  windowMinutes: number;
}

/** Counts attempts in PostgreSQL, so that a limit holds across backend processes. */
@Injectable()
export class RateLimitsService {
  private readonly limitersByName = new Map<string, RateLimiterPostgres>();

  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
  ) {}

  /** Throws 429 if `subject` (an address or a user id) has no attempt left in its window. */
  async consumeAttempt(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.getLimiter(limit).consume(this.hashSubject(subject));
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        const waitSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiException(
          'rate_limited',
          `The ${limit.name} limit was exceeded; retry in ${waitSeconds} seconds`,
        );
      }
      throw rejection;
    }
  }

  /** Counts an attempt, and returns whether it is within the limit. */
  async tryAttempt(limit: RateLimit, subject: string): Promise<boolean> {
    const { consumedPoints } = await this.getLimiter(limit).penalty(this.hashSubject(subject));
    return consumedPoints <= limit.maxAttempts;
  }

  async clearAttempts(limit: RateLimit, subject: string): Promise<void> {
    await this.getLimiter(limit).delete(this.hashSubject(subject));
  }

  private hashSubject(subject: string): string {
    return computeKeyedHash(this.config.JWT_SECRET, 'rate-limit', subject);
  }

  private getLimiter({ name, maxAttempts, windowMinutes }: RateLimit): RateLimiterPostgres {
    const limiter =
      this.limitersByName.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.database.pool,
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: name,
        points: maxAttempts,
        duration: windowMinutes * 60,
      });
    this.limitersByName.set(name, limiter);
    return limiter;
  }
}
