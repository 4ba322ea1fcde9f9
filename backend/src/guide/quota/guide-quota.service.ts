import { convertToWallClock, type LocalDate } from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, lt, sql } from 'drizzle-orm';
import { ApiException } from '../../common/api-exception.ts';
import { APP_CONFIG, type AppConfig } from '../../config/app-config.ts';
import { DatabaseService } from '../../database/database.service.ts';
import { guideUsage } from './guide-usage.table.ts';

/** A refused or cancelled request can still cost tokens, so only so many a day are free. */
const MAX_DAILY_REFUNDS = 200;

/** Counts requests in PostgreSQL, so that the quota holds across backend processes. */
@Injectable()
export class GuideQuotaService {
  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly database: DatabaseService,
  ) {}

  /** Throws 429 if the user has no request left today. Gives the request back if `work` fails. */
  async runWithinQuota<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const { date } = convertToWallClock(Date.now(), 'UTC');
    await this.consumeRequest(userId, date);
    try {
      return await work();
    } catch (error) {
      await this.refundRequest(userId, date);
      throw error;
    }
  }

  private async consumeRequest(userId: string, date: LocalDate): Promise<void> {
    const quota = this.config.GUIDE_DAILY_QUOTA;
    const { rowCount } = await this.database.orm
      .insert(guideUsage)
      .values({ userId, date, requestCount: 1 })
      .onConflictDoUpdate({
        target: [guideUsage.userId, guideUsage.date],
        set: { requestCount: sql`${guideUsage.requestCount} + 1` },
        setWhere: lt(guideUsage.requestCount, quota),
      });
    if (rowCount === 0) {
      throw new ApiException(
        'guide_quota_exceeded',
        `The daily quota of ${quota} guide requests is used up; it resets at 00:00 UTC`,
      );
    }
  }

  private async refundRequest(userId: string, date: LocalDate): Promise<void> {
    await this.database.orm
      .update(guideUsage)
      .set({
        requestCount: sql`${guideUsage.requestCount} - 1`,
        refundCount: sql`${guideUsage.refundCount} + 1`,
      })
      .where(
        and(
          eq(guideUsage.userId, userId),
          eq(guideUsage.date, date),
          lt(guideUsage.refundCount, MAX_DAILY_REFUNDS),
        ),
      );
  }
}
