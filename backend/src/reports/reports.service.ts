import type { ContentReportRequest, TripState } from '@daybyday/core';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { BackgroundTasks } from '../background/background-tasks.ts';
import { ApiException } from '../common/api-exception.ts';
import { computeExpiry, isExpired } from '../common/expiry.ts';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';
import { DatabaseService } from '../database/database.service.ts';
import { getContactAddress } from '../mail/contact-address.ts';
import { MailService } from '../mail/mail.service.ts';
import { REPORT_LIMIT } from '../rate-limits/limits.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { ERASURE_INTERVAL_MS } from '../retention/retention.service.ts';
import { MediaStorage } from '../storage/media-storage.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore } from '../trips/trip-store.ts';
import { contentReports } from './content-reports.table.ts';
import { buildReportEmail } from './report-documents.ts';

export const REPORT_RETENTION_DAYS = 90;

type ContentCopy = Pick<
  typeof contentReports.$inferSelect,
  'authorId' | 'revisionId' | 'text' | 'thumbnailBase64'
>;

@Injectable()
export class ReportsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(ReportsService.name);
  private timer: NodeJS.Timeout | undefined;

  constructor(
    @Inject(APP_CONFIG) private readonly config: AppConfig,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly database: DatabaseService,
    private readonly mail: MailService,
    private readonly mediaStorage: MediaStorage,
    private readonly rateLimits: RateLimitsService,
    private readonly tripStore: TripStore,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(
      () => this.backgroundTasks.startTask('report expiry', () => this.deleteExpiredReports()),
      ERASURE_INTERVAL_MS,
    );
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  /** A user's second report of an unchanged record does nothing. */
  async createReport(
    reporterId: string,
    tripId: string,
    request: ContentReportRequest,
  ): Promise<void> {
    const state = await this.tripStore.readState(tripId);
    assertRole(state, reporterId, 'viewer');
    await this.rateLimits.consumeAttempt(REPORT_LIMIT, reporterId);
    const content = await this.copyContent(state, request);
    const expiresAt = computeExpiry(REPORT_RETENTION_DAYS, 'days');
    const [report] = await this.database.orm
      .insert(contentReports)
      .values({ ...request, ...content, tripId, reporterId, expiresAt })
      .onConflictDoNothing()
      .returning({ id: contentReports.id });
    if (report) {
      this.logger.warn(`${request.entity} ${request.recordId} reported as ${request.reason}`);
      this.backgroundTasks.startTask('report mail', () =>
        this.mail.sendMail(getContactAddress(this.config), buildReportEmail(report.id, request)),
      );
    }
  }

  async deleteExpiredReports(): Promise<void> {
    await this.database.orm.delete(contentReports).where(isExpired(contentReports.expiresAt));
  }

  /** Accepts a deleted record until it is erased, because the reporter's phone may still show it. */
  private async copyContent(
    state: TripState,
    { entity, recordId }: ContentReportRequest,
  ): Promise<ContentCopy> {
    const record = state[entity].get(recordId);
    if (!record || record.isErased) {
      throw new ApiException('not_found', `The trip has no ${entity} with id ${recordId}`);
    }
    const { authorId, revisionId } = record;
    if ('text' in record) {
      return { authorId, revisionId, text: record.text, thumbnailBase64: null };
    }
    const { caption, storageKey } = record;
    const thumbnailBase64 =
      storageKey && (await this.mediaStorage.readFile(storageKey, 'thumbnail')).toString('base64');
    return { authorId, revisionId, text: caption, thumbnailBase64 };
  }
}
